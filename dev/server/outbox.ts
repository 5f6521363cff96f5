import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Mail } from '@evcek/backend/src/gateway/mailer';
import { SIGN_IN_CODE_LENGTH } from '@evcek/core';

const CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** A mailer that sends nothing. It prints each mail and saves it under `<dataDir>/outbox/`. */
export function createOutbox({ dataDir, quiet }: { dataDir?: string; quiet?: boolean }) {
  const mails: Mail[] = [];

  return {
    mails,

    async send(mail: Mail) {
      const number = mails.push(mail);
      const text = `To: ${mail.to}\nSubject: ${mail.subject}\n\n${mail.text}\n`;
      if (!quiet) console.log(`\n${text}`);
      if (!dataDir) return;
      const folder = join(dataDir, 'outbox');
      const time = new Date().toISOString().replaceAll(':', '-');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${time}-${number}.txt`), text);
    },

    /** The newest sign-in code mailed to an address. */
    lastCode(email: string): string {
      const code = mails.findLast(mail => mail.to === email)?.text.match(CODE)?.[0];
      if (!code) throw new Error(`No code was mailed to ${email}.`);
      return code;
    },
  };
}
