import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { dependencies } from '../package.json';

const VERSION = dependencies['@electric-sql/pglite'].replace('^', '');
const CACHED = join(__dirname, `../../node_modules/.cache/evcek/empty-pglite-${VERSION}.tar`);

/** An empty database in memory. Loading a dump of one takes a quarter of the time of making one. */
export async function emptyPglite(): Promise<PGlite> {
  if (existsSync(CACHED)) return PGlite.create({ loadDataDir: new Blob([await readFile(CACHED)]) });

  const pglite = await PGlite.create();
  // Written aside, since another process may be looking for it.
  const draft = `${CACHED}.${process.pid}`;
  await mkdir(dirname(CACHED), { recursive: true });
  await writeFile(draft, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await rename(draft, CACHED);
  return pglite;
}
