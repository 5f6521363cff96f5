import { expect, newEmail, test } from './support/fixtures';

test('a bad address, a wrong code and too many tries each get their own message', async ({
  visitor: app,
  entrance,
  email,
}) => {
  await app.tap('E-posta ile devam et');
  await app.fill('E-posta', 'adres');
  await app.tap('Kod gönder');
  await expect(app.alert()).toContainText('E-posta adresi eksik veya hatalı.');
  await app.tap('Vazgeç');
  await entrance.askForCode(email);
  for (let tries = 0; tries < 5; tries += 1) {
    await Promise.all([
      app.page.waitForResponse('**/auth/verify'),
      entrance.enterCode('0000 0000'),
    ]);
    await expect(app.alert()).toContainText('Kod hatalı.');
  }
  await app.tap('Giriş yap');
  await expect(app.alert()).toContainText('Çok fazla hatalı deneme');
});

test('a code that has been used is reported as expired', async ({
  visitor: app,
  entrance,
  email,
  server,
  request,
}) => {
  await entrance.askForCode(email);
  const code = server.outbox.lastCode(email);
  await request.post(`${server.url}/auth/verify`, { data: { email, code } });
  await entrance.enterCode(code);
  await expect(app.alert()).toHaveText('Kodun süresi dolmuş. Yeni kod isteyin.');
});

test('unsent rows outlive five wrong PINs, and a second account sees none of them', async ({
  visitor: app,
  entrance,
  ledger,
  email,
  page,
}) => {
  await page.route('**/sync/*', route => route.abort());
  await entrance.signIn(email, '135790');
  await ledger.add({ amount: '250', category: 'Market' });
  await page.reload();
  for (const left of [4, 3, 2, 1]) {
    await entrance.enterPin('000000');
    await expect(app.alert()).toHaveText(`PIN hatalı. ${left} deneme hakkınız kaldı.`);
  }
  await entrance.enterPin('000000');

  await entrance.signIn(newEmail());
  await expect(app.figure('remaining')).toHaveText('₺0,00');
  await entrance.signOut();
  await entrance.signIn(email);
  await expect(app.figure('remaining')).toHaveText('-₺250,00');
});

test('fault, lock: Back does not leave the lock, no amount shows, and the form is kept', async ({
  visitor: app,
  entrance,
  ledger,
  email,
  page,
}) => {
  await entrance.signIn(email, '135790');
  await ledger.fill({ amount: '4.321', category: 'Market', note: 'Yarım kaldı' });
  await app.tap('Tarih seç');
  await app.leaveUntil('2027-01-15T10:30:00+03:00');
  await expect(app.text("PIN'inizi girin")).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(app.text("PIN'inizi girin")).toBeVisible();
  await expect(app.sheet()).toBeHidden();
  await expect(app.text(/₺/)).toHaveCount(0);

  await entrance.enterPin('135790');
  await expect(app.field('Açıklama')).toHaveValue('Yarım kaldı');
  await app.save();
  await expect(app.figure('remaining')).toHaveText('-₺4.321,00');
});

test('the lock is set from Settings, and a forgotten PIN leads to sign-in', async ({
  app,
  entrance,
  page,
}) => {
  await app.more('Ayarlar');
  await app.toggle('Uygulama kilidi').click();
  await entrance.enterPin('111111222222');
  await expect(app.alert()).toContainText('İki PIN aynı değil.');
  await entrance.enterPin('111111111111');
  await expect(app.toggle('Uygulama kilidi')).toBeChecked();
  await page.reload();
  await app.tap("PIN'imi unuttum");
  await expect(app.button('E-posta ile devam et')).toBeVisible();
});

test('English, the display name and privacy by default apply at once and are remembered', async ({
  app,
  ledger,
}) => {
  await ledger.add({ amount: '1.234,56', category: 'Market' });
  await app.more('Ayarlar');
  await app.row('Görünen ad').click();
  await app.fill('Ad', 'Anne');
  await app.save();
  await app.toggle('Tutarları gizle').click();
  await app.choose('English');
  await app.tap('Back');
  await app.tab('Transactions');
  await expect(app.row('Groceries')).toContainText('•••• ₺');
  await app.open();
  await expect(app.heading('Hello, Anne')).toBeVisible();
  await app.tap('Show amounts');
  await expect(app.figure('remaining')).toHaveText('-₺1.234,56');
});

test('signing out other devices ends their sessions', async ({ app, email, otherDevice }) => {
  const other = await otherDevice(email);
  await app.more('Ayarlar');
  await app.tap('Diğer cihazlardaki oturumları kapat');
  await app.answer('Oturumları kapat');
  await expect(app.toast()).toBeVisible();
  await other.page.reload();
  await expect(other.text('Oturumunuz sona erdi. Yeniden giriş yapın.')).toBeVisible();
});

test('deleting the account asks first, and leaves nothing behind', async ({
  app,
  entrance,
  ledger,
  email,
}) => {
  await ledger.add({ amount: '250', category: 'Market' });
  await app.more('Ayarlar');
  await app.tap('Hesabı sil');
  await app.answer('Hesabı sil');
  await expect(app.text('Hesabınız ve verileriniz silindi.')).toBeVisible();
  await entrance.signIn(email);
  await expect(app.figure('remaining')).toHaveText('₺0,00');
});
