// `npm run bundle`: release exports for iOS, Android and the web, into frontend/dist.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { apiUrlProblem } from '../frontend/apiUrlRule.js';

const problem = apiUrlProblem(process.env.EXPO_PUBLIC_API_URL);
if (problem) {
  console.error(problem);
  process.exit(1);
}

const OPERATOR = ['EXPO_PUBLIC_OPERATOR_NAME', 'EXPO_PUBLIC_OPERATOR_CONTACT'];
if (OPERATOR.some(name => !process.env[name])) {
  console.warn(
    `The privacy notice and the terms name no operator. Set ${OPERATOR.join(' and ')} before publishing.`
  );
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
