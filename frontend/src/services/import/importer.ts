/** All of importing that is loaded on demand. */
import { comparePlain, remainingOf } from '@evcek/core';
import {
  cardDigitsOf,
  type Choices,
  type Format,
  type Group,
  type Item,
  type KeyedStatement,
  planImport,
  readStatement,
  type Sheet,
  type Statement,
  withKeys,
} from '@evcek/core/src/rules/import';
import { selectCards } from '../cards/cardQueries';
import type { CategoryService } from '../categories/categoryService';
import type { ServiceContext } from '../context';
import { batchesOf } from '../database/batches';
import type { Sql } from '../database/sqlDriver';
import type { PickedFile } from '../device/documents.types';
import { type OnProgress, pace } from '../export/steps';
import { selectTotals } from '../ledger/ledgerQueries';
import { readSheets } from './files/readSheets';
import { gatherBooks } from './gatherBooks';
import { cardsByDigits, layoutCorrections } from './importFacts';
import { insertChanges, insertPastImport } from './importQueries';
import { MAX_ROWS, Refusal } from './refusal';
import { runSteps } from './runSteps';
import { savePlan } from './savePlan';

/** A file that has been read. Its sheets stay, so that it can be read again another way. */
export interface OpenedFile extends KeyedStatement {
  name: string;
  sheets: Sheet[];
}

function byGroup(items: readonly Item[]) {
  const groups: Record<Group, Item[]> = {
    new: [],
    matched: [],
    known: [],
    skipped: [],
    unreadable: [],
  };
  for (const item of items) groups[item.group].push(item);
  return groups;
}

/** The number of the file's card, and of each card that the user named for a payment. */
const learntCards = (items: readonly Item[]) =>
  items.flatMap(({ line, group, choice, payment, cardId }) => {
    const id =
      group === 'matched' && (choice.cardId ?? choice.payment) ? payment?.card.card.id : cardId;
    const digits = id && cardDigitsOf(line);
    return digits ? [[digits, id] as const] : [];
  });

export function createImporter(context: ServiceContext, categories: CategoryService) {
  const { database, clock, user } = context;

  const withLines = async (
    name: string,
    statement: Statement,
    sheets: Sheet[] = []
  ): Promise<OpenedFile> => ({
    ...(await runSteps(withKeys(statement))),
    name,
    sheets,
  });

  async function read(name: string, sheets: Sheet[]) {
    const corrections = await database.read(layoutCorrections.read);
    const statement = await runSteps(
      readStatement(sheets, { corrections, userName: user.getState().displayName })
    );
    if (statement.layouts.length === 0) throw new Refusal('noTable');
    if (statement.lines.length > MAX_ROWS) throw new Refusal('tooManyRows');
    return withLines(name, statement, sheets);
  }

  async function selectPlan(sql: Sql, file: OpenedFile, choices: Choices) {
    const books = await gatherBooks(sql, {
      lines: file.lines,
      choices,
      categories: await categories.selectAll(sql),
      userId: user.getState().id,
      today: clock.today(),
    });
    const plan = await runSteps(planImport(file, books, choices));
    const groups = byGroup(plan.items);
    return { ...plan, groups, changesBooks: groups.new.length + groups.matched.length > 0 };
  }

  return {
    withLines,

    open: async (file: PickedFile) =>
      read(file.name, await readSheets(new Uint8Array(await file.arrayBuffer()))),

    /** Remembers how a layout is read, and reads the file again. `null` goes back to our own guess. */
    async correct(
      { name, sheets, layouts }: OpenedFile,
      key: string,
      format: Partial<Format> | null
    ) {
      await database.write(async writer => {
        const { [key]: before, ...others } = await layoutCorrections.read(writer);
        const after = { ...before, ...format };
        // An account and a card can share a layout, so a sign that we guessed right is not imposed.
        if (layouts.some(layout => layout.key === key && layout.guessedSign === after.outSign))
          delete after.outSign;
        await layoutCorrections.write(writer, format ? { ...others, [key]: after } : others);
      });
      return read(name, sheets);
    },

    /** What a preview starts with. A card that was named for this number before is not asked again. */
    firstChoices: ({ lines }: OpenedFile) =>
      database.read(async (sql): Promise<Choices> => {
        const digits = lines.find(line => line.source === 'card')?.account;
        const id = digits && (await cardsByDigits.read(sql))[digits];
        const card = id
          ? (await selectCards(sql)).find(one => one.id === id && !one.archived)
          : undefined;
        return { scope: 'personal', cardId: card?.id, lines: {}, categories: {} };
      }),

    preview: (file: OpenedFile, choices: Choices) =>
      database.read(async sql => {
        const plan = await selectPlan(sql, file, choices);
        const months = [];
        for (const [period, change] of plan.months) {
          const before = remainingOf(await selectTotals(sql, { from: period, to: period }));
          months.push({ period, before, after: before + change });
        }
        return { ...plan, months: months.sort((a, b) => comparePlain(b.period, a.period)) };
      }),

    /** Matches again as it writes, since a sync may have changed the books since the preview. */
    async save(file: OpenedFile, choices: Choices, onProgress?: OnProgress) {
      const saved = { id: 0, fileName: file.name, importedAt: clock.now(), added: 0, matched: 0 };
      await database.writeUndoable(async writer => {
        const plan = await selectPlan(writer, file, choices);
        const cards = {
          ...(await cardsByDigits.read(writer)),
          ...Object.fromEntries(learntCards(plan.items)),
        };
        await cardsByDigits.write(writer, cards);
        [saved.added, saved.matched] = [plan.groups.new.length, plan.groups.matched.length];
        if (!plan.changesBooks) return;

        await savePlan(writer, plan, context, onProgress);
        saved.id = await insertPastImport(writer, saved);
        const changes = writer.changes();
        const stepDone = pace(changes.length);
        for (const batch of batchesOf(changes)) {
          await insertChanges(writer, saved.id, batch);
          await stepDone(batch.length);
        }
      });
      return saved;
    },
  };
}

export type Importer = ReturnType<typeof createImporter>;
export type Preview = Awaited<ReturnType<Importer['preview']>>;
