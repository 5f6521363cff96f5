export const chat = '';
