import { joinDetails } from '../../../i18n/joinDetails';
import type { PrintAssets } from '../../device/documents.types';
import type { Wording } from '../wording';
import { type Content, markup } from './markup';
import { styleSheet } from './styleSheet';

interface Letterhead {
  language: string;
  /** Aylık rapor */
  kindName: string;
  /** Ocak 2027 */
  periodName: string;
  /** One with no value is left out. */
  facts: [label: string, value: string | undefined][];
}

/** One whole document, which needs nothing from outside itself. */
export function reportPage(
  { t, scopeName }: Wording,
  assets: PrintAssets,
  content: Content,
  { language, kindName, periodName, facts }: Letterhead
) {
  const title = joinDetails(t('common.appName'), kindName, periodName, scopeName);
  const factList = facts.map(
    ([label, value]) => value && markup`<div><dt>${label}</dt><dd>${value}</dd></div>`
  );
  return markup`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <title>${title}</title>
        ${styleSheet(assets, title)}
      </head>
      <body>
        <header>
          <b>${t('common.appName')}</b>
          <div>${kindName}<h1>${periodName}</h1></div>
        </header>
        <dl>${factList}</dl>
        ${content}
      </body>
    </html>`.html;
}
