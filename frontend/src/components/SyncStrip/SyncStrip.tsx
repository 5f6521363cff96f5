export const SyncStrip = () => null;
