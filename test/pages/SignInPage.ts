import type { MailingServer } from '@evcek/dev/phone/nodePhone';
import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

export class SignInPage {
  constructor(
    private readonly app: AppPage,
    private readonly outbox: MailingServer['outbox']
  ) {}

  async askForCode(email: string) {
    await this.app.tap('E-posta ile devam et');
    await this.app.fill('E-posta', email);
    await this.app.tap('Kod gönder');
    await expect(this.app.field('Doğrulama kodu')).toBeVisible();
  }

  async enterCode(code = '') {
    await this.app.fill('Doğrulama kodu', code);
    await this.app.tap('Giriş yap');
  }

  /** Signs in as far as Home, setting a PIN if one is given. */
  async signIn(email: string, pin?: string) {
    await this.enter(email, pin);
    await expect(this.app.figure('remaining')).toContainText('₺');
  }

  /** The same, without waiting for the account to download. */
  async enter(email: string, pin?: string) {
    await this.askForCode(email);
    await this.enterCode(this.outbox.lastCode(email));
    if (pin) await this.enterPin(pin + pin);
    else await this.app.tap('Şimdi değil');
  }

  async enterPin(digits: string) {
    for (const digit of digits) await this.app.tap(digit);
  }

  async signOut() {
    await this.app.more('Çıkış yap');
    await this.app.answer('Çıkış yap');
  }
}
