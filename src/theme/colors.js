const WHITE = '#FFFFFF';
const INK = '#12161F';
const NIGHT = '#0B0E14';
const COBALT = '#1F4FE0';
const COBALT_ON_DARK = '#7396FF';
const RED = '#D92D20';

const sharedColors = {
  white: WHITE,
  black: INK,
  onAccent: WHITE,
  dangerFill: RED,
  runLine: '#FF542E',
  sun: '#FFC043',
  instrumentPage: NIGHT,
  scrim: 'rgba(11, 14, 20, 0.55)',
  tabBar: 'rgba(18, 22, 31, 0.9)',
  slopeBands: {green: '#22C55E', yellow: '#FACC15', orange: '#FB923C', red: '#EF4444'},
};

export const lightColors = {
  ...sharedColors,
  page: '#F6F8FC',
  card: WHITE,
  inset: '#EAEEF5',
  border: '#D9DEE8',
  ink: INK,
  text: INK,
  textSecondary: '#5D6778',
  accent: COBALT,
  accentText: COBALT,
  accentSoft: '#E8EEFF',
  danger: '#C4281C',
  dangerSoft: '#FDECEA',
  warning: '#8A5A00',
  warningSoft: '#FFF3D6',
  success: '#15733A',
  successSoft: '#E1F5E8',
  shade: '#C7D4EE',
  difficulty: {easy: COBALT, medium: RED, hard: INK},
};

export const darkColors = {
  ...sharedColors,
  page: NIGHT,
  card: '#181D28',
  inset: '#272D3A',
  border: '#343C4C',
  ink: '#1A2130',
  text: WHITE,
  textSecondary: '#A3ADBF',
  accent: '#2F5FF0',
  accentText: COBALT_ON_DARK,
  accentSoft: '#1A2648',
  danger: '#FF8A80',
  dangerSoft: '#3A1B1C',
  warning: '#FFCB66',
  warningSoft: '#362B12',
  success: '#5FD68B',
  successSoft: '#14301F',
  shade: '#33405E',
  difficulty: {easy: '#5B84FF', medium: '#F0483A', hard: NIGHT},
};

/** For content on ink cards and instrument pages in the light theme. */
export const inverseColors = {...darkColors, ink: INK, accent: COBALT};
