const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { apiUrlProblem } = require('./apiUrlRule');

const root = path.join(__dirname, '..');
const { EVCEK_PORTS, EXPO_PUBLIC_API_URL } = process.env;
const local = EVCEK_PORTS === 'local';
const ports = path.join(root, local ? 'dev/ports' : 'adapters/src');
const unshipped = ['dev', 'test'].map(folder => path.join(root, folder) + path.sep);

const release = process.env.NODE_ENV === 'production' && !local;
const problem = release && apiUrlProblem(EXPO_PUBLIC_API_URL);
if (problem) throw new Error(problem);

const config = getDefaultConfig(__dirname);

// SQLite in a browser is a WebAssembly file.
config.resolver.assetExts.push('wasm');

// A release has its API address written into the transformed code, which Metro would otherwise reuse.
config.cacheVersion = `api:${EXPO_PUBLIC_API_URL}`;

config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name === '@evcek/ports' ? ports : name, platform);
  if (!local && unshipped.some(folder => found.filePath?.startsWith(folder))) {
    throw new Error(`${context.originModulePath} imports ${name}, which must not ship.`);
  }
  return found;
};

module.exports = config;
