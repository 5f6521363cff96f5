const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** The form in which text is searched: "SAGLIK" and "Sağlık" fold alike. Never show it. */
export const foldText = (text: string) =>
  text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
