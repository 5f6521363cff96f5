import type { Locale } from '@evcek/core';
import type { Mail } from '../gateway/mailer';

export const SIGN_IN_MAIL: Record<Locale, (code: string, minutes: number) => Omit<Mail, 'to'>> = {
  tr: (code, minutes) => ({
    subject: 'Evcek doğrulama kodunuz',
    text: [
      `Doğrulama kodunuz: ${code}`,
      `Kod ${minutes} dakika geçerlidir. Kimseyle paylaşmayın.`,
      'Kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.',
    ].join('\n\n'),
  }),
  en: (code, minutes) => ({
    subject: 'Your Evcek sign-in code',
    text: [
      `Your code: ${code}`,
      `It works for ${minutes} minutes. Do not share it with anyone.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  }),
};
