import type { DefaultCategoryId, Flow } from '../../model';

/**
 * Common Turkish shops and bill words, model-labelled and folded. A word that ends in `*` may take
 * a suffix, and `_` is a space. The first category with a match wins, so what a payment is for
 * comes before general words such as "market".
 */
const WORDS: Record<Flow, [DefaultCategoryId, string][]> = {
  income: [
    ['pension', 'emekli* sgk'],
    ['bonus', 'ikramiye* prim primi promosyon*'],
    ['salary', 'maas* bordro* salary payroll wages'],
    ['rentalIncome', 'kira kirasi rent'],
    ['investmentIncome', 'faiz* temettu* kar_payi getiri* nema interest dividend*'],
    ['freelance', 'serbest_meslek hizmet_bedeli danismanlik telif freelance'],
  ],
  expense: [
    ['debt', 'kredi_taksi* kredisi kredi_odeme* faiz* kkdf bsmv kart_aidat* kart_ucret* kmh loan*'],
    ['dues', 'aidat* site_yonetim* sitesi_yonetim* apartman*'],
    ['rent', 'kira kirasi rent'],
    [
      'subscriptions',
      'netflix spotify youtube disney exxen blutv mubi storytel icloud apple_com google_one amazon_prime amazonprime* digiturk bein tivibu d_smart abonelik* subscription*',
    ],
    ['tax', 'vergi* mtv gib sigorta* kasko dask sgk bagkur noter* allianz axa tax taxes insurance'],
    [
      'car',
      'akaryakit* benzin* petrol* opet shell bp totalenergies aytemiz lukoil otogaz otopark* ispark hgs ogs otoyol* lastik* tuvturk oto fuel car',
    ],
    [
      'health',
      'eczane* ecz hastane* klinik* poliklinik* tip_merkezi dis_hekim* medikal optik laboratuvar* acibadem medicana memorial saglik health pharmacy',
    ],
    ['children', 'oyuncak* ebebek toyzz kres* anaokul* bebek_bezi kids'],
    [
      'education',
      'okul okulu okullari kolej* universite* kurs kursu dershane* kirtasiye* kitabevi kitap* osym udemy egitim* education',
    ],
    [
      'repairs',
      'nalbur* hirdavat* tesisat* tamir* tadilat* kombi yapi_market* koctas bauhaus tekzen',
    ],
    [
      'food',
      'yemeksepeti getir_yemek getiryemek trendyol_yemek restoran* restaurant* lokanta* kafe cafe kahve* coffee starbucks bufe* kebap* doner* kofte* pide* pizza* burger* mcdonald* dominos kfc simit* pastane* borek* yemek yeme eating_out dining',
    ],
    [
      'groceries',
      'migros bim a101 a_101 sok carrefour* macrocenter hakmar tarim_kredi metro_market metro_gros* getir istegelsin market* supermarket* hipermarket* gida bakkal* manav* kasap* firin* sarkuteri* kuruyemis* pazari yiyecek groceries food',
    ],
    [
      'bills',
      'elektrik dogalgaz* dogal_gaz su iski aski izsu buski igdas baskentgaz izmirgaz enerjisa bedas ck_bogazici turkcell vodafone turk_telekom ttnet superonline turknet turksat fatura* bills utilities communications',
    ],
    [
      'transport',
      'istanbulkart belbim ankarakart izmirim kentkart metro metrobus marmaray tramvay* otobus* dolmus* vapur taksi taksisi bitaksi uber marti tcdd obilet ulasim* transport* taxi',
    ],
    [
      'clothing',
      'giyim* ayakkabi* lc_waikiki lcw defacto koton zara boyner flo mavi_jeans decathlon gratis watsons rossmann kuafor* berber* kozmetik* clothes clothing',
    ],
    [
      'homeGoods',
      'ikea mobilya* beyaz_esya zuccaciye* hali arcelik beko vestel teknosa mediamarkt media_markt karaca english_home madame_coco elektronik',
    ],
    [
      'leisure',
      'sinema* cineverse tiyatro* konser* biletix passo otel oteli hotel hostel tatil* thy pegasus ajet booking airbnb steam* playstation eglence seyahat entertainment travel',
    ],
    ['gifts', 'bagis* hediye* cicek* kizilay losev darussafaka zekat gift*'],
  ],
};

const patternsFor = (flow: Flow) =>
  WORDS[flow].map(([id, words]) => {
    const choices = words.replaceAll(' ', '|').replaceAll('_', '[ .-]').replaceAll('*', '[a-z]*');
    return [id, new RegExp(`\\b(?:${choices})(?![a-z])`)] as const;
  });
const PATTERNS = { income: patternsFor('income'), expense: patternsFor('expense') };

export const commonCategory = (folded: string, flow: Flow): DefaultCategoryId | undefined =>
  PATTERNS[flow].find(([, pattern]) => pattern.test(folded))?.[0];
