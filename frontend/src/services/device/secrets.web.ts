// A browser has no keychain, so the origin's own storage is the safest place there is.
export { storage as secrets } from './storage';
