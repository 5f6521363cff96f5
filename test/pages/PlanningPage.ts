import type { AppPage } from './AppPage';
import { LedgerPage } from './LedgerPage';

interface TypedGoal {
  title: string;
  target: string;
  opening?: string;
  deadline?: string;
}

/** Budgets and goals, entered through their forms. */
export class PlanningPage {
  constructor(private readonly app: AppPage) {}

  /** The coloured part of a card's bar. */
  bar = (title: string) => this.app.card(title).getByRole('progressbar').locator('div');

  /** From the Budgets screen. */
  async fillBudget(category: string, limit: string) {
    await this.app.tap('Bütçe ekle');
    await this.app.fill('Aylık limit', limit);
    await new LedgerPage(this.app).chooseCategory(category);
  }

  async addBudget(category: string, limit: string) {
    await this.fillBudget(category, limit);
    await this.app.save();
  }

  /** From the Goals screen. */
  async addGoal({ title, target, opening, deadline }: TypedGoal) {
    const { app } = this;
    await app.tap('Hedef ekle');
    await app.fill('Hedef tutar', target);
    await app.fill('Ad', title);
    if (opening) await app.fill('Başlangıç tutarı (varsa)', opening);
    if (deadline) await app.typeDate('Son tarih', deadline);
    await app.save();
  }

  async contribute(amount: string) {
    await this.app.tap('Para ekle');
    await this.app.fill('Tutar', amount);
    await this.app.save();
  }
}
