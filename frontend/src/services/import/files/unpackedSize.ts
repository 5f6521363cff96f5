import type { Steps } from '@evcek/core/src/rules/import';
import { Unzip, UnzipInflate } from 'fflate';
import { MAX_UNPACKED_MEGABYTES, Refusal } from '../refusal';

const CHUNK_BYTES = 4096;

/** Counts what an xlsx really unpacks to, since the sizes that it states may be wrong. */
export function* checkUnpackedSize(zip: Uint8Array): Steps<void> {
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
    try {
      unzip.push(zip.subarray(start, end), end >= zip.length);
    } catch {
      throw new Refusal('damaged');
    }
    if (unpacked > MAX_UNPACKED_MEGABYTES * 1e6) throw new Refusal('tooLargeUnpacked');
    yield;
  }
}
