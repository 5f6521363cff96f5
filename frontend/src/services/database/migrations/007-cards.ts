export const cards = '';
