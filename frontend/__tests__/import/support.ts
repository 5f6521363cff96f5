import { remainingOf } from '@evcek/core';
import type { Choices } from '@evcek/core/src/rules/import';
import type { Phone, PhoneOptions } from '@evcek/dev/phone/nodePhone';
import { allRows, phoneOn } from '../ledger/support';
import { unindented } from './reading';

export const aprilPhone = (options?: PhoneOptions) => phoneOn('2027-04-02', options);

export const account = (...rows: string[]) =>
  ['IBAN;TR00 0000 0000 0000 0000 0000 11', 'Tarih;Açıklama;Tutar', ...rows].join('\n');

export const cardFile = (digits: string, ...rows: string[]) =>
  [`Kredi Kartı No;**** **** **** ${digits}`, 'Tarih;Açıklama;Tutar', ...rows].join('\n');

export const CARD = {
  id: 'bonus',
  scope: 'personal',
  name: 'Bonus',
  closingDay: 20,
  dueDay: 30,
} as const;

export const addCard = (phone: Phone, fields = {}) =>
  phone.database.write(writer => writer.put('card', { ...CARD, ...fields }));

export const remaining = async (phone: Phone, period = '2027-03') =>
  remainingOf(await phone.ledger.totals({ from: period, to: period }));

/** Each row as "date kuruş note", oldest first. */
export const rowsOf = async (phone: Phone) =>
  (await allRows(phone)).map(({ date, amountMinor, note }) => `${date} ${amountMinor} ${note}`);

export async function previewOf(
  phone: Phone,
  content: string | Buffer,
  changes?: Partial<Choices>
) {
  const picked = new File(
    [typeof content === 'string' ? unindented(content) : content],
    'ekstre.xls'
  );
  const [file, importer] = [await phone.imports.open(picked), await phone.imports.load()];
  const choices = { ...(await importer.firstChoices(file)), ...changes };
  const preview = await importer.preview(file, choices);
  return {
    ...preview,
    /** What becomes of each line: its reason, or "new". */
    fates: preview.items.map(({ group, reason }) => (group === 'new' ? group : reason)),
    save: (onProgress?: (done: number) => void) => importer.save(file, choices, onProgress),
  };
}

/** Imports a file, and checks that each month's Kalan becomes what the preview said. */
export async function importFile(...request: Parameters<typeof previewOf>) {
  const preview = await previewOf(...request);
  const saved = await preview.save();
  for (const { period, after } of preview.months)
    expect(await remaining(request[0], period)).toBe(after);
  return { ...preview, ...saved };
}
