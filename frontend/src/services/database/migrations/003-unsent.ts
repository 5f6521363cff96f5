export const unsent = '';
