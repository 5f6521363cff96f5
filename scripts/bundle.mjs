// `npm run bundle`: release exports for iOS, Android and the web, into frontend/dist.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

if (!/^https?:\/\/\S+$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  console.error(
    'A release build needs the address of its API. For example:\n  EXPO_PUBLIC_API_URL=https://api.example.com npm run bundle'
  );
  process.exit(1);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const expo = fileURLToPath(new URL('expo.mjs', import.meta.url));
const { status } = spawnSync(
  process.execPath,
  [expo, 'export', ...bytecode, ...process.argv.slice(2)],
  {
    env: { ...process.env, EVCEK_PORTS: 'release' },
    stdio: 'inherit',
  }
);
process.exit(status ?? 1);
