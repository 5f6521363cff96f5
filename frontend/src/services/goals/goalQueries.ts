import { selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';

/** In the order in which they were entered, so that a correction does not move one. */
export const selectContributions = (sql: Sql, goalId: string) =>
  selectLive(sql, 'contribution', "data ->> 'goalId' = ? ORDER BY seq", [goalId]);
