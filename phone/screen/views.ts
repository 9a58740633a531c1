// Questions about mounted views: {tag, name, props, parent, children, frame}.

export const isText = view => view.name === 'RCTText';
export const isInput = view => /TextInput/.test(view.name);
export const isModal = view => view.name === 'RCTModalHostView';
export const isWindow = view => !view.parent || isModal(view);
export const isScroller = view => /ScrollView$/.test(view.name);
export const isDatePicker = view => view.name === 'RNDateTimePicker';
export const isControl = view =>
  isInput(view) ||
  isDatePicker(view) ||
  /^(button|link|switch|tab|radio|checkbox)$/.test(view.props.role);

export const descendants = (view, childrenOf = own => own.children) => [
  view,
  ...childrenOf(view).flatMap(child => descendants(child, childrenOf)),
];

/** The view and those around it, outwards to its window. */
export const lineage = view =>
  isWindow(view) ? [view] : [view, ...lineage(view.parent)];

/** A native stack shows only its last screen. */
export const shownChildren = view =>
  view.children
    .slice(view.name === 'RNSScreenStack' ? -1 : 0)
    .filter(child => child.frame && !isModal(child))
    .filter(child => child.props.display !== 'none');

export const visibleViews = window =>
  descendants(window, view =>
    shownChildren(view).filter(child => child.props.opacity !== 0),
  );

export const textOf = view =>
  view.props.text ?? view.children.map(textOf).join('');

const isIcon = view => /Icons/.test(view.props.fontFamily);

export const nameOf = view =>
  view.props.accessibilityLabel ??
  (isText(view) && !isIcon(view) ? textOf(view) : '');
