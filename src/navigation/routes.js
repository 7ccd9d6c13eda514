/**
 * Route names. From a screen outside the tabs, open a tab with
 * `navigation.popTo(ROUTES.tabs, {screen: ROUTES.map, params})`.
 */
export const ROUTES = {
  // The root stack
  tabs: 'Tabs',
  runDetail: 'RunDetail',
  navigation: 'Navigation',
  recording: 'Recording',
  camera: 'Camera',
  photo: 'Photo',
  trackDetail: 'TrackDetail',
  trackMap: 'TrackMap',
  settings: 'Settings',

  // The tabs
  runs: 'Runs',
  map: 'Map',
  toolsTab: 'ToolsTab',
  tracks: 'Tracks',

  // The stack inside the Tools tab
  tools: 'Tools',
  altimeter: 'Altimeter',
  compass: 'Compass',
  peakFinder: 'PeakFinder',
  slopeMeter: 'SlopeMeter',
  emergency: 'Emergency',
};
