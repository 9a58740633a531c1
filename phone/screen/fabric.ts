// The native half of React Native's renderer (UIManagerBinding.cpp).
import {boxOf} from './geometry';
import {lineage} from './views';

export const PRIORITY = {default: 0, discrete: 1, continuous: 2, idle: 3};

const clone = (node, children, props) => ({
  ...node,
  children: [...children],
  props: props ? {...node.props, ...props} : node.props,
});

/** Where a view is laid out, whatever is scrolled or translated. */
const placeOf = (view, axis) =>
  lineage(view).reduce((sum, {frame}) => sum + frame[axis], 0);

export function createMeasures(screen) {
  const withBox = (node, read) => {
    const view = screen.laidOut(node.tag);
    return view && read(boxOf(view), view);
  };
  const rectOf = ({x, y, width, height}) => [x, y, width, height];
  return {
    measure: (node, answer) =>
      withBox(node, ({x, y}, {frame}) => answer(...rectOf(frame), x, y)),
    measureInWindow: (node, answer) =>
      withBox(node, box => answer(...rectOf(box))),
    getBoundingClientRect: node => withBox(node, rectOf),
    measureLayout(node, relativeTo, fail, answer) {
      const [view, outer] = [node, relativeTo].map(n => screen.laidOut(n.tag));
      if (!view || !outer) {
        return fail();
      }
      const [x, y] = ['x', 'y'].map(
        at => placeOf(view, at) - placeOf(outer, at),
      );
      answer(...rectOf({...view.frame, x, y}));
    },
  };
}

export const createFabric = screen => ({
  ...createMeasures(screen),
  createNode: (tag, name, _root, props, fiber) => ({
    tag,
    name,
    fiber,
    props: props ?? {},
    children: [],
  }),
  cloneNodeWithNewChildren: node => clone(node, []),
  cloneNodeWithNewProps: (node, props) => clone(node, node.children, props),
  cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, [], props),
  appendChild: (node, child) => node.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set, child) => set.push(child),
  completeRoot: (_root, nodes) =>
    screen.engine.guard(() => screen.commit(nodes)),
  registerEventHandler: dispatch => (screen.dispatch = dispatch),
  dispatchCommand: (node, name, args) => screen.command(node.tag, name, args),
  findShadowNodeByTag_DEPRECATED: tag => screen.laidOut(tag),
  setIsJSResponder() {},
  unstable_DefaultEventPriority: PRIORITY.default,
  unstable_DiscreteEventPriority: PRIORITY.discrete,
  unstable_ContinuousEventPriority: PRIORITY.continuous,
  unstable_IdleEventPriority: PRIORITY.idle,
  unstable_getCurrentEventPriority: () => screen.priority,
});
