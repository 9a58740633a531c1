import {allowedOffset} from './geometry';
import {typeset} from './text';
import {
  isDatePicker,
  isInput,
  isModal,
  isScroller,
  isText,
  isWindow,
} from './views';
import {applyStyle} from './yogaStyle';

const {Yoga} = globalThis;

// As React Native configures it (YogaLayoutableShadowNode.cpp).
const config = Yoga.Config.create();
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(3);

/** What a view's native side adds to its style. */
function nativeStyle(view, {width, height, insets}) {
  if (view.name === 'RNCSafeAreaView') {
    return {paddingTop: insets.top, paddingBottom: insets.bottom};
  }
  if (isDatePicker(view)) {
    return {width: view.props.mode === 'date' ? 128 : 224, height: 35};
  }
  return isWindow(view) ? {width, height} : {};
}

function build(view, model) {
  const node = Yoga.Node.create(config);
  applyStyle(node, view.props);
  applyStyle(node, nativeStyle(view, model));
  if (isText(view) || isInput(view)) {
    node.setMeasureFunc((width, mode) => {
      const room = mode === Yoga.MEASURE_MODE_UNDEFINED ? Infinity : width;
      return typeset(view, room, model.textScale);
    });
    return {view, node, parts: []};
  }
  const children = /^RNSVG/.test(view.name) ? [] : view.children;
  const parts = children.map(child => build(child, model));
  parts.forEach((part, index) => node.insertChild(part.node, index));
  return {view, node, parts};
}

function readFrames({view, node, parts}) {
  const {left, top, width, height} = node.getComputedLayout();
  const inset = edge =>
    node.getComputedPadding(edge) + node.getComputedBorder(edge);
  view.frame = isModal(view)
    ? {x: 0, y: 0, width, height}
    : {x: left, y: top, width, height};
  view.innerWidth = width - inset(Yoga.EDGE_LEFT) - inset(Yoga.EDGE_RIGHT);
  parts.forEach(readFrames);
  if (isScroller(view)) {
    view.offset = allowedOffset(view, view.offset);
  }
}

/** Gives each view its `frame`, within its parent. */
export function layOut(root, model) {
  const tree = build(root, model);
  tree.node.calculateLayout(model.width, model.height);
  readFrames(tree);
  tree.node.freeRecursive();
}
