/** A phone runs one copy of the app, so its files are always its own. */
export const claimFiles = () => Promise.resolve();
