import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

interface TypedHolding {
  type: 'Döviz' | 'Altın' | 'Hisse senedi' | 'Fon' | 'Kripto para';
  /** A kind of gold, a fund's name, or what to search the picker for. */
  symbol: string;
  quantity: string;
  price?: string;
}

interface TypedProperty {
  name: string;
  value: string;
  kind?: string;
  date?: string;
  share?: string;
  area?: string;
  purchase?: { price: string; date: string };
}

/** Holdings and property, entered through their forms, and the net worth chart. */
export class PortfolioPage {
  constructor(private readonly app: AppPage) {}

  total = () => this.app.figure('net-worth');
  chart = () => this.app.card('Toplam varlık grafiği');

  async fillHolding({ type, symbol, quantity, price }: TypedHolding) {
    const { app } = this;
    await app.tab('Portföy');
    await app.tap('Varlık ekle');
    await app.choose(type);
    if (type === 'Altın') await app.choose(symbol);
    else if (type === 'Fon') await app.fill('Fon adı veya kodu', symbol);
    else {
      await app.tap(/^(Para birimi|Sembol):/);
      await app.fill('Ara', symbol);
      await app.sheet().getByRole('radio').first().click();
    }
    await app.fill('Miktar', quantity);
    if (price) await app.fill('Birim fiyat', price);
  }

  async addHoldings(...holdings: TypedHolding[]) {
    for (const holding of holdings) {
      await this.fillHolding(holding);
      await this.app.save();
    }
  }

  async fillProperty({ name, value, kind, date, share, area, purchase }: TypedProperty) {
    const { app } = this;
    await app.tab('Portföy');
    await app.tap('Gayrimenkul ekle');
    await app.fill('Tahmini değer', value);
    await app.fill('Ad', name);
    if (kind) await app.choose(kind);
    if (date) await app.typeDate('Değerleme tarihi', date);
    if (area) await app.fill('Yüz ölçümü', area);
    if (purchase) {
      await app.fill('Alış fiyatı', purchase.price);
      await app.typeDate('Alış tarihi', purchase.date);
    }
    if (share) await app.fill('Hisse', share);
  }

  async addProperty(property: TypedProperty) {
    await this.fillProperty(property);
    await this.app.save();
  }

  /** From a property's screen. */
  async fillValuation(value: string, date?: string) {
    await this.app.tap('Değeri güncelle');
    await this.app.fill(/tahmini değer/i, value);
    if (date) await this.app.typeDate('Değerleme tarihi', date);
  }

  async openChart() {
    await this.total().click();
    await expect(this.chart()).toBeVisible();
  }

  /** `place` runs from 0 at the chart's first day to 1 at its last. */
  async touchChart(place: number) {
    const plot = this.chart().getByRole('slider');
    const { width } = (await plot.boundingBox())!;
    await plot.click({ position: { x: 5 + place * (width - 10), y: 60 } });
  }

  /** From a tab. Checks Home, Portfolio, the detail and the chart's last point. */
  async expectEverywhere(total: string, warning?: string) {
    const { app } = this;
    for (const open of [
      () => app.tab('Ana sayfa'),
      () => app.tab('Portföy'),
      () => this.openChart(),
    ]) {
      await open();
      await expect(this.total()).toHaveText(total);
      await expect(app.text(/toplama dahil edilmedi/).last()).toBeVisible({
        visible: Boolean(warning),
      });
      if (warning) await expect(app.text(warning).last()).toBeVisible();
    }
    await expect(this.chart()).toContainText(total);
    await app.back();
  }
}
