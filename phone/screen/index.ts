import {dequal} from 'dequal';
import {isIos} from '../models';
import {createFabric, PRIORITY} from './fabric';
import {allowedOffset} from './geometry';
import {Keyboard} from './keyboard';
import {layOut} from './layout';
import {openIfSheet} from './openSheet';
import {isInput, isModal, isScroller} from './views';

const COMMANDS = {
  focus: (screen, view) => screen.keyboard.focus(view),
  blur: ({keyboard}, view) => keyboard.input === view && keyboard.focus(null),
  // An input's text is read from its props, which React keeps the same.
  setTextAndSelection() {},
  scrollTo(_screen, view, [x, y]) {
    view.offset = allowedOffset(view, {x, y});
  },
};

/** The views that React has mounted, and the events that they send back. */
export class Screen {
  root = {name: 'Root', props: {}, children: [], offset: {x: 0, y: 0}};
  viewsByTag = new Map();
  modals = [];
  viewsCreated = 0;
  keyboard = new Keyboard(this);
  /** gesture-handler's recognisers, by their tags. */
  gestures = new Map();
  priority = PRIORITY.default;
  needsLayout = true;
  /** What the UI thread does once JavaScript has yielded. */
  queued = [];

  constructor(engine, {model, faults}) {
    Object.assign(this, {engine, model, faults});
    engine.globals.nativeFabricUIManager = createFabric(this);
    engine.globals.__nativeComponentRegistry__hasComponent = () => true;
  }

  /** What the player can touch: an open modal, or else the app. */
  get window() {
    return this.modals.at(-1) ?? this.root;
  }

  /** Clear of the system's bars and the keyboard. */
  get safeArea() {
    const {width, height, insets} = this.model;
    const bottom = Math.min(height - insets.bottom, this.keyboard.top);
    return {x: 0, y: insets.top, width, height: bottom - insets.top};
  }

  isMounted = view => this.viewsByTag.has(view.tag);

  commit(nodes) {
    const [before, modalsBefore] = [this.viewsByTag, this.modals];
    this.viewsByTag = new Map();
    const mount = (node, parent) => {
      const view = before.get(node.tag) ?? this.create(node, parent);
      this.viewsByTag.set(node.tag, view);
      view.props = node.props;
      view.children = node.children.map(child => mount(child, view));
      openIfSheet(view);
      return view;
    };
    this.root.children = nodes.map(node => mount(node, this.root));
    this.modals = [...this.viewsByTag.values()].filter(isModal);
    this.needsLayout = true;

    // iOS never retries a modal that it could not present (RCTModalHostViewComponentView.mm).
    if (isIos && new Set([...modalsBefore, ...this.modals]).size > 1) {
      this.faults.push('A Modal is presented before the last one has gone');
    }
  }

  create(node, parent) {
    const view = {...node, parent, offset: {x: 0, y: 0}};
    view.told = {offset: view.offset};
    // The parts of a text are drawn by the view around them.
    if (!/RawText|VirtualText/.test(view.name)) {
      this.viewsCreated++;
    }
    if (view.name === 'RNCSafeAreaProvider') {
      const {insets} = this.model;
      this.queued.push(() =>
        this.emit(view, 'topInsetsChange', {insets, frame: view.frame}),
      );
    } else if (isInput(view) && view.props.autoFocus) {
      this.command(view.tag, 'focus');
    }
    return view;
  }

  command(tag, name, args) {
    if (!COMMANDS[name]) {
      this.faults.push(`Unknown view command: ${name}`);
      return;
    }
    this.queued.push(() => {
      const view = this.laidOut(tag);
      return view && COMMANDS[name](this, view, args);
    });
  }

  laidOut(tag) {
    this.layOut();
    const view = this.viewsByTag.get(tag);
    return view?.frame && view;
  }

  layOut() {
    if (this.needsLayout) {
      this.needsLayout = false;
      layOut(this.root, this.model);
    }
  }

  emit(view, type, event = {}, priority = PRIORITY.discrete) {
    if (this.isMounted(view)) {
      const stamp = {target: view.tag, timestamp: this.engine.uptime()};
      this.priority = priority;
      this.engine.guard(() =>
        this.dispatch(view.fiber, type, {...stamp, ...event}),
      );
      this.priority = PRIORITY.default;
    }
  }

  queueChanges(view) {
    const {frame, offset, told} = view;
    const tell = (type, event) =>
      this.queued.push(() => this.emit(view, type, event, PRIORITY.default));
    if (view.props.onLayout && !dequal(frame, told.frame)) {
      told.frame = frame;
      tell('topLayout', {layout: frame});
    }
    if (isScroller(view) && !dequal(offset, told.offset)) {
      told.offset = offset;
      tell('topScroll', {
        contentOffset: offset,
        contentSize: view.children.at(-1).frame,
        layoutMeasurement: frame,
        zoomScale: 1,
      });
    }
  }

  /** One turn of the UI thread. Says whether the app was told anything. */
  draw() {
    this.layOut();
    this.viewsByTag.forEach(view => this.queueChanges(view));
    const tasks = this.queued.splice(0);
    tasks.forEach(task => task());
    return tasks.length > 0 || this.keyboard.follow();
  }
}
