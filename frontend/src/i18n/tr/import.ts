export const importing = { title: 'İçe aktar' } as const;
