import { formatsIn } from './formats';
import { trRefusals } from './trRefusals';

/** No suffix is attached to a placeholder, since its vowel harmony cannot be known. */
export const tr = {
  ...formatsIn('tr'),
  ...trRefusals,

  within: (names: string[], noun: string) =>
    `${names.join(', ')} ${names.length > 1 ? 'kategorilerindeki' : 'kategorisindeki'} ${noun}`,
  without: (names: string[], noun: string) => `${names.join(', ')} hariç ${noun}`,
  compared: (before: string, after: string, subject: string) =>
    `${before} ile ${after} karşılaştırması, ${subject}`,
  views: {
    smallest: 'küçükten büyüğe',
    rises: 'artanlar',
    falls: 'azalanlar',
    byMonth: 'ay ay',
    average: 'aylık ortalama',
    daily: 'günlük ortalama',
  },

  expense: {
    noun: 'giderler',
    total: (amount: string) => `Ödenen gider: ${amount}`,
    none: 'Ödenmiş bir gider görünmüyor.',
    share: (percent: string) => `Tüm giderler içindeki payı: ${percent}`,
    unpaidView: 'ödenecekler',
    planned: (amount: string) => `Henüz ödenmemiş gider: ${amount}`,
    nonePlanned: 'Bu dönemde ödenecek bir gider görünmüyor.',
    withRealised: (amount: string) => `Ödenenlerle birlikte dönemin toplamı: ${amount}`,
    moreToCome: 'Bekleyen ödemesi var.',
  },
  income: {
    noun: 'gelirler',
    total: (amount: string) => `Alınan gelir: ${amount}`,
    none: 'Alınmış bir gelir görünmüyor.',
    share: (percent: string) => `Alınan gelirin tamamına oranı: ${percent}`,
    unpaidView: 'beklenenler',
    planned: (amount: string) => `Beklenen gelir: ${amount}`,
    nonePlanned: 'Bu dönemde beklenen bir gelir görünmüyor.',
    withRealised: (amount: string) => `Alınanlarla birlikte dönemin toplamı: ${amount}`,
    moreToCome: 'Beklenen geliri var.',
  },
  andOthers: 've diğerleri',
  netOfRefunds: 'İadeler giderlerden düşülmüştür.',
  carried: (amount: string) => `Ayrıca önceki aylardan geciken: ${amount}`,
  firstRecords: (month: string) => `Bu dönemde gördüğüm ilk kayıtlar ${month} ayına ait.`,
  remainingNoun: 'gelirden kalan',
  remaining: (amount: string) => `Kalan: ${amount}`,
  estimateNoun: 'ay sonu tahmini',
  estimate: (amount: string) => `Planlananlar gerçekleşirse kalan:\n${amount}`,

  extremes: (most: string, least: string) => `En yüksek: ${most}\nEn düşük: ${least}`,
  average: (average: string, total: string) => `Ortalama: ${average}\nDönemin toplamı: ${total}`,
  soFar: (amount: string) => `Bu ay şimdiye kadar: ${amount}`,
  rose: (amount: string) => `${amount} arttı`,
  fell: (amount: string) => `${amount} azaldı`,
  unchanged: 'değişmedi',
  change: (percent: string) => `Değişim: ${percent}`,
  noSuchChange: 'Bu yönde değişen bir kategori yok.',
  monthNotOver: 'Bu ay henüz bitmediği için rakamlar değişebilir.',

  budgetNoun: (count: number): string => (count > 1 ? 'bütçeler' : 'bütçe'),
  budgetVerdict: {
    within: 'Limit aşımı yok.',
    near: 'Limit aşımı yok, ancak limitine yaklaşan bütçe var.',
    full: 'Limit aşımı yok, ancak limiti dolan bütçe var.',
    over: 'Limit aşımı var.',
  },
  budgetScope: { personal: '', household: ' (ortak)' },
  budgetUse: (spent: string, limit: string, percent: string) =>
    `limit ${limit}, harcanan ${spent} (${percent})`,
  budgetGap: {
    within: (gap: string) => `kalan ${gap}`,
    near: (gap: string) => `yalnızca ${gap} kaldı`,
    full: (): string => 'limit doldu',
    over: (gap: string) => `${gap} aşıldı`,
  },
  together: (use: string) => `Hepsi birlikte: ${use}`,

  savingNoun: 'birikime ayrılabilecek pay',
  usualMonth: (income: string, expense: string) =>
    `Ortalama aylık geliriniz ${income}, gideriniz ${expense} oldu.`,
  plannedMonth: (income: string, expense: string) =>
    `Planlananlarla birlikte geliriniz ${income}, gideriniz ${expense} görünüyor.`,
  canSave: (amount: string) => `Böyle giderse ayda yaklaşık ${amount} biriktirebilirsiniz.`,
  cannotSave: 'Giderler gelirin tamamını götürdüğü için şimdilik birikime pay kalmıyor.',

  today: 'Bugün',
  wealthNoun: 'varlıklar',
  ofClasses: (names: string[]) => `${names.join(', ')} türündeki tüm varlıklar`,
  wealth: (amount: string) => `Toplam değer: ${amount} (borçlar düşülmemiştir)`,
  wealthShare: (percent: string) => `Toplam varlık içindeki payı: ${percent}`,
  noWealth: 'Portföyünüzde değeri hesaplanabilen böyle bir varlık görünmüyor.',
  pricesFrom: (day: string) => `Fiyatların tarihi: ${day}`,
  unpriced: 'Fiyatı alınamayan varlıklar toplama dahil edilmedi.',
  assetClasses: {
    property: 'Gayrimenkul',
    gold: 'Altın',
    fx: 'Döviz',
    stock: 'Hisse senedi',
    fund: 'Fon',
    crypto: 'Kripto para',
    deposit: 'Mevduat',
    other: 'Diğer varlık',
  },

  suggest: {
    pause: (category: string) =>
      `Öneri: Bu ay ${category} bütçenizde pay kalmadı. Bu kategoride acil olmayan harcamaları gelecek aya bırakabilirsiniz.`,
    pace: (category: string, amount: string) =>
      `Öneri: ${category} bütçenizi aşmamak için ay sonuna kadar bu kategoride günde en fazla ${amount} harcayın.`,
    trim: (category: string, month: string, percent: string, amount: string) =>
      `Öneri: ${category} kategorisindeki harcamanızı ${month} ayına göre ${percent} azaltırsanız ayda ${amount} cebinizde kalır.`,
    buildReserve: (months: number, amount: string) =>
      `Öneri: Beklenmedik durumlar için ${months} aylık gideriniz kadar, yani ${amount} tutarında bir birikim hedefi oluşturabilirsiniz.`,
    keepReserve: (months: number, amount: string) =>
      `Öneri: Gayrimenkul dışındaki varlıklarınız ${months} aylık giderinizi (${amount}) karşılıyor. Bu kadarını kolay ulaşabileceğiniz bir yerde tutabilirsiniz.`,
    keepRecords:
      'Öneri: Bu ayın gelir ve giderlerini ekleyin; böylece rakamlarınıza göre öneri sunabilirim.',
  },
};
