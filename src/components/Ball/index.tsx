import one from './1.png';
import four from './4.png';
import eight from './8.png';
import nine from './9.png';
import ten from './10.png';
import fourteen from './14.png';
import {Picture} from './Picture';
import red from './red.png';

interface Props {
  /** Null is a snooker red. */
  number: number | null;
  size?: number;
}

const PICTURES = new Map<number | null, unknown>([
  [null, red],
  [1, one],
  [4, four],
  [8, eight],
  [9, nine],
  [10, ten],
  [14, fourteen],
]);

/** A picture from `scripts/balls.ts` is one native view, where the drawing was five. */
export const Ball = ({number, size = 20}: Props) => (
  <Picture source={PICTURES.get(number)} size={size} />
);
