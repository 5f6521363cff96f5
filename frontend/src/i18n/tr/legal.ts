/** An empty line starts a section. Its first line is the heading, and each other one a paragraph. */
const Privacy = `
Veri sorumlusu
Bu metin, 6698 sayılı Kişisel Verilerin Korunması Kanunu (KVKK) uyarınca, Evcek'te hangi verilerinizin neden işlendiğini anlatır.
Veri sorumlusu: {{operator}}
İletişim: {{contact}}

Hangi verileri saklıyoruz?
Hesabınız: e-posta adresiniz, yazdıysanız görünen adınız, hesabın açıldığı tarih, hane üyeliğiniz, Premium bitiş tarihiniz ve satın alma belgenizin özet değeri.
Kayıtlarınız: açıklamalarıyla birlikte işlemler, kategoriler, şablonlar, hatırlatıcılar, bütçeler, hedefler, kartlara verdiğiniz adlar ve ekstre tutarları, eldeki para, varlıklar, gayrimenkuller ve bunların değer geçmişi. Bunlar cihazınızda tutulur ve sunucumuza kopyalanır. Kart numarası veya banka şifresi istemeyiz.
Güvenlik: oturumlarınızın açıldığı ve son kullanıldığı tarih; giriş denemelerini sınırlamak için e-posta ve IP adresinize bağlı kısa ömürlü sayaçlar.

Neden ve hangi hukuki sebeple?
Verileri, uygulamayı kullanırken sizden elektronik ortamda alırız.
Hesabınızı açmak, kayıtlarınızı cihazlarınız arasında eşitlemek ve hanenizle paylaşmak sözleşmenin ifası için gereklidir (KVKK 5/2-c). Kötüye kullanımı önlemek meşru menfaate dayanır (KVKK 5/2-f).
Verilerinizi satmayız. Uygulamada reklam ağı, izleme veya kullanım analizi yoktur.

Kimlere aktarılır?
Hane üyeleri ortak yaptığınız kayıtları ve görünen adınızı görür. Ad yazmadıysanız adresinizin @ işaretinden önceki bölümü görünür. Kişisel kayıtlarınızı başka kullanıcılar göremez.
Doğrulama kodunu ileten e-posta sağlayıcısı adresinizi alır. Sunucuyu barındıran sağlayıcı verileri bizim adımıza saklar. Satın alma belgeniz uygulama mağazasıyla doğrulanır.
Güncel fiyatlar için varlıklarınızın sembolleri (USD gibi) sunucumuza, oradan da kimliğiniz ve miktarlar olmadan fiyat kaynağına gider.
Kanunen zorunlu olduğunda veriler yetkili makamlara verilir.

Asistan
Soru sorduğunuzda sorunuz; aylık kategori toplamları, bütçeler ve varlık türü toplamlarıyla birlikte sunucumuza gider. İşlem açıklamaları ve kayıtlara verdiğiniz adlar gitmez. Sunucu soruyu ve yanıtı saklamaz, yalnızca günlük soru sayısını tutar.
Yanıtı dışarıdaki bir yapay zekâ sağlayıcısı hazırlayacaksa önce açık rızanızı isteriz. Sağlayıcı yurt dışında olabilir; adresinizi ve hesabınızı öğrenmez. Rızanızı Ayarlar'dan geri alabilirsiniz.
Sesli soruyu cihazınızın konuşma tanıma hizmeti yazıya çevirir ve sesi kendi sunucularında işleyebilir. Ses bize ulaşmaz.

Yalnızca cihazınızda kalanlar
PIN'iniz, ayarlarınız ve asistanla sohbetiniz cihazınızda kalır. Çıkış yapmak cihazdaki kayıtlarınızı silmez. Yüz ve parmak izi veriniz uygulamaya hiç ulaşmaz.
İçe aktardığınız dosya cihazda okunur ve sunucuya yüklenmez; ondan eklediğiniz satırlar diğer kayıtlarınız gibi eşitlenir. Raporlar ve yedekler cihazda hazırlanır, şifrelenmez.

Nasıl korunur?
Cihazınızla sunucu arasındaki bağlantı şifrelidir. Kayıtlar uçtan uca şifreli değildir: sunucuyu yönetenler teknik olarak erişebilir.

Ne kadar saklanır?
Verileriniz hesabınızı silene kadar saklanır. {{sessionDays}} gün kullanılmayan oturum kapanır.
Hesabınızı Ayarlar'dan, web sürümündeki hesap silme sayfasından veya bize yazarak silebilirsiniz. Kişisel kayıtlarınız, haneye eklediğiniz işlemler ve paylaştığınız varlıklar silinir. Oturumu açık olan diğer cihazlarınız kendi kopyasını ilk bağlantıda siler.
Ortak şablonlar, hatırlatıcılar, bunların ödemeleri, başka bir üyenin de kullandığı ortak kart ve taksitler, bütçeler, hedefler ve kategoriler adınız olmadan hanede kalır. Başka bir üyenin ödediği veya aldığı işlem, açıklamasıyla birlikte o üyeye geçer. Siz hesabınızı silmeden önce kapatılan bir hanenin kayıtları yöneticisinde kalır.
Sunucu yedeklerindeki kopyalar, o yedekler silinene kadar durur. Hesabın bir yedekle geri gelmemesi için yalnızca hesabın, hanesinin ve hanenin yeni yöneticisinin rastgele numaralarını ve silinme zamanını süresiz saklarız.

Haklarınız
KVKK'nın 11. maddesine göre verilerinizin işlenip işlenmediğini, amacını ve kimlere aktarıldığını öğrenebilirsiniz. Düzeltilmesini, silinmesini ve bunun aktarılan kişilere bildirilmesini isteyebilirsiniz. Yalnızca otomatik analizle aleyhinize çıkan bir sonuca itiraz edebilir, zararınızın giderilmesini talep edebilirsiniz.
Başvurunuzu en geç 30 gün içinde yanıtlarız. Yanıtı yeterli bulmazsanız Kişisel Verileri Koruma Kurulu'na şikâyet edebilirsiniz.
Başvuru için: {{contact}}
`;

const Terms = `
Hizmet
Evcek; bütçenizi, ödemelerinizi ve varlıklarınızı izlemenize yardım eder. Giriş yaparak bu koşulları kabul etmiş olursunuz.
Hizmeti sunan: {{operator}}
İletişim: {{contact}}

Hesabınız
E-postanıza erişen herkes hesabınıza girebilir. E-postanızı ve cihazınızı koruyun.
Kayıtlarınız sizindir. İstediğiniz zaman dışa aktarabilir veya hesabınızı silebilirsiniz.

Hane
Bir hanede en fazla {{members}} kişi olabilir. Ortak kayıtları bütün üyeler görür, düzenler ve silebilir. Haneden ayrılır veya çıkarılırsanız ortak kayıtlar hanede kalır.

Premium
Ücretsiz planda {{templates}} aktif şablon kullanabilir ve asistana her gün sınırlı sayıda soru sorabilirsiniz. Hane oluşturmak için Premium gerekir; yöneticinin aboneliğinden üyeler de yararlanır.
Abonelik uygulama mağazasından, satın alırken gördüğünüz fiyatla alınır. İptal etmezseniz dönem sonunda yenilenir. İptal ve iade mağaza hesabınızdan yapılır. Hesabınızı silmek aboneliği iptal etmez.
Premium sona erdiğinde kayıtlarınız silinmez.

Rakamlar bilgi amaçlıdır
Evcek bankanıza bağlanmaz ve sizin adınıza ödeme yapmaz. Toplamlar, girdiğiniz kayıtlardan hesaplanır. Fiyatlar gecikmeli olabilir.
Tahminler, kira artış sınırı ve asistanın yanıtları yatırım, vergi veya hukuk tavsiyesi değildir.
Cihazınız bir hatırlatmayı geciktirebilir veya göstermeyebilir. Ödemelerinizi zamanında yapmak sizin sorumluluğunuzdadır.

Adil kullanım
Bir hesabın saklayabileceği verinin ve bir günde sorabileceği soruların, olağan kullanımın üzerinde bir sınırı vardır.
Hizmeti hukuka aykırı bir amaçla, başkasının hesabına girmek veya hizmeti aksatmak için kullanamazsınız. Böyle kullanılan hesaplar kapatılabilir.

Kesintiler ve değişiklikler
Sunucuya zaman zaman ulaşılamayabilir; uygulama bu sırada cihazınızda çalışmayı sürdürür. Eşitleme için uygulamayı güncellemeniz gerekebilir.
Koşullar değişirse güncel metin bu sayfada yayımlanır.

Uygulanacak hukuk
Bu koşullara Türkiye Cumhuriyeti hukuku uygulanır. Tüketici olarak kanundan doğan haklarınız saklıdır.
`;

export const legal = {
  titles: { Privacy: 'Aydınlatma metni', Terms: 'Kullanım koşulları' },
  noOperator: 'Bu sürümde belirtilmemiş',
  texts: { Privacy, Terms },
} as const;
