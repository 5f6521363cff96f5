import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real mail server on loopback. It needs a password, and refuses addresses at `refused.test`. */
export async function startSmtp() {
  const mails: { from: string; to: string; subject: string; text: string }[] = [];
  let refusal: Error | null = null;
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@refused.test') ? new Error(`No mailbox for ${address}`) : refusal),
    async onData(stream, _session, done) {
      const { from, to, subject, text } = await simpleParser(stream);
      mails.push({ from: from.value[0].address, to: to.text, subject, text });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://evcek:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    mails,
    /** Answers every recipient so, or with no arguments takes mail again. */
    refuseAll(responseCode?: number, text?: string) {
      refusal = responseCode ? Object.assign(new Error(text), { responseCode }) : null;
    },
    lastCode: (email: string) =>
      mails.findLast(mail => mail.to === email)?.text.match(/\d{8}/)?.[0] ?? '',
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
