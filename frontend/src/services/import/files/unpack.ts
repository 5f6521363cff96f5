import { Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { MAX_UNPACKED_MEGABYTES } from '../refusal';

const MAX_BYTES = MAX_UNPACKED_MEGABYTES * 1e6;
const CHUNK_BYTES = 4096;

/** Counts what an xlsx really unpacks to, since the sizes that it states may be wrong. */
export function unpacksTooLarge(zip: Uint8Array) {
  let unpacked = 0;
  const unzip = new Unzip(part => {
    part.ondata = (error, data) => {
      if (error) throw error;
      unpacked += data.length;
    };
    part.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < zip.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    unzip.push(zip.subarray(start, end), end >= zip.length);
    if (unpacked > MAX_BYTES) return true;
  }
  return false;
}

/** The same parts with no compression, since SheetJS's own unpacking can loop on a damaged file. */
export function uncompressed(zip: Uint8Array) {
  let stated = 0;
  const parts = unzipSync(zip, {
    filter({ originalSize }) {
      stated += originalSize;
      if (stated > MAX_BYTES) throw new Error('The zip states more than it holds.');
      return true;
    },
  });
  return zipSync(parts, { level: 0 });
}
