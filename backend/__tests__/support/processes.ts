import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Runs Node with tsx from the repository's root, with only these settings. */
export function runNode(args: string[], settings: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: join(__dirname, '../../..'),
    env: { PATH: process.env.PATH, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const ended = once(child, 'close').then(([status]) => ({ status, output }));

  return {
    ended,

    printed: (pattern: RegExp) =>
      new Promise<string>((resolve, reject) => {
        const look = () => {
          const found = pattern.exec(output);
          if (found) resolve(found[0]);
          else child.stdout.once('data', look);
        };
        look();
        void ended.then(() => reject(new Error(output)));
      }),

    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return ended;
    },
  };
}
