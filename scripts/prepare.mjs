// Readies the package that gives the `evcek` command. npm runs it before packing.
import { copyFileSync, existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';

// npm leaves package-lock.json out of a package, so it travels under another name.
copyFileSync('package-lock.json', 'packed-lock.json');

// Installing workspaces globally from git, npm links the package to its temporary clone, unpacks
// through that link and then deletes the clone. A real folder in the link's place keeps the files.
const { npm_config_global: global, npm_config_global_prefix: prefix = '' } = process.env;
const installed = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules/evcek');
const inTemporaryClone = basename(process.cwd()).startsWith('git-clone');
if (
  global &&
  inTemporaryClone &&
  existsSync(installed) &&
  realpathSync(installed) === process.cwd()
) {
  unlinkSync(installed);
  mkdirSync(installed);
}
