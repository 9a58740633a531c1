import {boxOf, bringIntoView, centreOf, holdsBox, ROUNDING} from './geometry';
import {reaches} from './hitTest';
import {fontSizeOf, typeset} from './text';
import {
  isControl,
  isDatePicker,
  isInput,
  isScroller,
  isText,
  lineage,
  nameOf,
  textOf,
  visibleViews,
} from './views';

const SMALLEST_CONTROL = 44;
const SMALLEST_TEXT = 11;
const SCORE = /^\d[\d,.–%]*$/;

/** Its centre, and just inside the middle of each edge. */
function spotsOn(box) {
  const {x, y} = centreOf(box);
  const [dx, dy] = [box.width / 2 - 2, box.height / 2 - 2];
  return [
    {x, y},
    ...[-1, 1].flatMap(way => [
      {x: x + way * dx, y},
      {x, y: y + way * dy},
    ]),
  ];
}

function* controlFaults(view, screen) {
  const box = boxOf(view);
  // The system decides the size of its own picker.
  if (
    !isDatePicker(view) &&
    Math.min(box.width, box.height) < SMALLEST_CONTROL - ROUNDING
  ) {
    yield `is only ${Math.round(box.width)} by ${Math.round(box.height)}`;
  }
  if (!holdsBox(screen.safeArea, box)) {
    yield 'leaves the safe area';
  } else if (!spotsOn(box).every(spot => reaches(screen.window, spot, view))) {
    yield 'is covered or clipped';
  }
}

function* textFaults(view, screen) {
  const {textScale} = screen.model;
  const box = boxOf(view);
  const set = typeset(view, view.innerWidth + ROUNDING, textScale);
  const control = lineage(view).find(isControl);
  if (SCORE.test(textOf(view))) {
    if (set.linesNeeded > 1) {
      yield 'does not fit on one line';
    }
    if (!holdsBox(screen.safeArea, box)) {
      yield 'leaves the safe area';
    }
  }
  if (
    fontSizeOf(view, textScale) < SMALLEST_TEXT ||
    box.height < set.height - ROUNDING
  ) {
    yield 'has no room to be read';
  }
  if (control && !holdsBox(boxOf(control), box)) {
    yield `spills out of "${nameOf(control)}"`;
  }
}

/** What is wrong with the open screen, scrolled from end to end. */
export function layoutFaults(screen) {
  const views = visibleViews(screen.window);
  const offsets = views.filter(isScroller).map(view => [view, view.offset]);
  const faults = views.flatMap(view => {
    const hasText = (isText(view) || isInput(view)) && textOf(view) !== '';
    if (hasText || isControl(view)) {
      bringIntoView(view, screen.safeArea);
    }
    return [
      ...(isControl(view) ? controlFaults(view, screen) : []),
      ...(hasText ? textFaults(view, screen) : []),
    ].map(fault => `"${nameOf(view)}" ${fault}`);
  });
  offsets.forEach(([scroller, offset]) => (scroller.offset = offset));
  return [...new Set(faults)];
}
