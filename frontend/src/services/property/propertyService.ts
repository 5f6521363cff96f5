import { compareTurkish, type Day, isGone, netYieldOf } from '@evcek/core';
import type { ServiceContext } from '../context';
import type { Sql } from '../database/sqlDriver';
import { selectOwnHoldings, selectProperties } from '../portfolio/portfolioQueries';
import { selectEarnings } from './propertyQueries';

/** Of the user's own properties that earned or cost anything in the last year, best first. */
async function readYields(sql: Sql, today: Day) {
  const yields = [];
  for (const holding of await selectOwnHoldings(sql)) {
    if (holding.assetClass !== 'property' || isGone(holding)) continue;
    const { id, name } = holding;
    const figures = netYieldOf(holding, await selectEarnings(sql, id), today);
    if (figures.rentMinor === 0 && figures.costsMinor === 0) continue;
    yields.push({
      ...figures,
      id,
      name,
      ratio: figures.netMinor / Math.max(1, figures.valueMinor),
    });
  }
  return yields.sort((a, b) => b.ratio - a.ratio);
}

export function createPropertyService({ database, user }: ServiceContext) {
  return {
    list: () =>
      database.read(async sql =>
        (await selectProperties(sql, user.getState().id)).sort((a, b) =>
          compareTurkish(a.name, b.name)
        )
      ),
    earnings: (id: string) => database.read(sql => selectEarnings(sql, id)),
    yields: (today: Day) => database.read(sql => readYields(sql, today)),
  };
}
