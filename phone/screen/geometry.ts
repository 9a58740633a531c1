import clamp from 'lodash/clamp';
import {isScroller, isWindow, lineage} from './views';

// Frames are rounded to pixels.
export const ROUNDING = 0.7;

const AXES = [
  ['x', 'width'],
  ['y', 'height'],
];

const ORIGIN = {x: 0, y: 0};

const shift = ({props}, key) =>
  props.transform?.reduce((sum, step) => sum + (step[key] ?? 0), 0) ?? 0;

export function boxWithin(parentBox, view) {
  const {x, y, width, height} = view.frame;
  const scrolled = isWindow(view) ? ORIGIN : view.parent.offset;
  return {
    x: parentBox.x + x + shift(view, 'translateX') - scrolled.x,
    y: parentBox.y + y + shift(view, 'translateY') - scrolled.y,
    width,
    height,
  };
}

/** Where a view is in its window, after scrolling and translation. */
export const boxOf = view =>
  boxWithin(isWindow(view) ? ORIGIN : boxOf(view.parent), view);

export const centreOf = ({x, y, width, height}) => ({
  x: x + width / 2,
  y: y + height / 2,
});

export const holdsPoint = (box, point) =>
  AXES.every(
    ([at, size]) => point[at] >= box[at] && point[at] < box[at] + box[size],
  );

export const holdsBox = (outer, inner) =>
  AXES.every(
    ([at, size]) =>
      inner[at] > outer[at] - ROUNDING &&
      inner[at] + inner[size] < outer[at] + outer[size] + ROUNDING,
  );

/** The nearest offset that a scroller's content allows. */
export function allowedOffset({frame, children}, wanted) {
  const content = children.at(-1)?.frame ?? frame;
  const [x, y] = AXES.map(([at, size]) =>
    clamp(wanted[at], 0, Math.max(0, content[size] - frame[size])),
  );
  return {x, y};
}

/** Centres the view in each scroller that does not show all of it in the safe area. */
export function bringIntoView(view, safeArea) {
  for (const scroller of lineage(view).slice(1).filter(isScroller)) {
    const [port, box] = [boxOf(scroller), boxOf(view)];
    if (!holdsBox(port, box) || !holdsBox(safeArea, box)) {
      const [x, y] = AXES.map(
        ([at]) => scroller.offset[at] + centreOf(box)[at] - centreOf(port)[at],
      );
      scroller.offset = allowedOffset(scroller, {x, y});
    }
  }
}
