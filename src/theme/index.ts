export const colors = {
  screen: '#000000',
  sunken: '#050505',
  card: '#0E0E10',
  raised: '#15161B',
  chip: '#1D1E24',
  bar: '#55565E',
  hairline: 'rgba(255, 255, 255, 0.08)',
  track: 'rgba(255, 255, 255, 0.16)',
  outline: 'rgba(255, 255, 255, 0.36)',
  scrim: 'rgba(0, 0, 0, 0.76)',
  text: '#FFFFFF',
  muted: '#9B9B9B',
  onBright: '#000000',
  /** For fills; as text it lacks contrast, so text takes `redText`. */
  red: '#C91D24',
  redText: '#FF4444',
  redLine: 'rgba(255, 52, 52, 0.34)',
  redWash: 'rgba(201, 29, 36, 0.18)',
  gold: '#F1D48D',
  goldLine: 'rgba(241, 212, 141, 0.45)',
  goldWash: 'rgba(241, 212, 141, 0.08)',
  green: '#00C95E',
  buttonEdge: '#650606',
  buttonCore: '#B3120D',
} as const;

export type Color = keyof typeof colors;

export const glows = {
  soft: '0 4px 14px rgba(255, 20, 20, 0.22)',
  ball: 'inset 0 -4px 8px rgba(0, 0, 0, 0.25)',
  halo: '0 0 16px rgba(255, 20, 20, 0.45)',
} as const;

export const radii = {md: 12, lg: 18, xl: 24, pill: 999} as const;

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 40,
} as const;

export const MIN_TARGET = 44;
export const COLUMN_WIDTH = 520;

/** Each ball's colour, and the colour of the value written on it. */
export const snookerBalls = {
  red: {fill: colors.red, ink: 'text'},
  yellow: {fill: '#F5C518', ink: 'onBright'},
  green: {fill: '#0B7A3B', ink: 'text'},
  brown: {fill: '#7A4A1E', ink: 'text'},
  blue: {fill: '#1558C8', ink: 'text'},
  pink: {fill: '#F59BC1', ink: 'onBright'},
  black: {fill: '#111111', ink: 'text'},
} as const;
