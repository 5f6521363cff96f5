import globals from 'globals';

/** The browser's globals that Hermes, React Native or Expo also provide. */
const ON_A_PHONE = [
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'queueMicrotask'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'performance', 'console'],
  ...['fetch', 'AbortController', 'AbortSignal', 'URL', 'URLSearchParams'],
  ...['TextEncoder', 'TextDecoder', 'ReadableStream', 'structuredClone', 'atob', 'btoa'],
];

/** TypeScript knows the DOM throughout the app, so ESLint keeps it to the files for the web. */
export const phoneGlobals = {
  files: ['{core,frontend,adapters}/src/**/*.{ts,tsx}'],
  ignores: ['**/*.web.*', '**/*Worker.ts'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...[...Object.keys(globals.browser), 'Atomics', 'SharedArrayBuffer', 'FinalizationRegistry']
        .filter(name => !ON_A_PHONE.includes(name))
        .map(name => ({ name, message: 'A phone lacks this. Use it only in a .web file.' })),
    ],
  },
};
