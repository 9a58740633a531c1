import {boxOf} from './geometry';
import {viewAt} from './hitTest';
import {lineage} from './views';

const PRESS_MS = 40;
const STEP_MS = 16;
const STEPS = 10;
const STATE = {undetermined: 0, began: 2, active: 4, end: 5};

function touchDown({screen, engine}, start) {
  const target = viewAt(screen.window, start);
  const box = boxOf(target);
  function send(phase, {x, y} = start) {
    const touch = {
      identifier: 0,
      target: target.tag,
      timestamp: engine.uptime(),
      pageX: x,
      pageY: y,
      locationX: x - box.x,
      locationY: y - box.y,
    };
    screen.emit(target, `topTouch${phase}`, {
      ...touch,
      changedTouches: [touch],
      touches: phase === 'Start' || phase === 'Move' ? [touch] : [],
    });
  }
  send('Start');
  return {target, send};
}

export async function tapAt(app, point) {
  const {send} = touchDown(app, point);
  await app.wait(PRESS_MS);
  send('End');
}

const activates = ({activeOffsetXStart, activeOffsetXEnd}, moved) =>
  moved < activeOffsetXStart || moved > activeOffsetXEnd;

/** A sideways drag. A pan around the touched view takes it over, and cancels the touch. */
export async function dragFrom(app, start, distance) {
  const {target, send} = touchDown(app, start);
  const pans = [...app.screen.gestures.values()].filter(
    ({kind, viewTag}) =>
      kind === 'PanGestureHandler' &&
      lineage(target).some(({tag}) => tag === viewTag),
  );
  let pan;
  let state = STATE.undetermined;
  let translationX = 0;
  const report = (name, extra) =>
    app.engine.emit(name, {handlerTag: pan.tag, state, translationX, ...extra});
  const enter = next => {
    const oldState = state;
    state = next;
    report('onGestureHandlerStateChange', {oldState});
  };
  const here = () => ({x: start.x + translationX, y: start.y});

  for (let step = 1; step <= STEPS; step++) {
    await app.wait(STEP_MS);
    translationX = (distance * step) / STEPS;
    pan ??= pans.find(({config}) => activates(config, translationX));
    if (!pan) {
      send('Move', here());
    } else if (state === STATE.active) {
      report('onGestureHandlerEvent');
    } else {
      enter(STATE.began);
      enter(STATE.active);
      send('Cancel', here());
    }
  }
  await app.wait(STEP_MS);
  return pan ? enter(STATE.end) : send('End', here());
}
