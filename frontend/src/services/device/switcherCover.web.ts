/** A page has no say over the browser's tab previews. */
export const coverInSwitcher = (_covered: boolean) => Promise.resolve();
