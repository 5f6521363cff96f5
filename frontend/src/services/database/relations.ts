import { type Kind, RELATIONS } from '@evcek/core';
import { idsOf } from './edits';
import type { RawRecord } from './records';
import type { Sql } from './sqlDriver';

export const isCopiedParent = (kind: Kind) =>
  RELATIONS.some(relation => relation.kind === kind && relation.tie === 'copied');

/** Those of the rows that a live row in their own space needs as a copied parent. */
export async function parentsInUse(sql: Sql, rows: readonly RawRecord[]) {
  const used = new Set<string>();
  for (const { child, field, kind, tie, isBuiltIn } of RELATIONS) {
    const ids =
      tie === 'copied' ? idsOf(rows.filter(row => row.kind === kind && !isBuiltIn?.(row.id))) : [];
    if (ids.length === 0) continue;
    const uses = await sql.query<{ scope: string; parentId: string }>(
      `SELECT DISTINCT scope, data ->> ? AS parentId FROM records
       WHERE kind = ? AND parentId IN (SELECT value FROM json_each(?))`,
      [field, child, JSON.stringify(ids)]
    );
    for (const { scope, parentId } of uses) used.add(`${kind} ${scope} ${parentId}`);
  }
  return rows.filter(({ kind, scope, id }) => used.has(`${kind} ${scope} ${id}`));
}
