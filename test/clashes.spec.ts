import type { AppPage } from './pages/AppPage';
import { HouseholdPage } from './pages/HouseholdPage';
import { expect, newEmail, test } from './support/fixtures';

test('fault, sync: two offline edits both stay, and the loser of a clash can be used', async ({
  app,
  ledger,
  otherDevice,
}) => {
  const household = new HouseholdPage(app);
  const code = await household.create();
  await household.backHome();
  const member = await otherDevice(newEmail());
  await new HouseholdPage(member).join(code);
  await member.back();
  await ledger.add({
    amount: '800',
    category: 'Faturalar',
    scope: 'Ortak',
    status: 'Ödenecek',
    note: 'Su',
  });

  const both = [app, member];
  async function editOffline(edits: ((phone: AppPage) => Promise<void>)[]) {
    for (const phone of both) {
      await phone.tab('İşlemler');
      await phone.row('Su').first().click();
    }
    for (const phone of both) await phone.page.context().setOffline(true);
    for (const [place, phone] of both.entries()) {
      await edits[place](phone);
      await phone.save();
    }
    // The member reconnects second, and so is the one to find a clash.
    const sent = app.page.waitForResponse(
      answer => answer.url().endsWith('/sync/push') && answer.status() === 200
    );
    await app.page.context().setOffline(false);
    await sent;
    await member.page.context().setOffline(false);
  }

  await editOffline([
    async phone => {
      await phone.fill('Tutar', '935');
      await phone.choose('Ödendi');
    },
    phone => phone.fill('Açıklama', 'Su faturası'),
  ]);
  for (const phone of both) {
    await expect(phone.row('Su faturası')).toContainText('₺935,00');
    await phone.tab('Ana sayfa');
    await expect(phone.figure('remaining')).toHaveText('-₺935,00');
    await expect(phone.row('Çakışan değişiklikler')).toBeHidden();
  }

  await editOffline([phone => phone.fill('Tutar', '420'), phone => phone.fill('Tutar', '450')]);
  await app.tab('Ana sayfa');
  await expect(app.figure('remaining')).toHaveText('-₺450,00');
  await member.tab('Ana sayfa');
  await member.tap('Tutarları gizle');
  await member.row('Çakışan değişiklikler').click();
  await expect(member.text('Tutar: •••• ₺')).toHaveCount(2);
  await member.tap('Tutarları göster');
  await expect(member.card('Su faturası')).toContainText(/₺450,00.*₺420,00/);

  await member.tap('Bunu kullan');
  await expect(member.card('Su faturası')).toBeHidden();
  await expect(app.figure('remaining')).toHaveText('-₺420,00');
});
