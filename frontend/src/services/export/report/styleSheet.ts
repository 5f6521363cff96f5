import { palettes } from '../../../styles/palette';
import { paper } from '../../../styles/paper';
import type { PrintAssets } from '../../device/documents.types';
import { markup } from './markup';

const ink = palettes.light;

/** `footer` goes at the foot of each page, beside its number. It must hold no text of the user's. */
export const styleSheet = (assets: PrintAssets, footer: string) => markup`<style>
@font-face { font-family: Manrope; font-weight: 500; src: url(${assets.medium}); }
@font-face { font-family: Manrope; font-weight: 700; src: url(${assets.bold}); }
@page {
  size: A4;
  margin: ${paper.margin}pt;
  font: 500 10px Manrope, sans-serif;
  color: ${ink.muted};
  @bottom-left { content: "${footer}"; }
  @bottom-right { content: counter(page) " / " counter(pages); }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 500 12px/1.4 Manrope, sans-serif; color: ${ink.text}; -webkit-text-size-adjust: none; }
/* Manrope's ligatures would turn a note's "->" or "<3" into a picture. */
body { font-variant-ligatures: none; text-rendering: geometricPrecision; }
b, th, h1, h2, dd, .total { font-weight: 700; }
.income, .refund { color: ${ink.income}; }
.expense { color: ${ink.expense}; }

header { display: flex; align-items: center; gap: 12px; padding-bottom: 14px; border-bottom: 3px solid ${ink.gold}; }
header b { flex: 1; font-size: 24px; }
header div { text-align: right; color: ${ink.secondary}; }
h1 { font-size: 24px; line-height: 1.2; color: ${ink.text}; }
h2 { margin: 22px 0 8px; font-size: 15px; break-after: avoid; }

dl { display: flex; gap: 28px; margin: 14px 0 18px; white-space: nowrap; }
dl div:first-child { flex: 1; white-space: normal; overflow-wrap: anywhere; }
dt, small, footer { font-size: 10.5px; color: ${ink.muted}; }
footer { margin-top: 8px; }

.summary { display: flex; border: 1px solid ${ink.band}; border-radius: 14px; overflow: hidden; }
.summary div { flex: 1 1 auto; padding: 14px 16px; color: ${ink.muted}; }
.summary div:last-child { border-left: 1px solid ${ink.band}; }
.summary b { display: block; font-size: 17px; line-height: 32px; white-space: nowrap; }
.summary .sky { flex-grow: 2; background: ${ink.hero}; color: ${ink.onHero}; font-weight: 700; }
.summary .sky b { font-size: 26px; }
.empty { margin-top: 48px; text-align: center; font-size: 14px; }

table { width: 100%; border-spacing: 0; }
thead, tr, .shares { break-inside: avoid; }
th, td { padding: 5px 8px; text-align: left; vertical-align: top; }
th { background: ${ink.page}; color: ${ink.secondary}; font-size: 10.5px; }
th:first-child { border-radius: 6px 0 0 6px; }
th:last-child { border-radius: 0 6px 6px 0; }
td { border-bottom: 1px solid ${ink.page}; }
.total td { border-top: 1px solid ${ink.text}; border-bottom: 0; }
.word, .figure { white-space: nowrap; font-variant-numeric: tabular-nums; }
.figure { text-align: right; }
.name, .wide { overflow-wrap: anywhere; }
.name { min-width: 120px; }
.wide { width: 100%; white-space: pre-line; }
.planned { color: ${ink.warning}; font-weight: 700; }

.shares table { table-layout: fixed; }
.shares .figure { width: 64px; }
.shares .figure:last-child { width: 150px; }
.shares td { vertical-align: middle; }
.bar div { height: 6px; border-radius: 3px; background: ${ink.divider}; }
.bar div div { min-width: 6px; background: currentColor; }
</style>`;
