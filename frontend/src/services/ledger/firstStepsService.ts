import { z } from 'zod';
import type { ServiceContext } from '../context';
import { defineFact } from '../database/facts';
import { selectUntriedSteps } from './ledgerQueries';

const dismissed = defineFact('firstStepsDismissed', z.boolean(), false);

/** What a new user has not tried yet. */
export function createFirstStepsService({ database }: ServiceContext) {
  return {
    remaining: () =>
      database.read(async sql => ((await dismissed.read(sql)) ? [] : selectUntriedSteps(sql))),

    dismiss: () =>
      database.write(async writer => {
        await dismissed.write(writer, true);
        writer.touch('facts');
      }),
  };
}
