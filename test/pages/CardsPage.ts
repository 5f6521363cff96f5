import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';
import type { LedgerPage, TypedTransaction } from './LedgerPage';

const HOME_FIGURES = ['remaining', 'month-estimate', 'at-hand', 'daily-allowance'];

/** 1.250 and -1.250,50 as the app writes them. */
const shown = (figure: string) =>
  figure.replace(/^-?/, '$&₺') + (figure.includes(',') ? '' : ',00');

/** Cards, Eldeki para and the days until payday. */
export class CardsPage {
  constructor(
    private readonly app: AppPage,
    private readonly ledger: LedgerPage
  ) {}

  /** Kalan, the estimate, Eldeki para, Günlük and Harcanabilir. */
  async expectHome(...figures: [string, string, string, string, string]) {
    for (const [index, id] of HOME_FIGURES.entries())
      await expect(this.app.figure(id)).toHaveText(shown(figures[index]));
    await expect(this.app.row('Harcanabilir')).toContainText(shown(figures[4]));
  }

  /** A line of a written-out sum. */
  expectLine = (label: string, amount: string) =>
    expect(this.app.text(label + amount).first()).toBeVisible();

  async buy(transaction: TypedTransaction, paidWith: string) {
    await this.ledger.fill(transaction);
    await this.app.choose(paidWith);
    await this.app.save();
  }

  tick = (title: string) =>
    this.app
      .button(new RegExp(`olarak işaretle: ${title}$`))
      .first()
      .click();

  /** From Diğer, by way of the list of cards. */
  async openLastStatement() {
    await this.app.more('Kartlar');
    await this.app.row('Ekstre borcu').click();
  }

  async backHome(screens: number) {
    for (let left = screens; left > 0; left -= 1) await this.app.back();
    await this.app.tab('Ana sayfa');
  }
}
