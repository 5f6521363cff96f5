import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

interface TypedEntry {
  amount: string;
  category: string;
  type?: 'Gelir' | 'Gider' | 'İade';
  scope?: 'Kişisel' | 'Ortak';
}

export interface TypedTransaction extends TypedEntry {
  date?: string;
  status?: 'Alındı' | 'Bekleniyor' | 'Ödendi' | 'Ödenecek';
  note?: string;
  instalments?: number;
}

/** Transactions, templates and reminders, entered through their forms. */
export class LedgerPage {
  constructor(private readonly app: AppPage) {}

  async chooseCategory(name: string) {
    const { app } = this;
    await expect(app.card('Kategori').getByRole('radio').first()).toBeVisible();
    if (!(await app.option(name).isVisible())) await app.tap('Tümü');
    await app.choose(name);
  }

  private async fillEntry({ type, amount, category, scope }: TypedEntry) {
    if (type) await this.app.choose(type);
    await this.app.fill('Tutar', amount);
    await this.chooseCategory(category);
    if (scope) await this.app.choose(scope);
  }

  async fill({ date, status, note, instalments, ...entry }: TypedTransaction) {
    const { app } = this;
    await app.tap('İşlem ekle');
    await this.fillEntry(entry);
    if (date) await app.typeDate('Tarih', date);
    if (status) await app.choose(status);
    if (note) await app.fill('Açıklama', note);
    if (instalments) {
      await app.row('Taksit').click();
      await app.choose(`${instalments} taksit`);
    }
  }

  async add(...transactions: TypedTransaction[]) {
    for (const transaction of transactions) {
      await this.fill(transaction);
      await this.app.save();
    }
  }

  /** From the Templates screen. */
  async addTemplate({ title, day, ...entry }: TypedEntry & { title: string; day: number }) {
    await this.app.tap('Şablon ekle');
    await this.fillEntry(entry);
    await this.app.fill('Ad', title);
    await this.app.fill('Ayın günü', String(day));
    await this.app.save();
  }

  /** From the Reminders screen. It repeats monthly. */
  async addReminder({
    title,
    amount,
    category,
    date,
  }: Partial<TypedTransaction> & { title: string }) {
    await this.app.tap('Hatırlatıcı ekle');
    await this.app.fill('Ad', title);
    if (amount) await this.app.fill('Tutar', amount);
    if (date) await this.app.typeDate('Son ödeme tarihi', date);
    if (category) await this.chooseCategory(category);
    await this.app.save();
  }

  /** Steps the month picker forward, or back for a negative number. */
  async stepMonths(months: number) {
    for (let step = 0; step < Math.abs(months); step += 1)
      await this.app.tap(months > 0 ? 'Sonraki ay' : 'Önceki ay');
  }

  async swipeAway(title: string) {
    const { mouse } = this.app.page;
    await this.app.row(title).hover();
    const box = (await this.app.row(title).boundingBox())!;
    const y = box.y + box.height / 2;
    await mouse.move(box.x + box.width - 20, y);
    await mouse.down();
    await mouse.move(box.x + 40, y, { steps: 12 });
    await mouse.up();
  }
}
