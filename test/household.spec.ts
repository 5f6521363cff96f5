import { sampleRows } from '@evcek/dev/bench/sampleRows';
import { BILL } from '@evcek/frontend/__tests__/ledger/support';
import type { AppPage } from './pages/AppPage';
import { HouseholdPage } from './pages/HouseholdPage';
import { LedgerPage } from './pages/LedgerPage';
import { test as base, expect, newEmail } from './support/fixtures';

const MARKET = { amount: '320', category: 'Market', scope: 'Ortak' } as const;
const PRIVATE = { amount: '75', category: 'Sağlık', scope: 'Kişisel' } as const;

const setOffline = (app: AppPage, offline: boolean) => app.page.context().setOffline(offline);

/** `app` owns a household, and `member` is a second browser that has joined it. Both are on Home. */
const test = base.extend<{ household: HouseholdPage; member: AppPage }>({
  household: ({ app }, use) => use(new HouseholdPage(app)),
  member: async ({ household, otherDevice }, use) => {
    const code = await household.create();
    await household.backHome();
    const theirs = new HouseholdPage(await otherDevice(`uye-${newEmail()}`));
    await theirs.join(code);
    await theirs.backHome();
    await use(theirs.app);
  },
});

test("acceptance 10: a member's shared expense appears on the owner's device", async ({
  app,
  member,
}) => {
  await new LedgerPage(member).add(PRIVATE, MARKET);
  await expect(member.figure('remaining')).toHaveText('-₺395,00');
  await expect(app.figure('remaining')).toHaveText('-₺320,00');

  await app.tab('İşlemler');
  await expect(app.row('Market')).toContainText('Ortak · uye-');
  await expect(app.row('Sağlık')).toBeHidden();
});

test('an invite is shared and renewed, and its code is read typed or pasted whole', async ({
  app,
  household,
  otherDevice,
}) => {
  const oldCode = await household.create();
  await app.tap('Yeni kod oluştur');
  await expect(household.code()).not.toHaveText(oldCode);
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.tap('Paylaş');
  await expect(app.toast()).toContainText('Davet panoya kopyalandı.');
  const message = await app.page.evaluate(() => navigator.clipboard.readText());

  const guest = new HouseholdPage(await otherDevice(newEmail()));
  await guest.open();
  await guest.enterCode('ABC');
  await expect(guest.app.text(/^Davet kodu 8 karakterden oluşur/)).toBeVisible();
  await guest.enterCode(oldCode.toLowerCase().replace(/.{4}/, '$& '));
  await expect(guest.app.alert()).toHaveText('Davet kodu bulunamadı. Kodu kontrol edin.');
  await guest.enterCode(message);
  await expect(app.button('Çıkar')).toBeVisible();
});

test('what is written offline waits, survives a restart and is sent on reconnecting', async ({
  app,
  member,
  server,
}) => {
  server.faults.set({ answer: 'html', path: '/sync' });
  await new LedgerPage(member).add(MARKET, MARKET);
  await member.page.reload();
  await expect(member.text('Çevrimdışı')).toBeVisible();
  await expect(member.text('2 kayıt bekliyor')).toBeVisible();

  await setOffline(member, true);
  server.faults.clear();
  await setOffline(member, false);
  await expect(member.text('Çevrimdışı')).toBeHidden();
  await app.page.reload();
  await expect(app.figure('remaining')).toHaveText('-₺640,00');
});

test('a removed member keeps or discards what was not sent', async ({ household, member }) => {
  await setOffline(member, true);
  await new LedgerPage(member).add(MARKET, { ...MARKET, note: 'Fırın' });
  await household.open();
  await household.confirm('Çıkar');
  await setOffline(member, false);

  await member.row('2 kayıt gönderilemedi').click();
  await member.button('Kişisel olarak sakla', member.card('Market')).click();
  await expect(member.card('Market')).toBeHidden();
  await member.button('Sil', member.card('Fırın')).click();
  await member.answer('Sil');
  await expect(member.text('Çakışan değişiklik veya gönderilemeyen kayıt yok.')).toBeVisible();
  await member.back();
  await expect(member.figure('remaining')).toHaveText('-₺320,00');
});

test('fault, household: removed while typing, a member saves as personal and is told', async ({
  household,
  member,
}) => {
  await new LedgerPage(member).fill(MARKET);
  await household.open();
  await household.confirm('Çıkar');
  await expect(member.text(/kişisel olarak kaydedilecek/)).toBeVisible();
  await member.save();
  await expect(member.figure('remaining')).toHaveText('-₺320,00');
  await expect(member.text('Artık hanenin üyesi değilsiniz')).toBeVisible();
  await expect(member.text('Premium sona erdi')).toBeVisible();
  await member.tap('Anladım');
  await expect(member.text('Premium sona erdi')).toBeHidden();
});

test("fault, session: a second account does not inherit the first one's scope", async ({
  app,
  entrance,
  household,
  ledger,
}) => {
  const code = await household.create();
  await household.backHome();
  await ledger.add(MARKET);
  await entrance.signOut();
  await entrance.signIn(newEmail());
  await household.join(code);
  await household.backHome();
  await app.tap('İşlem ekle');
  await expect(app.option('Kişisel')).toBeChecked();
});

test('a leaver keeps their own rows, and a closed household leaves its rows to the owner', async ({
  app,
  household,
  member,
}) => {
  const theirs = new HouseholdPage(member);
  await new LedgerPage(member).add(PRIVATE, MARKET);
  await theirs.open();
  await theirs.confirm('Ayrıl');
  await theirs.backHome();
  await expect(member.figure('remaining')).toHaveText('-₺75,00');

  await app.tab('İşlemler');
  await expect(app.row('Market')).toContainText('Eski üye');
  await household.open();
  await household.confirm('Haneyi kapat');
  await household.backHome();
  await expect(app.option('Ortak')).toBeHidden();
  await expect(app.figure('remaining')).toHaveText('-₺320,00');
});

test('books kept alone are shared from a chosen month, after a preview', async ({
  app,
  ledger,
  household,
  member,
  seed,
}) => {
  await seed(async ({ reminders }) => {
    await reminders.save(BILL);
    await reminders.save({ ...BILL, id: 'therapy', title: 'Terapi' });
  });
  await ledger.add(
    { amount: '11', category: 'Yemek', date: '30.11.2026' },
    { amount: '12', category: 'Ulaşım', date: '01.12.2026' },
    { amount: '100', category: 'Market', date: '15.01.2027' }
  );
  await household.open();
  await app.row('Kayıtları ortak yap').click();
  await ledger.stepMonths(-1);
  await app.toggle('Terapi').click();
  await expect(app.heading('Ortak olacak 2 işlem')).toBeVisible();
  await expect(app.text('Ulaşım')).toBeVisible();
  await app.tap('Ortak yap');
  await expect(member.text('Su')).toBeVisible();
  await expect(member.text('Terapi')).toBeHidden();

  for (const remaining of ['-₺100,00', '-₺12,00', '₺0,00']) {
    await expect(member.figure('remaining')).toHaveText(remaining);
    await member.tap('Önceki ay');
  }
});

test('a phone shows progress while a long ledger comes back', async ({ app, seed }) => {
  await seed(async ({ database, newId, sync }) => {
    const rows = sampleRows(5000, '2027-01-15').map(row => ({ ...row, id: newId() }));
    await app.page.route('**/sync/pull*', route => route.abort());
    // A pull that was already waiting would get the first rows.
    await app.page.reload();
    await database.write(writer => writer.putMany('transaction', rows));
    await sync.now();
  });

  const progress = app.page.getByRole('progressbar', { name: 'Kayıtlarınız eşitleniyor' });
  const firstPageShown = expect(progress).toHaveAttribute('aria-valuenow', '40');
  let pages = 0;
  await app.page.route('**/sync/pull*', async route => {
    if (++pages > 1) await firstPageShown;
    await route.continue();
  });
  await firstPageShown;
  await expect(progress).toBeHidden();
  await expect(app.figure('remaining')).not.toHaveText('₺0,00');
});

test('each lasting refusal of a push has its own words, and the write waits', async ({
  app,
  ledger,
  page,
}) => {
  let code = 'updateRequired';
  await page.route('**/sync/push', route => route.fulfill({ status: 426, json: { code } }));
  await ledger.add({ amount: '10', category: 'Market' });
  await expect(app.text('Güncelleme gerekli')).toBeVisible();
  for (const [next, title] of [
    ['serverOutdated', 'Sunucu henüz güncellenmedi'],
    ['accountFull', 'Hesabınızda yer kalmadı'],
  ]) {
    code = next;
    await app.tap('Şimdi eşitle');
    await expect(app.text(title)).toBeVisible();
  }
  await expect(app.text('1 kayıt bekliyor')).toBeVisible();
});
