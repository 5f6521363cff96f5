import escapeHtml from 'escape-html';

/** HTML that is safe to print as it stands. */
export interface Markup {
  readonly html: string;
}

export type Content = Markup | string | number | false | null | undefined | Content[];

function htmlOf(content: Content): string {
  if (Array.isArray(content)) return content.map(htmlOf).join('');
  if (typeof content === 'string' || typeof content === 'number') return escapeHtml(`${content}`);
  return content ? content.html : '';
}

/** A template in which every value is text, unless it was itself made by this tag. */
export const markup = (parts: TemplateStringsArray, ...values: Content[]): Markup => ({
  html: parts.map((part, index) => part + htmlOf(values[index])).join(''),
});
