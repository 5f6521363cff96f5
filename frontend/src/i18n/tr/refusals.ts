import { MAX_MEMBERS, SESSION_IDLE_DAYS } from '@evcek/core';

/** The words for each code that the server can send. */
export const refusals = {
  serverFault: 'Sunucuda bir sorun oluştu. Biraz sonra tekrar deneyin.',
  serverPaused: 'Sunucu bakımda. Daha sonra tekrar deneyin.',
  updateRequired:
    "Kayıtlarınız Evcek'in daha yeni bir sürümüyle değiştirilmiş. Uygulamayı güncelleyin; değişiklikleriniz o zamana kadar bu cihazda bekler.",
  serverOutdated:
    'Sunucu henüz bu sürüme güncellenmedi. Değişiklikleriniz bu cihazda bekliyor; sunucu güncellenince gönderilecek.',
  accountFull:
    'Hesabınızın sunucudaki alanı doldu. Değişiklikleriniz bu cihazda bekliyor. Yer açmak için yedek oluşturup eski kayıtları silin.',
  badRequest: 'Bilgiler kabul edilmedi. Kontrol edip tekrar deneyin.',
  tooLarge: 'Gönderilen veri çok büyük. Kısaltıp tekrar deneyin.',
  unauthorised: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
  sessionLapsed: `Oturumunuz ${SESSION_IDLE_DAYS} gün kullanılmadığı için sona erdi. Kayıtlarınız bu cihazda duruyor; yeniden giriş yapın.`,
  accountDeleted: 'Bu hesap silindi.',
  forbidden: 'Bunun için yetkiniz yok.',
  notFound: 'Aradığınız kayıt sunucuda bulunamadı.',
  wrongCode: 'Kod hatalı. E-postadaki son kodu girin.',
  codeExpired: 'Kodun süresi dolmuş. Yeni kod isteyin.',
  tooManyCodes: 'Çok fazla kod istediniz. 15 dakika sonra tekrar deneyin.',
  tooManyTries: 'Çok fazla hatalı deneme yapıldı. Biraz sonra yeni bir kodla deneyin.',
  mailUnavailable: 'E-posta gönderilemedi. Biraz sonra tekrar deneyin.',
  addressRefused: 'Bu adres e-posta kabul etmiyor. Adresi kontrol edin veya başka bir adres yazın.',
  premiumRequired: 'Bu özellik için Premium abonelik gerekir.',
  receiptRefused: 'Satın alma doğrulanamadı. Daha sonra satın alımları geri yüklemeyi deneyin.',
  receiptUsed: 'Bu satın alma başka bir Evcek hesabına ait. O hesapla giriş yapın.',
  questionLimit: 'Bugünkü 3 soru hakkınızı kullandınız. Yarın yine sorabilirsiniz.',
  modelLimit: 'Bugünkü 100 soru sınırına ulaştınız. Yarın yine sorabilirsiniz.',
  consentRequired: 'Sorunuzun gönderilmesi için önce onay vermeniz gerekiyor.',
  assistantUnavailable: 'Asistana ulaşılamıyor, tekrar deneyin.',
  inviteUnknown: 'Davet kodu bulunamadı. Kodu kontrol edin.',
  inviteExpired: 'Davet kodunun süresi dolmuş. Yeni kod isteyin.',
  noHousehold: 'Artık bir haneye üye değilsiniz.',
  alreadyInHousehold: 'Zaten bir haneye üyesiniz. Önce o haneden ayrılın.',
  householdFull: `Bu hane dolu. Bir hanede en fazla ${MAX_MEMBERS} kişi olabilir; yöneticiden yer açmasını isteyin.`,
  householdChanged: 'Hanenin kayıtları az önce başka bir cihazda değişti. Tekrar deneyin.',
  householdHasMembers: 'Hanede başka üyeler var. Önce üyeleri çıkarın.',
} as const;
