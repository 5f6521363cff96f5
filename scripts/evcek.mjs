#!/usr/bin/env node
// The installed `evcek` command, which does what `npm start` does.
import { spawn, spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const source = fileURLToPath(new URL('..', import.meta.url));
const home = resolve(process.env.EVCEK_HOME ?? join(homedir(), '.evcek'));
const { version } = JSON.parse(readFileSync(join(source, 'package.json'), 'utf8'));
const app = join(home, `app-${version}`);
const isSource = path => !['node_modules', '.git', '.data'].includes(basename(path));

// npm does not install a package's workspaces, and the tools refuse source under node_modules.
// So the app runs from a copy, which keeps its dependencies from one run to the next.
mkdirSync(app, { recursive: true });
for (const name of readdirSync(source).filter(isSource)) {
  const target = name === 'packed-lock.json' ? 'package-lock.json' : name;
  cpSync(join(source, name), join(app, target), { recursive: true, filter: isSource });
}

const options = {
  cwd: app,
  env: {
    ...process.env,
    EVCEK_DATA_DIR: resolve(process.env.EVCEK_DATA_DIR ?? join(home, 'data')),
  },
  stdio: 'inherit',
};
const setup = spawnSync(process.execPath, ['scripts/setup.mjs'], options);
if (setup.status !== 0) process.exit(setup.status ?? 1);

const child = spawn(
  process.execPath,
  ['--import', 'tsx', 'dev/start.ts', ...process.argv.slice(2)],
  options
);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', code => process.exit(code ?? 1));
