export const householdScreens = {};
