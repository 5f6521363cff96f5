/** A4, in points. */
export const paper = { width: 595, height: 842, margin: 42 };
