import { refusals } from './refusals';

export const problems = {
  ...refusals,
  offline: 'Sunucuya ulaşılamıyor. Bağlantınızı kontrol edip tekrar deneyin.',
  badAnswer: 'Sunucudan beklenmeyen bir yanıt geldi. Biraz sonra tekrar deneyin.',
  purchasesUnavailable: 'Bu sürümde satın alma yapılamıyor.',
  templateLimit: 'Ücretsiz planda en fazla 5 aktif şablon kullanabilirsiniz.',
  notCreator: 'Ortak bir kaydın kapsamını yalnızca ekleyen kişi değiştirebilir.',
  recordGone: 'Bu kayıt bulunamadı. Silinmiş olabilir.',
  categoryExists: 'Bu adla bir kategori var. Başka bir ad yazın veya arşive bakın.',
  categoryInUse: 'Bu kategori kullanılıyor. Silmek yerine arşivleyebilirsiniz.',
  belowPaid:
    'Ödenenler düşülünce bu toplam, kalan taksitlere yetmiyor. Tutarı artırın veya taksit sayısını azaltın.',
  tooFewParts: 'Bu sayı, ödenen taksitlere ve kalan tutara yetmiyor. Taksit sayısını artırın.',
  partHasNote:
    'Bu ayın başka bir ödemesi olduğu için durumu değişirse bu kaydın açıklaması kaybolur. Ödemeyi geri almak için kaydı silin.',
  futurePayment: 'Ödeme tarihi bugünden sonra olamaz. Tarihi düzeltin.',
  alreadyPaid: 'Bu ödeme zaten kaydedilmiş.',
  questionTooLarge:
    'Asistana gönderilemeyecek kadar çok kategoriniz var. Az kullandıklarınızı birleştirin.',
  newerDatabase:
    "Kayıtlarınız Evcek'in daha yeni bir sürümüyle kaydedilmiş. Uygulamayı güncelleyin.",
  openElsewhere: 'Evcek başka bir sekmede açık. O sekmeyi kapatıp tekrar deneyin.',
} as const;

export const validation = {
  invalid: 'Bu değer kullanılamıyor. Kontrol edip düzeltin.',
  required: 'Bu alanı doldurun.',
  tooLong: 'En fazla {{limit}} karakter yazabilirsiniz.',
  email: 'E-posta adresi eksik veya hatalı. Örnek: ad@example.com',
  signInCode: 'Kod 8 rakamdan oluşur. E-postadaki kodu girin.',
  inviteCode: 'Davet kodu 8 karakterden oluşur. Kodu kontrol edin.',
  category: 'Bir kategori seçin.',
  dayOfMonth: '1 ile 31 arasında bir gün yazın.',
  amount: {
    empty: 'Tutar boş. Bir tutar girin.',
    notANumber: 'Tutar sayı olarak okunamadı. Harf ve simge kullanmadan yazın. Örnek: 1.250,50',
    ambiguous:
      'Bu tutar iki türlü okunabilir. {{whole}} lira için virgülü silin; kuruş için virgülden sonra en fazla iki rakam yazın.',
    badGrouping: 'Nokta, virgül veya boşluk yanlış yerde. Örnek: 12.345,67',
    tooManyDecimals: 'Kuruş için en fazla iki rakam yazabilirsiniz. Örnek: 12,50',
    notPositive: 'Tutar sıfırdan büyük olmalı.',
    tooLarge: 'Tutar en fazla ₺999.999.999,99 olabilir.',
    otherCurrency:
      'Yazdığınız para birimi seçili olandan farklı. Tutarın yanındaki para birimini değiştirin.',
    foreignCurrency: 'Bu alana döviz girilemez. Tutarın Türk lirası karşılığını yazın.',
  },
  date: {
    empty: 'Bir tarih yazın veya takvimden seçin.',
    notADate: 'Tarih okunamadı. Gün, ay ve yıl sırasıyla yazın. Örnek: 05.03.2019',
    shortYear: 'Yılı dört rakamla yazın. Örnek: 05.03.2019',
    noSuchDay: 'Takvimde böyle bir gün yok. Günü, ayı ve yılı kontrol edin.',
    tooLate: 'Seçebileceğiniz en geç tarih: {{date}}',
  },
} as const;
