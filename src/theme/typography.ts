import type {TextStyle} from 'react-native';
import {textSize} from './textScale';

const MAX_TEXT_SCALE = 2;

export const SCORE_SIZE = 56;

const face = (
  points: number,
  fontWeight: TextStyle['fontWeight'],
  maxScale = MAX_TEXT_SCALE,
  extra: TextStyle = {},
) => ({
  maxScale,
  style: {fontSize: textSize(points, maxScale), fontWeight, ...extra},
});

const tabular: TextStyle = {fontVariant: ['tabular-nums']};

/** Text follows the system size, less far where it is already big or sits in a grid. */
export const typography = {
  eyebrow: face(11, '800', 2, {letterSpacing: 1.2, textTransform: 'uppercase'}),
  gridLabel: face(11, '600', 1.3),
  keyLabel: face(11, '700', 1.1),
  disc: face(12, '900', 1),
  caption: face(13, '400'),
  prose: face(16, '400'),
  body: face(14, '400'),
  label: face(14, '700'),
  strong: face(16, '700'),
  badge: face(14, '900', 1.3),
  cell: face(16, '800', 1.4, tabular),
  key: face(17, '900', 1, tabular),
  boardLabel: face(14, '700', 1.2),
  title: face(18, '800', 1.5),
  figure: face(28, '900', 1.4, tabular),
  tightScore: face(36, '900', 1, tabular),
  score: face(SCORE_SIZE, '900', 1, tabular),
  hero: face(72, '900', 1, tabular),
};

export type Typeface = keyof typeof typography;
