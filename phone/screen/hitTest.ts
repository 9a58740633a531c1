import {isIos} from '../models';
import {boxOf, boxWithin, holdsPoint} from './geometry';
import {isInput, isScroller, isText, lineage, shownChildren} from './views';

// Android honours `pointerEvents` on a View, not on a Text (TouchTargetHelper.kt).
const pointerEventsOf = view =>
  !isIos && (isText(view) || isInput(view)) ? 'auto' : view.props.pointerEvents;

const clips = view =>
  isScroller(view) || ['hidden', 'scroll'].includes(view.props.overflow);

const byDepth = (a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0);

/** The view that a finger at this point of the window lands on. */
export function viewAt(view, point, box = boxOf(view)) {
  const mode = pointerEventsOf(view);
  const isInside = holdsPoint(box, point);
  if (mode === 'none' || (!isInside && clips(view))) {
    return null;
  }
  const children = mode === 'box-only' ? [] : shownChildren(view);
  for (const child of children.sort(byDepth).reverse()) {
    const hit = viewAt(child, point, boxWithin(box, child));
    if (hit) {
      return hit;
    }
  }
  return isInside && mode !== 'box-none' ? view : null;
}

/** A touch counts on a part of the control, or on a wrapper that takes its touches. */
export function reaches(window, point, control) {
  const hit = viewAt(window, point);
  return (
    hit !== null &&
    (lineage(hit).includes(control) ||
      (hit === control.parent && hit.props.pointerEvents === 'box-only'))
  );
}
