/** Hides a subtree from the eye and from the keyboard, and keeps its state. */
export const concealed = { visibility: 'hidden' };
