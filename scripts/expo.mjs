import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

// Runs Expo's command line on the app, with nothing sent to or asked of Expo's own servers.
const frontend = fileURLToPath(new URL('../frontend/', import.meta.url));
const cli = createRequire(frontend).resolve('expo/bin/cli');
const env = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
  ...process.env,
};

const expo = spawn(process.execPath, [cli, ...process.argv.slice(2)], {
  cwd: frontend,
  env,
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', code => process.exit(code ?? 1));
