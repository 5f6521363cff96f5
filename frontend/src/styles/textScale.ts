/** React Native applies the phone's text size by itself. */
export const textScale = 1;
