import type { ImportSource } from '../../../model';
import { plainName } from './columnNames';
import type { Table } from './tables';
import type { Role } from './types';

const CARD_COLUMN = /puan|bonus|chip|taksit|sektor/;
const CARD_ROW = /odeme.{0,20}tesekkur|^onceki (donem|ekstre)|^donem borcu|\(\d\d?\/\d\d?\)/;

/** What a table is of, where its title, its columns or its wording tell. */
export function sourceOf(
  { names, rows }: Table,
  roles: readonly (Role | null)[],
  texts: readonly string[]
): ImportSource | undefined {
  const { source, account } = rows[0]?.heading ?? {};
  if (source) return source;
  if (roles.includes('balance')) return 'account';
  if (roles.includes('category') && !account) return 'app';
  const isCard =
    names.some(name => CARD_COLUMN.test(plainName(name))) ||
    texts.some(text => CARD_ROW.test(text));
  return isCard ? 'card' : undefined;
}
