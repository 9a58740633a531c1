import {isIos, USUAL} from './models';
import {Files} from './modules/files';
import {createNotifications} from './modules/notifications';
import {startApp} from './runtime/app';
import {dragFrom, tapAt} from './screen/finger';
import {
  boxOf,
  bringIntoView,
  centreOf,
  holdsBox,
  holdsPoint,
} from './screen/geometry';
import {reaches, viewAt} from './screen/hitTest';
import {layoutFaults} from './screen/layoutFaults';
import {
  isControl,
  isInput,
  isModal,
  isScroller,
  isText,
  lineage,
  nameOf,
  visibleViews,
} from './screen/views';

const NOW = new Date(2027, 0, 6, 21, 40).getTime();
// Between two steps: long enough that they are no double tap.
const PAUSE_MS = 500;

/** A name that ends in "…" matches any name that starts that way. */
function matches(name, wanted) {
  if (typeof wanted !== 'string') {
    return wanted.test(name);
  }
  return wanted.endsWith('…')
    ? name.startsWith(wanted.slice(0, -1))
    : name === wanted;
}

/** A phone with the release installed, used by the names of its controls. */
export class Phone {
  app = null;

  constructor(model = {}) {
    /** What outlasts a run of the app. */
    this.device = {
      model: {...USUAL, textScale: 1, ...model},
      clock: {now: NOW},
      disk: new Map(),
      files: new Files(),
      notifications: createNotifications(),
      purchases: [],
      faults: [],
      isKeptAwake: false,
      hasLeftApp: false,
    };
  }

  async launch() {
    this.app = startApp(this.device);
    await this.wait();
  }

  /** With no warning to the app, as when the battery dies. */
  kill() {
    this.app = null;
    this.device.isKeptAwake = false;
  }

  async relaunch() {
    this.kill();
    await this.launch();
  }

  wait(ms = PAUSE_MS) {
    return this.app.wait(ms);
  }

  async tap(...names) {
    for (const name of names) {
      await tapAt(this.app, await this.aimAt(name));
      await this.wait();
    }
  }

  /** Touches a text, whichever view takes the touch. */
  async tapText(text) {
    await tapAt(this.app, await this.scrollTo(text, isText));
    await this.wait();
  }

  /** Replaces a field's text, and leaves the keyboard open. */
  async type(name, text) {
    const input = this.find(name, isInput);
    const {keyboard, window} = this.app.screen;
    const point = await this.aimAt(name, isInput);
    if (viewAt(window, point) === input) {
      keyboard.focus(input);
    }
    await tapAt(this.app, point);
    await this.wait();
    if (keyboard.input !== input) {
      throw new Error(`A tap does not give "${name}" the keyboard`);
    }
    keyboard.replaceText(text);
    await this.wait();
  }

  async pressReturn() {
    this.app.screen.keyboard.pressReturn();
    await this.wait();
  }

  /** Sideways from a control's centre; a negative distance is to the left. */
  async swipe(name, distance) {
    await dragFrom(this.app, await this.aimAt(name), distance);
    await this.wait();
  }

  /** TalkBack's double tap, which is a click with no touch. */
  async activate(name) {
    this.app.screen.emit(this.find(name), 'topClick');
    await this.wait();
  }

  /** Android's Back goes to the keyboard, or else to a modal, or else to the app. */
  async pressBack() {
    const {screen, engine} = this.app;
    if (isIos) {
      throw new Error('An iPhone has no Back button');
    } else if (screen.keyboard.isOpen) {
      screen.keyboard.focus(null);
    } else if (isModal(screen.window)) {
      screen.emit(screen.window, 'topRequestClose');
    } else {
      engine.emit('hardwareBackPress');
    }
    await this.wait();
  }

  /** The names and texts of the open screen or modal, scrolled from end to end. */
  get names() {
    return visibleViews(this.app.screen.window).map(nameOf).filter(Boolean);
  }

  shows(wanted) {
    return this.names.some(name => matches(name, wanted));
  }

  sees(...names) {
    const missing = names.filter(name => !this.shows(name));
    if (missing.length > 0) {
      throw this.confusion(`No "${missing.join('", "')}"`);
    }
  }

  /** Whether a text can be read with no scrolling. */
  isInSight(text) {
    const view = this.find(text, isText);
    const ports = lineage(view)
      .filter(isScroller)
      .map(port => boxOf(port));
    return [this.app.screen.safeArea, ...ports].every(area =>
      holdsBox(area, boxOf(view)),
    );
  }

  layoutFaults() {
    return layoutFaults(this.app.screen);
  }

  /** How many native views some steps create, before a phone flattens any. */
  async countViews(steps) {
    const {screen} = this.app;
    const before = screen.viewsCreated;
    await steps();
    return screen.viewsCreated - before;
  }

  find(name, isKind = isControl) {
    const found = visibleViews(this.app.screen.window).filter(
      view => isKind(view) && matches(nameOf(view), name),
    );
    if (found.length !== 1) {
      throw this.confusion(`${found.length} views are named "${name}"`);
    }
    return found[0];
  }

  async scrollTo(name, isKind = isControl) {
    bringIntoView(this.find(name, isKind), this.app.screen.safeArea);
    await this.wait(0);
    return centreOf(boxOf(this.find(name, isKind)));
  }

  async aimAt(name, isKind = isControl) {
    const point = await this.scrollTo(name, isKind);
    const {screen} = this.app;
    if (!holdsPoint(screen.safeArea, point)) {
      throw new Error(`"${name}" is off the screen or under the keyboard`);
    }
    if (!reaches(screen.window, point, this.find(name, isKind))) {
      throw new Error(`"${name}" is covered or clipped`);
    }
    return point;
  }

  confusion(problem) {
    const names = [...new Set(this.names)].join(' | ');
    return new Error(`${problem} on a screen with: ${names}`);
  }
}
