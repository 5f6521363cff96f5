import { addTemplate, phoneFrom } from '../cards/support';
import { account, addCard, aprilPhone, importFile } from './support';

test('fault, import: a payment pays an opening debt that was typed after the closing', async () => {
  const phone = await aprilPhone();
  await addCard(phone, { opening: { amountMinor: 1_000_000, date: '2027-03-25' } });
  await importFile(phone, account('30.03.2027;KREDİ KARTI ÖDEMESİ;-8.000,00'));
  expect(await phone.statements.accounts()).toMatchObject([{ debtMinor: 200_000 }]);
});

test('fault, import: a rent that comes nine days late under a bare name is that rent', async () => {
  const phone = await phoneFrom('2027-03-25');
  await addTemplate(phone, 18_000, 10, { title: 'Kira geliri', categoryId: 'rentalIncome' });
  const { fates } = await importFile(phone, account('19.03.2027;GELEN FAST MORBULUT;18.000,00'));
  expect(fates).toEqual(['bill']);
});
