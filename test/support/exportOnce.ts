import { exportLocalWeb } from '@evcek/dev/browser/webBuild';

/** `REUSE_EXPORT=1` skips the export when only tests have changed. */
export default function exportOnce() {
  if (!process.env.REUSE_EXPORT) exportLocalWeb();
}
