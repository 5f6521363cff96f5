import { TURKISH_SUBJECTS } from './turkishSubjects';
import type { Vocabulary } from './vocabulary';

const OUTGOINGS = 'harcama+|gider+|masraf+';
const WHETHER = 'mi|mu|miyim|miyiz|muyum|muyuz|miydi|muydu|miydim|miydik|midir|mudur';
const ADDRESS = 'abi|abla|kanka|knk|hocam|kardes|dostum|reis|usta|olum|aga|bro|moruk';
const SAVE = 'tasarruf+|birikim+ et~|yap~|sagla~';
const MIGHT_SAVE = 'tasarruf+|birikim+ et^|yap^, biriktir^, kenara (para) koy^|at^|ayir^';

export const TURKISH: Vocabulary = {
  ...TURKISH_SUBJECTS,
  postpositions: true,
  monthNames:
    'ocak+, subat+, mart+, nisan+, mayis+, haziran+, temmuz+, agustos+, eylul+, ekim+, kasim+, aralik+',
  numbers: 'bir, iki, uc, dort, bes, alti, yedi, sekiz, dokuz, on, on bir, on iki',
  cues: {
    spend: `harca~, ${OUTGOINGS}, gitti+|gitmis+|gidiyor+|gidiyo|giden+|gidecek, uctu|ucmus|ucuyor|eridi|erimis|eriyor,
      bayil~|gom~|savur~|ez~|dok~|tuket~|yak~, para+ ye~|yiyor, (kaca) mal ol~, maliyet+, (kaca) patla~, cikis+, goturuyor|goturdu`,
    pay: 'ode~, odeme+, ver~, yatir~, birak~',
    earn: 'kazan~, kazanc+, gelir+, gelir+ elde et~, girdi+|girmis+|giriyor|giriyo|giren+|giris+, tahsil et~, getirdi|getiriyor',
    inward:
      'gel~, yat~, topla~, elime|elimize|cebime|cebimize|hesabima|hesabimiza|hesaba|kasaya, eve gir~|gel~',
    outward: 'cikti|cikmis|cikiyor|cikiyo|cikan+|cikacak, cebimden|cebimizden|cepten',
    take: 'al~',
    transitive: 'yatir~, birak~, topla~',
    tenant: 'kiraci+ (kira+)',
    unpaid: `bekle~, planla~, planli, yaklasan, gidecek|cikacak, odeme+ gerek~|gerek|lazim|var, yapmam|yapmamiz gereken,
      kalan|kalmis odeme+|${OUTGOINGS}, odemem|odememiz|odeme|giderim|masrafim kal~, alacagim|alacagimiz var`,
    future:
      'olur|olurum|oluruz, kalir+|kalirim|kaliriz, gidecek|cikacak, kapatirim|kapatiriz|kapatir|bitiririm|bitiririz',
    can: `${MIGHT_SAVE}, koy^|at^|ayir^`,
    put: 'koy~|at~|koy^|at^|ayir^',
    have: 'var+, yok mu, yokmu, mevcut, bulun~, sahibim|sahibiz, duruyor',

    left: 'kal~, kalir+|kalirim|kaliriz',
    balance: `para+ art~, artan para+, denge+, net durum+, nakit akis+, acik|fazla ver~, acigim|acigimiz,
      ekside|artida|eksiyle|artiyla|eksideyim|artidayim|eksideyiz|artidayiz|karda|zararda|kardayim|zarardayim|icerde|iceride|icerdeyim|icerideyim,
      eksiye|artiya dus~|gec~, kar|zarar et~, kapat~|kapatirim|kapatiriz|kapatir|bitiririm|bitiririz, karsila~`,
    estimate: `tahmin+, ongoru+, boyle giderse, bu gidisle, sonunu (nasil) getir^|cikar^|gor^,
      (bekleyen|kalan|planlanan) odemeler+ sonra|dusunce|cikinca|bitince, her seyi odedikten sonra, eksiye duser`,
    budget:
      'butce+ (altinda+|ustunde+|uzerinde+|icinde+|disina|gore|hedef+), limit+ (altinda+|ustunde+), sinir+, ayir~',
    usage:
      'yet~|as~|del~|tas~|zorla~, yer|yerim|yerimiz|hakkim|hakkimiz, asim+, asmak (uzere+), gecti+|gectik|gecmis+|geciyor|geciyo, dol~|doldur~|dolmak|dolmasi+|bitmesi+ (uzere+), bit~|bitir~, risk+|riskli|tehlike+, yaklasti+|yaklastik|yaklasiyor+|yakin, kullan~, uy~|tuttur~, sadik kal~',
    save: `${MIGHT_SAVE}, biriktir~, birik~, ${SAVE}, kenara (para) koy~|at~|ayir~, kenara|koseye, (para) artir~|arttir~`,
    savings: 'birikim+, tasarruf+',
    advice: `oneri+|oner!|onerirsin+|onerirsiniz, tavsiye+ (et!|edersin+|ver!), ipucu+, kis^,
      tasarruf+|birikim+ icin, azalt^|dusur^, ne|neler yap^`,
    wealth: `(mal) varlik+, malvarlik+, servet+, portfoy+, net deger+, neyim|neyimiz|nelerim|nelerimiz var, neyim|neyimiz yok,
      yatirimim+|yatirimlarim+, mal+ mulk+, varim+ yogum+, sahip ol~ (sey+), zenginim|zenginiz`,
    value: 'deger+, ederi, tl|lira karsilik+',
    overview: `durum+, vaziyet+, ozet+ (al!|gec!), ozetle!, bilanco+, tablo+, gidisat+, nasil|nasildi|nasiliz|nasilim, nasil git~|gec~, ne alemde+|halde+,
      finansal|mali|maddi, hesap kitap`,
    money: 'para+|paracik+',

    compare: 'karsilastir!|kiyasla!, karsilastirma+|kiyaslama+|kiyas+|mukayese+, fark+, vs',
    than: 'gore, kiyasla, nazaran, oranla, karsi, karsilastirinca|karsilastirildiginda|kiyaslayinca|karsilastirirsak|kiyaslarsak',
    much: 'fazla+|cok',
    more: 'daha fazla+|cok, cokmu|fazlami, (daha) az|yuksek|dusuk, daha iyi+|kotu+|pahali|ucuz, abart~',
    change: 'degis~, degisim+|degisiklik+',
    rise: 'art~, artis+, yuksel~, yukselis+, zam+|zammi (gel~|al~), zamlan~, cogal~, firla~, pahalan~',
    fall: 'azal~|azalt~, azalma+|azalis+, dus~, dusus+, gerile~, ucuzla~',
    most: 'en cok|fazla|buyuk+|yuksek+|agir|masrafli|pahali|degerli',
    least: 'en az|kucuk+|dusuk+|ucuz',
    which: `hangi+, (maas+|butce+) nereye|nerelere|neye|nelere, (maas+|butce+) nere|nerden|nereden|nerelerden|nerede|nerde|nerelerde|nelerde,
      neler+, kategori+|kalem+|alan+|tur+|sinif+ (gore|bazinda|bazli), dagilim+|dagil~, dokum+, kirilim+, detay+|detayli|ayrinti+|ayrintili, kaynak+, sirala!`,
    byMonth:
      'ay ay, aydan aya, aylara gore, ay|aylik bazinda|bazda|bazli, hangi ay+, ay|ayim hangisi+, trend+|seyri+|seyir+|seyret~',
    average: 'ortalama+, genelde|genellikle|normalde',
    monthly: 'her ay, aylik',
    daily: 'gunluk, gunde, gun basina',
    share: 'payi+|pay',
    portion: 'oran+, yuzde+ (kac+), ne kadari|kadarini, kacta kac+',

    number: 'yirmi|otuz|kirk|elli|yuz|bin|milyon',
    this: 'bu, su, icinde bulundugumuz',
    last: 'gecen|gcn|gectigimiz',
    previous: '(bir) onceki',
    recent: 'son',
    same: 'ayni',
    ago: 'once|evvel|oncesi+|onceye|onceki',
    month: 'ay+, aylik',
    months: 'aylar+',
    year: 'yil+|sene+, yillik|senelik',
    since:
      'beri, aydir, bu yana, itibaren, bugune (kadar|dek), basindan beri|itibaren, basindan bu yana, basindan bugune (kadar)',
    until: 'kadar|kadarki|dek',
    between: 'arasi+',
    end: 'sonu+ (kadar|dek|kadarki), bitince|bittiginde|biterken|bitmeden|bitiminde',
    ever: 'simdiye|bugune kadar|dek|kadarki',

    and: 've, ile, veya, arti, bir de',
    except: `haric|haricinde+|disinda+|disi|disindaki+ (diger|kalan|tut!|tutarsak), haric tutunca, saymazsak|saymazsam|saymadan|olmadan|katmadan|katmazsak,
      dahil etmeden|olmadan|etmezsek|degil, cikarirsak|cikarinca|cikinca|dusersek|dusunce, hesaba katmadan|katmazsak, baska`,
    including: 'dahil',
    for: 'icin',
    with: 'ile',
    mine: 'benim|bizim, elimdeki|elimizdeki',
    whether: WHETHER,
    what: 'ne|neyi|nedir|neydi|neymis',
    howMuch: `ne kadar|kadardi|kadardir|kadarmis|kadarlik|kadarim|kadarimiz|kdr, kac para+|lira+|tl+|liralik|paralik|tllik|kagit|papel, kacla|kacti|kactir`,
    howMany: 'kac',
    address: ADDRESS,
    filler: `bu, bir|bi, ${WHETHER}, misin|misiniz|musun|musunuz, idi|imis|ise|de|da|te|ta|ki|e|a|ye|ya|yi|i|in|nin|nun,
      ben|biz|bana|bize|beni|bizi|sen|siz|sana|size|senden|sizden|sence|ailece|ailecek|evcek, icinde+|icerisinde+|boyunca|ait|dair|ilgili|hakkinda|konusunda|olarak|acisindan|uzere,
      toplam+|topla|tum+|butun|hepsi+|tamami+|genel|genelinde|tam|net|yaklasik|asagi|yukari|kabaca|sadece|yalnizca|sirf|birlikte|beraber|ayri|hic|henuz|hala|daha|geriye|geri|simdi|simdilik|guncel|anlik|artik|zaten,
      yine|gene|tekrar|yeniden|sahi|aslinda|tahminen|hep|biraz|boyle|soyle|resmen|herhalde|galiba|sanki|yoksa|ama|ayrica|hem|totalde|total, elde avucta,
      su an+ (kadar|kadarki|itibariyle|itibariyla), suan+ (kadar), bugun itibariyle|itibariyla, bugunku deger+, elimde|elimizde|elde|cebimde|cebimizde|cepte,
      tutar+|miktar+|meblag+|rakam+|bilgi+|donem+|sey+|lira+|tl+, ol~|et~|yap~|tut~|gorun~|gozuk~|gerceklestir~|gercekles~|belirle~|olustur~, eder|yapar|tutar,
      kategorisi+|kalemi+, soyle!|goster!|anlat!|listele!|hesapla!|bak!|ogren!|gor!|bil!|sor!|paylas!|acikla!|ilet!|belirt!,
      ver!|yaz!|yap!|et!|cikar! misin|misiniz, ver|yap|cikar|versene|yapsana|cikarsana|verirmisin|yaparmisin, bilgi+ al!, kontrol et!, ne cok, hani, ile ilgili, yardimci ol!,
      istiyorum|istiyoruz|isterim|istiyordum|istedim, merak, rica (etsem|ederim), mumkun|mumkunse|musaitsen|musaitseniz, anlamiyorum|anlamadim|bilmiyorum|unuttum|hatirlamiyorum, zahmet (olmazsa), sevinirim, soracaktim|soracagim|sorucam,
      merhaba|merhabalar|selam|selamlar|slm|mrb|gunaydin|hey|sevgili|sayin|asistan|asistanim|lutfen|ltfn|acaba|acep|peki|yani|hadi|hele|iste|sey|ee|eee|hmm|yahu|yav|yaw|be|ha|valla|cidden|gercekten|kisaca|hemen,
      iyi gunler|aksamlar, kolay gelsin, tesekkurler|sagol, tesekkur ederim, allah askina, ${ADDRESS}, lan|la|canim, diye, herhangi (biri+)`,
  },
};
