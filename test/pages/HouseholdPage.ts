import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

export class HouseholdPage {
  constructor(readonly app: AppPage) {}

  open = () => this.app.more('Hane');
  code = () => this.app.text(/^[A-Z2-9]{8}$/);

  async backHome() {
    await this.app.back();
    await this.app.tab('Ana sayfa');
  }

  /** Buys premium on the way, and returns the invite code. */
  async create() {
    await this.open();
    await this.app.tap('Hane oluştur');
    await this.app.tap("Premium'a geç");
    await this.app.tap('Hane oluştur');
    return this.code().innerText();
  }

  async enterCode(code: string) {
    await this.app.fill('Davet kodu', code);
    await this.app.tap('Katıl');
  }

  async join(code: string) {
    await this.open();
    await this.enterCode(code);
    await expect(this.app.button('Ayrıl')).toBeVisible();
  }

  /** Taps a button, and the one with the same name in the question that follows. */
  async confirm(name: 'Çıkar' | 'Ayrıl' | 'Haneyi kapat') {
    await this.app.tap(name);
    await this.app.answer(name);
    await expect(this.app.sheet()).toBeHidden();
    await expect(this.app.button(name)).toBeHidden();
  }
}
