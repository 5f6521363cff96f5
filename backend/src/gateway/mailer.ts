import { createTransport } from 'nodemailer';
import { z } from 'zod';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** The mail server will never take mail for this address, so trying again is no use. */
export class AddressRefused extends Error {}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Shorter than the app's own wait, so that the user hears of a stalled mail server. */
const TIMEOUT_MS = 10_000;

/** An answer about relaying, the sender or policy (5.7.x) is a fault of the settings instead. */
const refusedAddressSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 551, 553, 556]),
  response: z.string().refine(text => !/\b(5\.7\.\d|relay|sender)/i.test(text)),
});

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from }).catch((error: unknown) => {
        throw refusedAddressSchema.safeParse(error).success ? new AddressRefused() : error;
      });
    },
  };
}
