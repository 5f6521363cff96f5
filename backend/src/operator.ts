import { addDays, daySchema, emailSchema, LAST_DAY } from '@evcek/core';
import { z } from 'zod';
import { exitWith } from './config/exitWith';
import { databaseSettings, readSettings } from './config/settings';
import { openDeletionLog } from './gateway/deletionLog';
import { postgresDialect } from './repository/postgres';
import { openStore } from './repository/store';
import type { StoreContext } from './service/context';
import { createOperatorService, type OperatorService } from './service/operatorService';

const USAGE = `Usage: npm run operator -- <command>

  grant-premium <e-mail> [YYYY-MM-DD]   to the end of that day in Istanbul, or else for good
  end-premium <e-mail>
  delete-account <e-mail>               as if its user had deleted it; this cannot be undone
  add-index <YYYY-MM> <index>           a month of TÜFE on the base 2025=100, such as 2026-11 143.20
  remove-index <YYYY-MM>
  after-restore [--deletions-lost]      the database came from a backup
  after-move                            the database was copied whole while the server was stopped`;

/** Checks a command's arguments. If they fit, gives its work, which says what was done. */
const command =
  <Args>(
    shape: z.ZodType<Args>,
    work: (operator: OperatorService, args: Args) => Promise<string>
  ) =>
  (words: string[]) => {
    const args = shape.safeParse(words).data;
    return args && ((context: StoreContext) => work(createOperatorService(context), args));
  };

const COMMANDS = new Map(
  Object.entries({
    'grant-premium': command(
      z.tuple([emailSchema, daySchema.optional()]),
      async (operator, [email, lastDay = LAST_DAY]) => {
        await operator.setPremium(email, new Date(`${addDays(lastDay, 1)}T00:00+03:00`));
        return `${email} has premium to the end of ${lastDay}.`;
      }
    ),
    'end-premium': command(z.tuple([emailSchema]), async (operator, [email]) => {
      await operator.setPremium(email, null);
      return `The premium of ${email} has ended.`;
    }),
    'delete-account': command(z.tuple([emailSchema]), async (operator, [email]) => {
      await operator.deleteAccount(email);
      return `The account of ${email} is deleted. Its phones erase their copies when they next connect.`;
    }),
    'add-index': command(z.tuple([z.string(), z.string()]), ({ priceIndex }, args) =>
      priceIndex.add(...args)
    ),
    'remove-index': command(z.tuple([z.string()]), ({ priceIndex }, args) =>
      priceIndex.remove(...args)
    ),
    'after-restore': command(
      z.tuple([z.literal('--deletions-lost').optional()]),
      async (operator, [flag]) => {
        await operator.afterRestore({ deletionsLost: !!flag });
        return 'Everyone is signed out and members must rejoin. Phones will send what the backup lacks.';
      }
    ),
    'after-move': command(z.tuple([]), async operator => {
      await operator.afterMove();
      return 'The server can start. Sessions and households are as they were.';
    }),
  })
);

async function main([name = '', ...words]: string[]) {
  const work = COMMANDS.get(name)?.(words);
  if (!work) throw new Error(USAGE);
  const { DATABASE_URL, DELETIONS_FILE } = readSettings(databaseSettings, process.env);
  const deletionLog = await openDeletionLog(DELETIONS_FILE);
  const store = await openStore(postgresDialect(DATABASE_URL, { patient: true }));
  console.log(await work({ store, deletionLog, now: () => new Date() }));
  await store.close();
}

main(process.argv.slice(2)).catch(exitWith);
