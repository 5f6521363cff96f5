import { z } from 'zod';
import type { ServiceContext } from '../context';
import { defineFact } from '../database/facts';

const dismissed = defineFact('firstStepsDismissed', z.boolean(), false);

export type FirstStep = 'income' | 'template' | 'property';

/** What a new user has not tried yet. */
export function createFirstStepsService({ database }: ServiceContext) {
  return {
    remaining: () =>
      database.read(async sql => {
        if (await dismissed.read(sql)) return [];
        const steps = await sql.query<{ step: FirstStep }>(
          `SELECT 'income' AS step WHERE NOT EXISTS (SELECT 1 FROM monthTotals WHERE type = 'income')
           UNION ALL SELECT 'template' WHERE NOT EXISTS (SELECT 1 FROM records WHERE kind = 'template')
           UNION ALL SELECT 'property' WHERE NOT EXISTS
             (SELECT 1 FROM records WHERE kind = 'holding' AND data ->> 'assetClass' = 'property')`
        );
        return steps.map(({ step }) => step);
      }),

    dismiss: () =>
      database.write(async writer => {
        await dismissed.write(writer, true);
        writer.touch('facts');
      }),
  };
}
