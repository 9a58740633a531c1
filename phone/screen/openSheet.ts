// Worklets do not run on a UI thread here, so a bottom sheet is put where its
// animation would leave it.

function* componentsAround({fiber}) {
  for (let outer = fiber.return; outer; outer = outer.return) {
    yield outer;
  }
}

function isSheetBody(view) {
  for (const {type} of componentsAround(view)) {
    if (typeof type === 'string' || type?.name === 'BottomSheetBodyComponent') {
      return typeof type !== 'string';
    }
  }
}

export function openIfSheet(view) {
  if (view.props.transform && isSheetBody(view)) {
    const [height] = [...componentsAround(view)]
      .map(({memoizedProps}) => memoizedProps?.snapPoints)
      .find(Boolean);
    const [content] = view.children;
    const atRest = {height, top: null, bottom: 0, opacity: 1, transform: null};
    view.props = {...view.props, ...atRest};
    content.props = {...content.props, flex: 1};
  }
}
