import { addDays, daySchema, LAST_DAY, normaliseEmail } from '@evcek/core';
import { exitWith } from './config/exitWith';
import { databaseSettings, readSettings } from './config/settings';
import { postgresDialect } from './repository/postgres';
import { openStore } from './repository/store';
import { createOperatorService, type OperatorService } from './service/operatorService';

const USAGE = `Usage: npm run operator -- <command>

  grant-premium <e-mail> [YYYY-MM-DD]   to the end of that day in Istanbul, or else for good
  end-premium <e-mail>
  after-restore                         run once after loading a backup, before the server starts`;

/** Does the work and says what was done. */
type Command = (operator: OperatorService) => Promise<string>;

function commandFrom([name, address, day, ...extra]: string[]): Command {
  const email = address && normaliseEmail(address);
  const lastDay = daySchema.safeParse(day ?? LAST_DAY).data;

  if (name === 'grant-premium' && email && lastDay && extra.length === 0) {
    return async operator => {
      await operator.setPremium(email, new Date(`${addDays(lastDay, 1)}T00:00+03:00`));
      return `${email} has premium to the end of ${lastDay}.`;
    };
  }
  if (name === 'end-premium' && email && !day) {
    return async operator => {
      await operator.setPremium(email, null);
      return `The premium of ${email} has ended.`;
    };
  }
  if (name === 'after-restore' && !email) {
    return async operator => {
      await operator.afterRestore();
      return 'Everyone is signed out and members must rejoin. Phones will send what the backup lacks.';
    };
  }
  throw new Error(USAGE);
}

async function main() {
  const command = commandFrom(process.argv.slice(2));
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const store = await openStore(postgresDialect(DATABASE_URL));
  console.log(await command(createOperatorService({ store, now: () => new Date() })));
  await store.close();
}

main().catch(exitWith);
