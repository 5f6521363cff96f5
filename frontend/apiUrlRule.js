const LOOPBACK = /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$)/;

/** Why a release cannot be built with this API address, if it cannot. */
exports.apiUrlProblem = (url = '') =>
  /^https:\/\/\S+$/.test(url) || LOOPBACK.test(url)
    ? undefined
    : `A release build needs the https:// address of its API, or sessions and records would travel unencrypted. For example:
  EXPO_PUBLIC_API_URL=https://api.example.com npm run bundle`;
