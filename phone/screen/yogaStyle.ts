import upperFirst from 'lodash/upperFirst';

const {Yoga} = globalThis;

const LENGTHS =
  'flex flexGrow flexShrink flexBasis aspectRatio width height minWidth minHeight maxWidth maxHeight';
const KEYWORDS = {
  alignContent: 'ALIGN',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  display: 'DISPLAY',
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  justifyContent: 'JUSTIFY',
  overflow: 'OVERFLOW',
};
const SIDES = ['Top', 'Bottom', 'Left', 'Right', 'Start', 'End'];
const GAPS = {gap: 'all', rowGap: 'row', columnGap: 'column'};

const constant = (kind, word) =>
  Yoga[
    `${kind}_${word.replace('nowrap', 'no-wrap').replaceAll('-', '_').toUpperCase()}`
  ];

const setters = {
  inset: (node, at) => node.setPosition(Yoga.EDGE_ALL, at),
  position: (node, word) =>
    node.setPositionType(constant('POSITION_TYPE', word)),
};
for (const key of LENGTHS.split(' ')) {
  const method = `set${upperFirst(key)}`;
  setters[key] = (node, length) => length === 'auto' || node[method](length);
}
for (const [key, kind] of Object.entries(KEYWORDS)) {
  const method = `set${upperFirst(key)}`;
  setters[key] = (node, word) => node[method](constant(kind, word));
}
for (const [key, gutter] of Object.entries(GAPS)) {
  setters[key] = (node, gap) => node.setGap(constant('GUTTER', gutter), gap);
}
for (const side of ['', 'Horizontal', 'Vertical', ...SIDES]) {
  const edge = constant('EDGE', side || 'all');
  setters[`margin${side}`] = (node, size) => node.setMargin(edge, size);
  setters[`padding${side}`] = (node, size) => node.setPadding(edge, size);
  setters[`border${side}Width`] = (node, size) => node.setBorder(edge, size);
  if (SIDES.includes(side)) {
    setters[side.toLowerCase()] = (node, at) => node.setPosition(edge, at);
  }
}

export function applyStyle(node, props) {
  for (const key in props) {
    if (props[key] !== null && props[key] !== undefined) {
      setters[key]?.(node, props[key]);
    }
  }
}
