import { DEFAULT_CATEGORY_IDS, type DefaultCategoryId, mentionFinder } from '@evcek/core';

/** What people call each default category, in Turkish and in English. */
const CATEGORY_WORDS: Record<DefaultCategoryId, string> = {
  salary: 'maaş, salary, wage',
  pension: 'emekli maaşı, emekli aylığı, pension',
  rentalIncome: 'kira geliri, rental income',
  freelance: 'serbest',
  repairs: 'tamir',
  bonus: 'prim, ikramiye, bonus',
  investmentIncome: 'yatırım geliri, temettü, investment income, dividend',
  otherIncome: 'diğer gelir, other income',
  groceries: 'market, mutfak, gıda, bakkal, manav, grocery, groceries, supermarket',
  food: 'yemek, yeme içme, restoran, lokanta, kafe, food, restaurant, eating out, dining',
  rent: 'kira, rent',
  dues: 'aidat, dues',
  bills: 'fatura, elektrik, doğalgaz, doğal gaz, internet, bill, utilities, electricity',
  transport: 'ulaşım, yol parası, otobüs, taksi, transport, transportation, taxi',
  car: 'araç, araba, yakıt, akaryakıt, benzin, mazot, car, fuel, petrol',
  health: 'sağlık, ilaç, eczane, doktor, hastane, health, medicine, pharmacy',
  education: 'eğitim, okul, kurs, education, school, tuition',
  children: 'çocuk, bebek, kreş, child, children, kid',
  clothing: 'giyim, kıyafet, giysi, kuaför, kişisel bakım, clothing, clothes',
  homeGoods: 'eşya, mobilya, home goods, furniture',
  debt: 'kredi, borç, loan, debt',
  tax: 'vergi, sigorta, tax, insurance',
  subscriptions: 'abonelik, üyelik, subscription',
  leisure: 'eğlence, tatil, sinema, leisure, holiday, vacation, entertainment',
  gifts: 'hediye, bağış, gift, donation',
  otherExpense: 'diğer gider, other expense',
};

/** The default categories that a question names. "Kira geliri" does not also name "kira". */
export function defaultCategoriesIn(question: string) {
  const mentionsOf = mentionFinder(question);
  const mentions = DEFAULT_CATEGORY_IDS.flatMap(id =>
    CATEGORY_WORDS[id]
      .split(', ')
      .flatMap(name => mentionsOf(name).map(place => ({ ...place, id, name })))
  );
  const isOutdone = (one: (typeof mentions)[number]) =>
    mentions.some(
      ({ start, end, name }) =>
        start <= one.start && end >= one.end && name.length > one.name.length
    );
  return mentions.filter(mention => !isOutdone(mention)).map(({ id }) => id);
}
