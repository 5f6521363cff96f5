import type { AppPage } from './pages/AppPage';
import { expect, test } from './support/fixtures';

const thread = (app: AppPage) => app.page.getByRole('log');
const notAdvice = (app: AppPage) => app.text('Bu yanıt yatırım tavsiyesi değildir.');

async function ask(app: AppPage, question: string) {
  await app.fill('Sorunuz', question);
  await app.tap('Gönder');
}

/** Stands in for the browser's recogniser: it hears Turkish words, fails, or is not there. */
const setRecogniser = ({ page }: AppPage, behaviour: { hears?: string; error?: string } | null) =>
  page.evaluate(given => {
    class Recogniser extends EventTarget {
      declare lang: string;
      start() {
        const results = [Object.assign([{ transcript: given?.hears }], { isFinal: true })];
        const error = this.lang === 'tr-TR' ? given?.error : 'language-not-supported';
        this.dispatchEvent(
          Object.assign(new Event(error ? 'error' : 'result'), { error, results, resultIndex: 0 })
        );
        this.dispatchEvent(new Event('end'));
      }
    }
    const installed = given ? Recogniser : undefined;
    Object.assign(window, { SpeechRecognition: installed, webkitSpeechRecognition: installed });
  }, behaviour);

test('the assistant answers from the ledger, and privacy mode masks the thread', async ({
  app,
  ledger,
}) => {
  await ledger.add({ amount: '1.234,56', category: 'Market' });
  await app.more('Asistan');
  await app.tap('Bu ay param nereye gitti?');
  await expect(thread(app)).toContainText('Market: ₺1.234,56');
  await ask(app, 'markete 5 bin lira cok mu');
  await expect(notAdvice(app)).toHaveCount(2);
  await expect(notAdvice(app).last()).toBeInViewport();
  await expect(app.field('Sorunuz')).toHaveValue('');

  await app.tap('Bu ay Market için ne kadar ödedim?');
  await expect(notAdvice(app)).toHaveCount(3);

  await app.tap('Tutarları gizle');
  await expect(app.text('Ocak 2027, Market kategorisindeki giderler')).toBeVisible();
  await expect(thread(app)).toContainText('markete •••• ₺ cok mu');
  await expect(thread(app)).not.toContainText(/₺\d/);
  await app.fill('Sorunuz', 'Kiram 28.000');
  await app.field('Sorunuz').blur();
  await expect(app.field('Sorunuz')).toHaveValue('Kiram •••• ₺');
});

test('the thread outlives a restart, until it is deleted', async ({ app }) => {
  await app.more('Asistan');
  await ask(app, '<b>Yarın hava nasıl?</b>');
  await expect(thread(app)).toContainText('yanıtlayamıyorum');
  await app.page.reload();
  await expect(thread(app)).toContainText('<b>Yarın hava nasıl?</b>');
  await app.tap('Sohbeti sil');
  await app.answer('Sil');
  await expect(app.button('Bu ay param nereye gitti?')).toBeVisible();
});

test('a failed question keeps its text, and a fourth one leads to the paywall', async ({
  app,
  server,
}) => {
  await app.more('Asistan');
  server.faults.set({ path: '/assistant', answer: 'error' });
  await ask(app, 'Ne kadar kaldı?');
  await expect(app.alert()).toHaveText('Asistana ulaşılamıyor, tekrar deneyin.');
  await expect(app.field('Sorunuz')).toHaveValue('Ne kadar kaldı?');

  server.faults.clear();
  for (const count of [1, 2, 3]) {
    await ask(app, 'Ne kadar kaldı?');
    await expect(notAdvice(app)).toHaveCount(count);
  }
  await ask(app, 'Ne arttı?');
  await expect(app.text(/^Bugünkü 3 soru hakkınızı kullandınız/)).toBeVisible();
  await expect(app.field('Sorunuz')).toHaveValue('Ne arttı?');
  await app.tap("Premium'a geç");
  await expect(app.page).toHaveURL(/premium\?reason=questionLimit/);
});

test('a question past the length limit is refused, not cut', async ({ app }) => {
  await app.more('Asistan');
  await ask(app, 'a'.repeat(501));
  await expect(app.alert()).toHaveText('En fazla 500 karakter yazabilirsiniz.');
});

test('the microphone fills the field, and typing works without it', async ({ app }) => {
  await app.more('Asistan');
  await app.fill('Sorunuz', 'Bu ay');
  await setRecogniser(app, { hears: 'ne kadar harcadım' });
  await app.tap('Sesli sor');
  await expect(app.field('Sorunuz')).toHaveValue('Bu ay ne kadar harcadım');

  await setRecogniser(app, null);
  await app.tap('Sesli sor');
  await expect(app.text(/^Sesli giriş şu anda kullanılamıyor/)).toBeVisible();

  await setRecogniser(app, { error: 'not-allowed' });
  await app.tap('Sesli sor');
  await expect(app.text('Mikrofon izni kapalı. Sorunuzu yazabilirsiniz.')).toBeVisible();
  await ask(app, 'Ne kadar kaldı?');
  await expect(notAdvice(app)).toBeVisible();
});
