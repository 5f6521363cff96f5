/** Invented layouts that are not among the samples. */
import { dayAt } from '@evcek/core';
import { statementBytes } from '@evcek/dev/statementFiles';
import { linesOf, read } from './reading';

const LAYOUTS: [name: string, file: string, lines: string[]][] = [
  [
    'an account with the time in its own column',
    `Hesap Hareketleri
     Müşteri Adı:;DENİZ ÖRNEK
     Şube / Hesap No:;0412 / 55667788 TL
     Tarih;Saat;İşlem;Kanal;Referans No;Açıklama;İşlem Tutarı;Bakiye
     14/03/2027;18:02:11;Para Çekme;ATM;99812;ATM PARA ÇEKME 0441;-2.000,00;7.145,50
     13/03/2027;09:30:00;Para Gönder;Mobil;99811;GİDEN FAST - DENİZ ÖRNEK;-5.000,00;9.145,50
     02/03/2027;12:00:41;Diğer;POS;99810;BİM BİRLEŞİK MAĞAZALAR;-854,50;14.145,50
     01/03/2027;08:00:00;Diğer;Sistem;99809;GELEN EFT - KUM LTD;15.000,00;15.000,00`,
    [
      'cash 2027-03-14 200000',
      'transfer 2027-03-13 500000',
      'expense 2027-03-02 85450',
      'income 2027-03-01 1500000',
    ],
  ],
  [
    'a column named Borç/Alacak that holds a letter',
    `TARİH;SAAT;TUTAR;BAKİYE;BORÇ/ALACAK;AÇIKLAMA;FİŞ/DEKONT NO
     01.03.2027;10:15;1,234.56;8,765.44;B;KIRTASİYE;1001
     02.03.2027;10:16;300.00;9,065.44;A;HAVALE KUM LTD;1002`,
    ['expense 2027-03-01 123456', 'income 2027-03-02 30000'],
  ],
  [
    'seventeen columns, some cut short, with a card number',
    `HESAP NO;FİŞ NO;HAREKET TARIH;İŞLEM TARİHİ;KART NO;İŞLEM;TUTAR;BAKİYE;KANAL;İŞLEM NO;REFERANS;HAVALE;REF NO;TCKN;VKN;B/A;AÇIKLAMA
     00158007;12;03.03.2027 14:20;03.03.2027;4111********0101;POS Alışveriş;-420,10;579,90;POS;20270001;;;;;;B;A101 ÇANKAYA
     00158007;13;04.03.2027 09:00;04.03.2027;;Gelen FAST;1.000,00;1.579,90;MOBİL;20270002;;;;;;A;BORÇ GERİ ÖDEMESİ`,
    ['expense 2027-03-03 42010', 'income 2027-03-04 100000'],
  ],
  [
    'two columns, the unused one 0 and the debits negative',
    `İşl. Tar.,Valör,Açıklama,Borç,Alacak,Bakiye
     2027-03-05,2027-03-08,FIRIN,"-45,00","0,00","955,00"
     2027-03-06,2027-03-08,FIRIN İADE,"0,00","45,00","1.000,00"
     ,,TOPLAM,"-45,00","45,00",`,
    ['expense 2027-03-05 4500', 'refund 2027-03-06 4500'],
  ],
  [
    'English amounts over a total in Turkish spelling',
    `Tarih,Fiş No,Açıklama,İşlem Tutarı,Bakiye
     05.03.2027,F2,KASAP,"-1,234.56","765.44"
     04.03.2027,F1,MAAŞ,"2,000.00","2,000.00"
     ,,,"Borç:-1.234,56","Alacak:2.000,00"`,
    ['expense 2027-03-05 123456', 'income 2027-03-04 200000'],
  ],
  [
    'amounts with no sign, which the balance gives',
    `Tarih;Açıklama;Tutar;Bakiye
     01.03.2027;DEVREDEN BAKİYE;;1.000,00
     02.03.2027;KUM LTD;500,00;1.500,00
     03.03.2027;ÇAKIL LTD;200,00;1.300,00
     04.03.2027;TAŞ LTD;50,00;1.250,00`,
    [
      'carried 2027-03-01 0',
      'income 2027-03-02 50000',
      'expense 2027-03-03 20000',
      'expense 2027-03-04 5000',
    ],
  ],
  [
    'a card whose credits have a plus, with a dash for a date',
    `Kredi Kartı Ekstresi
     İşlem Tarihi;İşlemler;Sektör;Tutar;Kart No;Puan
     -;ÖNCEKİ DÖNEM HESAP ÖZETİ BORCU;;4.000,00 TL;;
     02/03/2027;ÖDEME-İNTERNET BANKACILIĞI;;+4.000,00 TL;4506 **** **** 7788;0
     14/03/2027;KOTON;Giyim;1.234,56 TL;4506 **** **** 7788;12
     16/03/2027;KOTON;Giyim;+234,56 TL;4506 **** **** 7788;0
     -;DÖNEM FAİZİ;;18,20 TL;;`,
    [
      'carried null 400000',
      'cardPayment 2027-03-02 400000',
      'expense 2027-03-14 123456',
      'refund 2027-03-16 23456',
      'noDate null 1820',
    ],
  ],
  [
    'a card with the shop under İşlem and a currency on each row',
    `Kart No;Tarih;İşlem;Açıklama;Tutar;Döviz;Bonus
     5200 **** **** 1234;03.03.2027;OPET;;900,00;TL;1,20
     5200 **** **** 1234;04.03.2027;BOOKING;;80,00;EUR;0`,
    ['expense 2027-03-03 90000', 'foreign 2027-03-04 8000'],
  ],
  [
    'a card with pending rows first',
    `1111 **** **** 2222 Numaralı Kart Dönem İçi İşlemleri
     Açık Provizyon - TL
     Tarih;İşlem;Etiket;Bonus;Tutar(TL)
     19/03/2027;STARBUCKS;Yeme / İçme;;-190,00
     Dönemiçi İşlemler - TL
     Tarih;İşlem;Etiket;Bonus;Tutar(TL)
     17/03/2027;NAKİT AVANS;;;-1.000,00
     17/03/2027;NAKİT AVANS ÜCRETİ;;;-10,00`,
    ['pending 2027-03-19 19000', 'cash 2027-03-17 100000', 'expense 2027-03-17 1000'],
  ],
  [
    'a card with a summary across the top, and a column for each currency',
    `Hesap Kesim Tarihi;Son Ödeme Tarihi;Dönem Borcu;Asgari Ödeme Tutarı
     20.03.2027;30.03.2027;350,00;140,00
     İşlem Tarihi;Açıklama;TL Tutar;USD Tutar
     5 Mart 2027;TOPLAM GIDA;350,00;
     6 Mart 2027;CLOUD INC;;14,99`,
    ['expense 2027-03-05 35000', 'foreign 2027-03-06 1499'],
  ],
  [
    'an account in dollars, which only its title says',
    `IBAN;TR00 0000 0000 0000 0000 0000 42
     Döviz Cinsi;USD
     Tarih;Açıklama;Tutar;Bakiye
     05.03.2027;SWIFT;1.200,00;1.200,00`,
    ['foreign 2027-03-05 120000'],
  ],
  [
    'a title with a street, and a remark on pending rows',
    `Hesap Şubesi;Bağdat Cad. Şubesi
     Bekleyen Provizyon;0
     Provizyondaki işlemler bakiyeye yansımaz.
     Tarih;Açıklama / Referans;Tutar
     05.03.2027;MANAV;-80,00`,
    ['expense 2027-03-05 8000'],
  ],
  [
    'a card that gives each row both a type and a sign',
    `Kredi Kartı Hareketleri
     Tarih;İşlem Tipi;İşyeri;Tutar
     ${'05.03.2027;Harcama;MANAV;80,00\n'.repeat(4)}06.03.2027;İade;MANAV;-80,00
     07.03.2027;Ödeme;MOBİL;-900,00`,
    [
      ...Array(4).fill('expense 2027-03-05 8000'),
      'refund 2027-03-06 8000',
      'cardPayment 2027-03-07 90000',
    ],
  ],
  [
    'numbers as a program prints them',
    `Date,Payee,Amount
     2027-03-05,Rent,-1.25E4
     2027-03-06,Bread,-12.300000000001`,
    ['expense 2027-03-05 1250000', 'expense 2027-03-06 1230'],
  ],
  [
    'Borç and Alacak under a merged Tutar',
    `Tarih;Açıklama;Tutar;
     ;;Borç;Alacak
     05.03.2027;MANAV;80,00;
     06.03.2027;KUM LTD;;500,00`,
    ['expense 2027-03-05 8000', 'income 2027-03-06 50000'],
  ],
  [
    'no header',
    `1;13.03.2027;950,00;MANAV;-50,00
     2;14.03.2027;1.950,00;KUM LTD;1.000,00
     3;15.03.2027;1.800,00;KASAP;-150,00`,
    ['expense 2027-03-13 5000', 'income 2027-03-14 100000', 'expense 2027-03-15 15000'],
  ],
  [
    'a header in words that we do not know',
    `Ne vakit;Nerede;Kaç para
     13.03.2027;Manav;50
     14.03.2027;Kasap;150,5`,
    ['expense 2027-03-13 5000', 'expense 2027-03-14 15050'],
  ],
  [
    'Spendee',
    `Date,Wallet,Type,Category name,Amount,Currency,Note,Labels,Author
     2027-03-05T22:41:34+00:00,Cash,Expense,Food & Drink,-12.50000000,TRY,Simit,,Me
     2027-03-06T10:41:34+00:00,Cash,Income,Salary,9000.00000000,TRY,,,Me
     2027-03-07T10:41:34+00:00,Cash,Outgoing Transfer,,-100.00000000,TRY,,,Me`,
    [
      `expense ${dayAt(Date.UTC(2027, 2, 5, 22, 41))} 1250`,
      'income 2027-03-06 900000',
      'transfer 2027-03-07 10000',
    ],
  ],
  [
    'Cashew',
    `account,amount,currency,title,note,date,income,type,category name,subcategory name,color,icon
     Bank,-12.5,TRY,Simit,sabah,2027-03-05 08:41:34.000,false,null,Dining,,0xff,a.png
     Bank,9000.0,TRY,Maaş,,2027-03-06 08:41:34.000,true,repetitive,Income,,0xff,b.png
     Euro,-3.0,EUR,Kahve,,2027-03-07 08:41:34.000,false,null,Dining,,0xff,a.png`,
    ['expense 2027-03-05 1250', 'income 2027-03-06 900000', 'foreign 2027-03-07 300'],
  ],
  [
    'Actual',
    `Account,Date,Payee,Notes,Category,Amount,Split_Amount,Cleared
     Bank,2027-03-01,Starting Balance,,Starting Balances,5000,0,Cleared
     Bank,2027-03-05,Migros,(SPLIT INTO 2),,0,-112.5,Cleared
     Bank,2027-03-05,Migros,(SPLIT 1 OF 2),Food,-100,0,Cleared
     Bank,2027-03-05,Migros,(SPLIT 2 OF 2),General,-12.5,0,Not cleared
     Bank,2027-03-06,Cash,,,-200,0,Cleared
     Cash,2027-03-06,Bank,,,200,0,Cleared`,
    [
      'carried 2027-03-01 500000',
      'zero 2027-03-05 0',
      'expense 2027-03-05 10000',
      'expense 2027-03-05 1250',
      'transfer 2027-03-06 20000',
      'transfer 2027-03-06 20000',
    ],
  ],
  [
    'Wallet',
    `account;category;currency;amount;ref_currency_amount;type;payment_type;payment_type_local;note;date;gps_latitude;warranty_in_month;transfer;payee;labels;envelope_id;custom_category
     Cash;Groceries;TRY;12,50;12,50;Expenses;CASH;Nakit;Ekmek;2027-03-05 08:41:34;;0;false;;;1000;false
     Cash;Wage;TRY;900,00;900,00;Income;TRANSFER;Havale;;2027-03-06 08:41:34;;0;false;;;10000;false
     Cash;Other;TRY;50,00;50,00;Expenses;CASH;Nakit;;2027-03-07 08:41:34;;0;true;;;20001;false`,
    ['expense 2027-03-05 1250', 'income 2027-03-06 90000', 'transfer 2027-03-07 5000'],
  ],
];

test.each(LAYOUTS)('reads %s', async (_, file, lines) => {
  expect(await linesOf(file)).toEqual(lines);
});

test('finds a value that sits one column off its header', async () => {
  const rows = [
    ['Kredi Kartı Ekstresi'],
    ['İşlem Tarihi', '', 'İşlem Açıklaması', '', 'Tutar', '', 'Taksit'],
    ['13/03/2027', '', 'MANAV', '', '80.00 TL'],
    ['14/03/2027', '', 'KASAP', '1,250.00 TL'],
    ['15/03/2027', '', 'FIRIN', '', '', '20.00 TL'],
  ];
  expect(await linesOf(statementBytes(rows, 'xls'))).toEqual([
    'expense 2027-03-13 8000',
    'expense 2027-03-14 125000',
    'expense 2027-03-15 2000',
  ]);
});

test('reads HTML with headings between its tables, spans and open tags', async () => {
  const table = (row: string) =>
    `<table><tr><th>Tarih<th colspan=2>A&ccedil;&#305;klama<th>Tutar<tr>${row}</table>`;
  const { lines } =
    await read(`<html><h2>Vadesiz TL</h2>${table('<td>13.03.2027<td colspan=2>&Ccedil;AY<br>OCAĞI<td>-20,00')}
    <h2>Vadesiz EUR</h2>${table('<td>14.03.2027<td colspan=2>HOTEL<td>-90,00')}`);
  expect(lines.map(({ kind, text }) => `${kind} ${text}`)).toEqual([
    'expense ÇAY OCAĞI',
    'foreign HOTEL',
  ]);
});

describe('a column is decided once', () => {
  const file = (...rows: string[]) => ['Tarih;Açıklama;Tutar;Bakiye', ...rows].join('\n');

  test('one day above 12 decides the order of every date', async () => {
    const { lines, layouts } = await read(file('03/02/2027;A;-1', '03/25/2027;B;-2'));
    expect([lines[0].date, layouts[0].doubts]).toEqual(['2027-03-02', []]);
  });

  test('dates that can be read two ways are shown both ways, and the answer counts', async () => {
    const text = file('03/02/2027;A;-1', '04/02/2027;B;-2');
    const [{ key, doubts }] = (await read(text)).layouts;
    expect(doubts).toEqual([
      {
        about: 'order',
        cell: '03/02/2027',
        readings: { dayFirst: '2027-02-03', monthFirst: '2027-03-02' },
      },
    ]);
    expect(await linesOf(text, { corrections: { [key]: { order: 'monthFirst' } } })).toEqual([
      'expense 2027-03-02 100',
      'expense 2027-04-02 200',
    ]);
  });

  test('1,250 is in doubt alone, and not beside an amount or a balance that shows the mark', async () => {
    const alone = await read(file('01.03.2027;A;-1,250'));
    expect(alone.layouts[0].doubts).toMatchObject([{ readings: { ',': 125, '.': 125000 } }]);
    for (const rows of [
      ['01.03.2027;A;-1,250', '02.03.2027;B;-7.5'],
      ['01.03.2027;A;-1,250;750', '02.03.2027;B;1,000;1750'],
    ]) {
      const { lines, layouts } = await read(file(...rows));
      expect([lines[0].amountMinor, layouts[0].doubts]).toEqual([125000, []]);
    }
  });

  test('a list with no signs and no telling words asks which way the money went', async () => {
    const { layouts } = await read('Tarih;Açıklama;Tutar\n01.03.2027;KUM LTD;500');
    expect(layouts[0].doubts).toEqual([{ about: 'outSign', text: 'KUM LTD', minor: 50000 }]);
  });

  test('an account with more coming in than going out is not taken for a card', async () => {
    expect(
      await linesOf(
        'Tarih;Açıklama;Tutar\n01.03.2027;KUM LTD;500\n02.03.2027;MAAŞ;900\n03.03.2027;MANAV;-50'
      )
    ).toEqual(['income 2027-03-01 50000', 'income 2027-03-02 90000', 'expense 2027-03-03 5000']);
  });

  test('the balance shows where a row is missing', async () => {
    const { layouts } = await read(
      file('01.03.2027;A;-10;90', '02.03.2027;B;-20;70', '04.03.2027;D;-5;35', '05.03.2027;E;-5;30')
    );
    expect(layouts[0].balanceBreaks).toEqual([4]);
  });
});

test('no row with an amount is dropped', async () => {
  expect(
    await linesOf(`01.03.2027,ABOVE THE HEADER,-5
      Tarih,Açıklama,Tutar
      31.02.2027,NO SUCH DAY,-10
      ,NO DAY,-20
      03.03.2027,WORDS,yirmi
      04.03.2027,COMMA WITHOUT QUOTES,-27,50
      05.03.2027,TOO MUCH,-1000000000
      06.03.2027,GOOD,-30`)
  ).toEqual([
    'outside null 0',
    'badDate null 1000',
    'noDate null 2000',
    'badAmount 2027-03-03 0',
    'badAmount 2027-03-04 0',
    'badAmount 2027-03-05 0',
    'expense 2027-03-06 3000',
  ]);
});
