import { completion, startModelEndpoint } from '@evcek/backend/__tests__/support/modelEndpoint';
import { createAdviser } from '@evcek/backend/src/gateway/adviser';
import { startLocalServer } from '@evcek/dev/server/localServer';
import { test as base, expect } from './support/fixtures';

const test = base.extend<object, { model: Awaited<ReturnType<typeof startModelEndpoint>> }>({
  model: [
    async ({}, use) => {
      const model = await startModelEndpoint();
      await use(model);
      await model.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ model }, use) => {
      const adviser = createAdviser({ url: model.url, model: 'small' });
      const server = await startLocalServer({ quiet: true, adviser });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

test('nothing goes to an outside model before consent, or after it is withdrawn', async ({
  app,
  model,
}) => {
  model.respondWith(() => completion('Modelin yanıtı.'));
  await app.more('Asistan');
  await app.fill('Sorunuz', 'Ne kadar kaldı?');
  await app.tap('Gönder');
  await expect(app.sheet()).toContainText('kategori toplamları');
  await app.answer('Vazgeç');
  await expect(app.field('Sorunuz')).toHaveValue('Ne kadar kaldı?');
  expect(model.requests).toHaveLength(0);

  await app.tap('Gönder');
  await app.answer('Onayla ve gönder');
  await expect(app.text('Modelin yanıtı.')).toBeVisible();

  await app.back();
  await app.tap('Ayarlar');
  await app.toggle('Soruları yapay zekâya gönder').click();
  await expect(app.toggle('Soruları yapay zekâya gönder')).not.toBeChecked();
  await app.back();
  await app.tap('Asistan');
  await app.fill('Sorunuz', 'Ne kadar kaldı?');
  await app.tap('Gönder');
  await expect(app.text('Hazır kurallarla hesaplandı.')).toBeVisible();
  expect(model.requests).toHaveLength(1);
});
