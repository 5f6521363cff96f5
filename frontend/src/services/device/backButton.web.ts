/** A page cannot hold the browser's Back. */
export const holdBackButton = () => () => undefined;
