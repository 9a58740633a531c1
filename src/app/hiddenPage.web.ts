// Keeps its styles and layout for the next visit, and takes no focus.
export const hiddenPage = {contentVisibility: 'hidden', zIndex: -1};
