// npm leaves package-lock.json out of a package, so the `evcek` command gets it under another name.
import { copyFileSync } from 'node:fs';

copyFileSync(
  new URL('../package-lock.json', import.meta.url),
  new URL('../packed-lock.json', import.meta.url)
);
