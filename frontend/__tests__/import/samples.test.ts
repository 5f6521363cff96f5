import { foldText } from '@evcek/core';
import type { Cell, Sheet } from '@evcek/core/src/rules/import';
import { statementBytes } from '@evcek/dev/statementFiles';
import { readSheets } from '../../src/services/import/files/readSheets';
import { allRows } from '../ledger/support';
import expected from './fixtures/expected.json';
import { ENCODINGS, movesMoney, read, sample } from './reading';
import { aprilPhone, importFile } from './support';

const eachCell = (rows: Sheet, change: (cell: Cell) => Cell) => rows.map(row => row.map(change));
const eachText = (rows: Sheet, change: (text: string) => string) =>
  eachCell(rows, cell => (typeof cell === 'string' ? change(cell) : cell));
const respelled = (rows: Sheet, spelling: string) =>
  eachText(rows, text => text.replace(/^(\d\d?)[./](\d\d)[./](\d{4})/, spelling));

/** As Turkish Excel saves it, with a decimal comma. */
const asText = (rows: Sheet, delimiter = ';') =>
  statementBytes(
    eachCell(rows, cell => (typeof cell === 'number' ? String(cell).replace('.', ',') : cell)),
    'csv',
    delimiter
  ).toString();

const SAVED_AGAIN: Record<string, (rows: Sheet) => Buffer> = {
  xlsx: rows => statementBytes(rows, 'xlsx'),
  xls: rows => statementBytes(rows, 'xls'),
  html: rows => statementBytes(rows, 'html'),
  commas: rows => statementBytes(rows, 'csv', ','),
  'Windows-1254': rows => ENCODINGS['Windows-1254'](asText(rows).replace(/[^\n-ş]/g, '')),
  'UTF-16 with tabs': rows => ENCODINGS['UTF-16'](asText(rows, '\t')),
  capitals: rows => Buffer.from(asText(rows).toLocaleUpperCase('tr')),
  'small letters': rows => Buffer.from(asText(rows).toLowerCase()),
  'ISO dates': rows => Buffer.from(asText(respelled(rows, '$3-$2-$1'))),
  'dashes in dates': rows => Buffer.from(asText(respelled(rows, '$1-$2-$3'))),
  'empty rows': rows => Buffer.from(asText(rows.flatMap(row => [row, ['', '']]))),
  'a title': rows =>
    Buffer.from(asText([['Mart harcamalarım'], ['Hazırlanma', '01.04.2027'], ...rows])),
};

describe.each(Object.entries(expected))('%s', (name, { source, rows, ...totals }) => {
  test('gives its rows with no question', async () => {
    const { lines, layouts } = await read(sample(name));
    expect(lines.filter(movesMoney)).toMatchObject(rows);
    expect(layouts).toMatchObject([{ source, doubts: [] }]);
    expect(layouts[0].balanceBreaks ?? []).toEqual([]);
  });

  test('is saved once, however it is saved again', async () => {
    const phone = await aprilPhone();
    const first = await importFile(phone, sample(name));
    for (const { income, expense } of [first.totals, await phone.ledger.totals({})])
      expect({ incomeMinor: income.realised, expenseMinor: expense.realised }).toEqual(totals);
    const counted = rows.filter(({ kind }) => /income|expense|refund/.test(kind));
    const saved = await allRows(phone);
    expect(saved.map(row => [row.date, row.type, row.amountMinor, row.note]).sort()).toEqual(
      counted.map(row => [row.date, row.kind, row.amountMinor, row.text]).sort()
    );

    const sheet = (await readSheets(new Uint8Array(sample(name)))).flat();
    for (const [way, write] of Object.entries({ same: () => sample(name), ...SAVED_AGAIN })) {
      const again = await importFile(phone, write(sheet));
      expect({ way, lines: again.items.map(({ line }) => line).filter(movesMoney) }).toMatchObject({
        way,
        lines: rows.map(({ text, ...row }) => ({ ...row, folded: foldText(text) })),
      });
      expect([way, again.groups.known.length]).toEqual([way, counted.length]);
    }
    expect(await allRows(phone)).toEqual(saved);
  });
});
