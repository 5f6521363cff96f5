import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const SAMPLE_BYTES = 32_768;
const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];

/** Turkish Excel saves Unicode or Windows-1254. The `TextDecoder` of a phone reads only UTF-8. */
export function decodeText(bytes: Uint8Array) {
  const found = analyse(bytes.subarray(0, SAMPLE_BYTES)).find(({ name }) => UNICODE.includes(name));
  return legacyHookDecode(bytes, found?.name ?? 'windows-1254');
}
