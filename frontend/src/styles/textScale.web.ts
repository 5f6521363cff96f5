const DEFAULT_ROOT_SIZE = 16;

/** Follows the browser's text size, as a phone's text follows its own setting. */
export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_SIZE;
