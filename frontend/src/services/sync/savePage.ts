import type { SyncPage, User } from '@evcek/core';
import { dropReturnedCharges } from '../cards/leftCharges';
import type { RecordWriter } from '../database/recordWriter';
import { gatherNews } from '../household/news';
import { followHousehold } from './membership';
import { mergeRows } from './merge';
import { listOverpaid } from './overpaid';
import { requeueAll } from './queue';
import { repair } from './repair';
import { caughtUp, pullCursor, writeIfChanged } from './syncFacts';
import { fromWire } from './wire';

export async function savePage(writer: RecordWriter, page: SyncPage, user: User) {
  const rows = page.rows.map(row => fromWire(row, user.id));
  if (page.reset) await requeueAll(writer, user.id);
  await gatherNews(writer, page, user);
  await followHousehold(writer, page, user);
  await mergeRows(writer, rows);
  if (rows.length > 0) await dropReturnedCharges(writer);
  if (await caughtUp.read(writer)) await listOverpaid(writer, rows);
  // Repair writes as the user, whose record learns of a new household only after this page.
  await repair({ ...writer, user: page.user }, { rows, complete: !page.more });
  await writeIfChanged(writer, pullCursor, page.cursor);
  if (!page.more && (await writeIfChanged(writer, caughtUp, true))) writer.touch('facts');
}
