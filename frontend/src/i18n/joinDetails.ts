/** "Faturalar · Ortak": the parts of a detail line that apply. */
export const joinDetails = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
