/** The direction of imports, as ESLint rules. A later entry replaces an earlier one for its files. */

const folders = (names, message) => ({ regex: `^\\..*/(${names})(/|$)`, message });
const modules = (regex, message) => ({ regex, message });
const typesOnly = pattern => ({ ...pattern, allowTypeImports: true });

const NOT_SHIPPED = modules(
  '^(@evcek|\\..*)/(dev|test)(/|$)',
  'Nothing that ships imports dev/ or test/.'
);
const PORT_VERSIONS = modules(
  '^@evcek/(ports|adapters)',
  "Only bootstrap/ chooses the ports' versions."
);
const EXPO = modules('^(expo|@expo/|@react-native-async)', 'Only drivers and device/ import Expo.');
const REACT = modules('^(react($|-)|@react-nav)', 'This layer knows nothing of React.');
const UI_LAYERS = folders(
  'bootstrap|navigation|screens|components|hooks|stores|context/.*',
  'Services know nothing of the interface.'
);

const layer = (files, ...patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NOT_SHIPPED, ...patterns] }],
  },
});

export const importRules = [
  layer(['{frontend,backend,adapters}/src/**/*.{ts,tsx}']),
  layer(
    ['core/src/**/*.ts'],
    modules('^(?!\\.|zod$|luxon$|big\\.js$|@noble/hashes/)', 'core is pure: no I/O and no UI.')
  ),

  layer(
    ['frontend/src/{screens,components,navigation}/**/*.{ts,tsx}'],
    PORT_VERSIONS,
    EXPO,
    typesOnly(folders('services|context|bootstrap', 'A screen reaches services through a hook.'))
  ),
  layer(
    ['frontend/src/{hooks,stores,context}/**/*.{ts,tsx}'],
    PORT_VERSIONS,
    EXPO,
    typesOnly(folders('screens|components|bootstrap', 'Hooks know nothing of what draws them.')),
    typesOnly(folders('database|api', 'A hook reaches these through a service.'))
  ),
  layer(['frontend/src/services/**/*.ts'], PORT_VERSIONS, UI_LAYERS, EXPO, REACT),
  layer(['frontend/src/services/{device/**/*,database/expoDriver*}.ts'], PORT_VERSIONS, UI_LAYERS),

  layer(
    ['backend/src/controller/**/*.ts'],
    folders('repository|gateway', 'A controller reaches these through a service.')
  ),
  layer(
    ['backend/src/service/**/*.ts'],
    folders('controller', 'Services know nothing of HTTP.'),
    modules('^(fastify|kysely)', 'HTTP belongs to controllers and SQL to repositories.')
  ),
  layer(
    ['backend/src/{repository,gateway}/**/*.ts'],
    folders('controller|service', 'Imports run from controller to service to here.')
  ),
];
