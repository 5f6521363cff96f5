/** A phone has no addresses, and no link from outside opens a screen. */
export const hasAddressBar = false;
