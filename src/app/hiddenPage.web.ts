// Keeps its layout, and takes no focus.
export const hiddenPage = {visibility: 'hidden'};
