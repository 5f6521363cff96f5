/** A browser's screen reader speaks live regions by itself. */
export const announce = () => undefined;
