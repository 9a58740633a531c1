const DEFAULT_ROOT_SIZE = 16;

/** Follows the browser's text size, as a phone follows its system's. */
export const textSize = (points: number, maxScale: number) =>
  `min(${points / DEFAULT_ROOT_SIZE}rem, ${points * maxScale}px)`;

const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_ROOT_SIZE;

export const useTextScale = () => scale;
