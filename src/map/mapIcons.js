/** The bundled images that layers refer to by name. `npm run generate:map-icons` draws them. */
export const MAP_ICONS = {
  arrow: require('./icons/arrow.png'),
  clearance: require('./icons/clearance.png'),
  cone: require('./icons/cone.png'),
  finish: require('./icons/finish.png'),
  hut: require('./icons/hut.png'),
  inn: require('./icons/inn.png'),
  peak: require('./icons/peak.png'),
  start: require('./icons/start.png'),
  top: require('./icons/top.png'),
  trailhead: require('./icons/trailhead.png'),
};
