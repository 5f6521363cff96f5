import { RENT } from '@evcek/frontend/__tests__/ledger/support';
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
  await page.route('**/sync/push', route => route.abort());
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
  await app.more('Çıkış yap');
  await expect(app.sheet()).toContainText('1 kayıt henüz gönderilemedi');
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

test('fault, lock: a change asks for the PIN, a keyboard types it, and forgetting it asks first', async ({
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

  await app.tap("PIN'i değiştir");
  await expect(app.text("Şu anki PIN'inizi girin")).toBeVisible();
  await page.keyboard.type('222222');
  await expect(app.alert()).toHaveText('PIN hatalı. 4 deneme hakkınız kaldı.');
  await app.back();
  await app.toggle('Uygulama kilidi').click();
  await expect(app.sheet()).toContainText("Şu anki PIN'inizi girin");
  await page.keyboard.type('111111');
  await expect(app.toggle('Uygulama kilidi')).not.toBeChecked();

  await app.toggle('Uygulama kilidi').click();
  await entrance.enterPin('333333333333');
  await expect(app.toggle('Uygulama kilidi')).toBeChecked();
  await page.reload();
  await app.tap("PIN'imi unuttum");
  await page.context().setOffline(true);
  await expect(app.sheet()).toContainText('Şu an çevrimdışısınız.');
  await app.answer('Çıkış yap');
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
  await app.toggle('Açılışta tutarları gizle').click();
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
  await expect(other.text('Oturumunuz sona erdi. Yeniden giriş yapın.')).toBeVisible();
});

test('deleting the account asks first, outlasts a lost answer and leaves nothing', async ({
  app,
  entrance,
  ledger,
  email,
  server,
}) => {
  await ledger.add({ amount: '250', category: 'Market' });
  await app.more('Ayarlar');
  await app.tap('Hesabı sil');
  server.faults.set({ answer: 'lostAnswer', path: '/me' });
  await app.answer('Hesabı sil');
  await expect(app.button('Beklemeyi bırak')).toBeVisible();
  server.faults.clear();
  await expect(app.text('Hesabınız ve verileriniz silindi.')).toBeVisible();
  await entrance.signIn(email);
  await expect(app.figure('remaining')).toHaveText('₺0,00');
});

test('the legal pages and the language need no account', async ({ visitor: app }) => {
  await app.choose('English');
  await app.tap('Terms of use');
  await expect(app.heading('Fair use')).toBeVisible();
  await app.tap('Back');
  await app.choose('Türkçe');
  await app.open('privacy');
  await expect(app.heading('Veri sorumlusu')).toBeVisible();
  await expect(app.text(/\{\{/)).toHaveCount(0);
});

test('an account is deleted on the web page, and its phone erases its copy', async ({
  visitor,
  entrance,
  email,
  server,
  otherDevice,
}) => {
  const phone = await otherDevice(email);
  await visitor.open('delete-account');
  await entrance.askForCode(email);
  await visitor.fill('Doğrulama kodu', server.outbox.lastCode(email));
  await visitor.tap('Devam et');
  await visitor.tap('Hesabı sil');
  await expect(visitor.heading('Hesabınız ve verileriniz silindi.')).toBeVisible();
  await expect(phone.text(/^Hesabınız silindiği için/)).toBeVisible();
});

test('fault, session: a new phone whose sync fails shows no zero', async ({
  visitor: app,
  entrance,
  email,
  server,
}) => {
  server.faults.set({ answer: 'error', path: '/sync' });
  await entrance.enter(email);
  await expect(app.text('Kayıtlarınız henüz indirilmedi')).toBeVisible();
  for (const tab of ['İşlemler', 'Portföy', 'Ana sayfa']) {
    await app.tab(tab);
    await expect(app.text(/^Kayıtlarınız indirilince/)).toBeVisible();
    await expect(app.text(/₺|bu cihazda duruyor/)).toHaveCount(0);
  }
  server.faults.clear();
  await app.page.reload();
  await expect(app.figure('remaining')).toHaveText('₺0,00');
});

test('fault, premium: bought while the server fails, it arrives and opens the form', async ({
  app,
  seed,
  server,
}) => {
  await seed(async ({ templates }) => {
    for (const id of 'abcde') await templates.save({ ...RENT, id, title: `Kira ${id}` });
  });
  await app.more('Şablonlar');
  await expect(app.text('Kira a')).toBeVisible();
  await app.tap('Şablon ekle');
  server.faults.set({ answer: 'error' });
  await app.tap("Premium'a geç");
  await expect(app.text(/^Ödemeniz alındı/)).toBeVisible();
  await expect(app.button("Premium'a geç")).toBeHidden();
  server.faults.clear();
  await expect(app.field('Ayın günü')).toBeVisible();
});
