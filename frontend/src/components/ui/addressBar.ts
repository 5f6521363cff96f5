/** A phone has no addresses, and no link from outside opens a screen. */
export const addressBar = { present: false, path: () => '', clear: (): void => undefined };
