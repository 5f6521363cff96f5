import { addDays } from '@evcek/core';
import type { Cell, Sheet } from '@evcek/core/src/rules/import';
import { CONTAINERS, statementBytes } from '@evcek/dev/statementFiles';
import fc from 'fast-check';
import { Refusal } from '../../src/services/import/refusal';
import expected from './fixtures/expected.json';
import { ENCODINGS, movesMoney, read, sample } from './reading';

const RUNS = { seed: Number(process.env.SEED ?? 17), numRuns: Number(process.env.RUNS ?? 150) };
const MONTHS = 'Ocak Şubat Mart Nisan Mayıs Haziran'.split(' ');

const DATES: ((year: string, month: string, day: string) => string)[] = [
  (y, m, d) => `${d}.${m}.${y}`,
  (y, m, d) => `${+d}.${+m}.${y.slice(2)}`,
  (y, m, d) => `${d}/${m}/${y}-15:27:46`,
  (y, m, d) => `${+m}/${+d}/${y} 9:05 PM`,
  (y, m, d) => `${y}-${m}-${d}`,
  (y, m, d) => `${y}${m}${d}`,
  (y, m, d) => `${+d} ${MONTHS[+m - 1]} ${y}`,
];

const spelled = (minor: number, group: string, mark: string) =>
  (Math.abs(minor) / 100)
    .toFixed(2)
    .replace('.', mark)
    .replace(/\B(?=(\d{3})+\D)/g, group);
const minus = (minor: number) => (minor < 0 ? '-' : '');

const AMOUNTS: ((minor: number) => Cell)[] = [
  minor => minor / 100,
  minor => minus(minor) + spelled(minor, '.', ','),
  minor => `${minus(minor)} ${spelled(minor, ',', '.')} TL`,
  minor => spelled(minor, ' ', ',') + minus(minor),
  minor => (minor < 0 ? `(${spelled(minor, ',', '.')})` : spelled(minor, ',', '.')),
];

const oneOf = <Value>(values: readonly Value[]) => fc.constantFrom(...values);

const ledgers = fc
  .array(
    fc.record({
      day: fc.nat(150),
      minor: fc.integer({ min: -9_999_999, max: 9_999_999 }).filter(Boolean),
      text: oneOf([
        'ŞİMŞEK AŞ',
        'Çiğdem Öğüt; "acılı", 2 adet',
        'IŞIK & İZ <LTD>',
        'KUM LTD 12.03',
      ]),
    }),
    { maxLength: 25 }
  )
  // One day above 12 and one amount of each sign leave a single way to read the file.
  .map(rows => [
    ...rows,
    { day: 24, minor: -12_345, text: 'MANAV' },
    { day: 2, minor: 70_001, text: 'MAAŞ' },
  ])
  .map(rows =>
    rows
      .sort((a, b) => a.day - b.day)
      .map(({ day, ...row }) => ({ ...row, date: addDays('2027-01-01', day) }))
  );

const layouts = fc.record({
  container: oneOf(CONTAINERS),
  delimiter: oneOf([';', ',', '\t', '|']),
  encoding: oneOf(Object.keys(ENCODINGS) as (keyof typeof ENCODINGS)[]),
  date: oneOf(DATES),
  amount: oneOf(AMOUNTS),
  money: oneOf(['signed', 'two columns', 'letter']),
  names: oneOf([
    ['Tarih', 'Açıklama', 'Tutar', 'Borç', 'Alacak', 'B/A', 'Bakiye', 'Dekont No'],
    [
      'İŞLEM TARİHİ',
      'İŞLEM AÇIKLAMASI',
      'TUTAR (TL)',
      'ÇIKAN',
      'GİREN',
      'YÖN',
      'YENİ BAKİYE',
      'FİŞ',
    ],
    ['date', 'description', 'amount', 'debit', 'credit', 'side', 'balance', 'reference'],
  ]),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 8 }),
  hasBalance: fc.boolean(),
  newestFirst: fc.boolean(),
  gap: fc.nat(12),
  margin: fc.nat(2),
});

test('a random ledger in a random layout is read back whole', async () => {
  await fc.assert(
    fc.asyncProperty(ledgers, layouts, async (ledger, layout) => {
      const { date, amount, money, container } = layout;
      const unused = { signed: [3, 4, 5], 'two columns': [2, 5], letter: [3, 4] }[money]!;
      const columns = layout.order.filter(
        at => !unused.includes(at) && (layout.hasBalance || at !== 6)
      );
      const placed = (cells: Cell[]) => [
        ...Array(layout.margin).fill(''),
        ...columns.map(at => cells[at] ?? ''),
      ];
      let balance = 1_000_000;
      const body = ledger.map(({ minor, text, ...row }, index) => {
        const [year, month, day] = row.date.split('-');
        const [size, out] = [amount(Math.abs(minor)), minor < 0];
        balance += minor;
        return placed([
          date(year, month, day),
          text,
          money === 'signed' ? amount(minor) : size,
          out ? size : '',
          out ? '' : size,
          out ? 'B' : 'A',
          amount(balance),
          7000 + index,
        ]);
      });
      const inOrder = <Row>(rows: Row[]) => (layout.newestFirst ? [...rows].reverse() : rows);
      const rows: Sheet = [
        ['Hesap Hareketleri'],
        ['Başlangıç Tarihi', '01.01.2027', 'Bakiye', amount(balance)],
        ...Array(layout.gap).fill(['']),
        placed(layout.names),
        ...inOrder(body).flatMap((row, index) => (index === layout.gap ? [[''], row] : [row])),
        placed(['', 'Genel Toplam', amount(balance), amount(1), amount(2)]),
      ];
      const bytes = statementBytes(rows, container, layout.delimiter);
      const isText = container === 'csv' || container === 'html';
      const found = await read(isText ? ENCODINGS[layout.encoding](bytes.toString()) : bytes);

      expect(
        found.lines.filter(movesMoney).map(({ date, text, kind, amountMinor }) => ({
          date,
          text,
          minor: { income: amountMinor, expense: -amountMinor }[kind as string],
        }))
      ).toEqual(inOrder(ledger));
      expect(found.layouts).toMatchObject([
        { doubts: [], balanceBreaks: layout.hasBalance ? [] : null },
      ]);
    }),
    RUNS
  );
});

const samples = oneOf(Object.keys(expected));

const readOrRefuse = (bytes: Uint8Array) =>
  read(bytes).catch(error => {
    expect(error).toBeInstanceOf(Refusal);
    return null;
  });

test('a damaged file is read or refused', async () => {
  await fc.assert(
    fc.asyncProperty(
      samples,
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 }),
      async (name, blows) => {
        const bytes = sample(name);
        for (const [at, value] of blows) bytes[at % bytes.length] = value;
        for (const line of (await readOrRefuse(bytes))?.lines ?? [])
          expect(Number.isInteger(line.amountMinor)).toBe(true);
      }
    ),
    RUNS
  );
});

test('a spreadsheet that was cut off never passes for a shorter one', async () => {
  await fc.assert(
    fc.asyncProperty(
      samples.filter(name => !name.endsWith('.csv')),
      fc.nat(),
      async (name, at) => {
        const bytes = sample(name);
        const cut = await readOrRefuse(bytes.subarray(0, at % bytes.length));
        if (cut?.layouts.length) expect(cut.lines).toEqual((await read(bytes)).lines);
      }
    ),
    RUNS
  );
});
