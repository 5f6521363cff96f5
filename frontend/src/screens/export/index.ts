export const exportScreens = {};
