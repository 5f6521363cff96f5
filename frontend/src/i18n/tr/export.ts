export const reports = {
  kind: 'Rapor türü',
  kinds: {
    monthly: 'Aylık rapor',
    yearly: 'Yıllık rapor',
  },
  contents: {
    monthly: 'Raporda ayın toplamları, kategori dağılımı ve tüm işlemler yer alır.',
    yearly: 'Raporda 12 ayın dökümü, yılın toplamları ve kategori dağılımı yer alır.',
  },
  generate: 'PDF oluştur',
  empty: 'Bu dönemde işlem yok.',
  neverMasked: 'Tutarlar PDF dosyasında gizlenmez.',
  account: 'Hesap',
  period: 'Dönem',
  madeOn: 'Rapor tarihi',
  basis:
    'Kalan, alınan gelir ile ödenen giderin farkıdır. Bekleyen işlemler toplamlara dahil değildir.',
  months: 'Aylara göre döküm',
  month: 'Ay',
  total: 'Toplam',
  categories: {
    income: 'Kategorilere göre gelir',
    expense: 'Kategorilere göre gider',
  },
  share: 'Pay',
  count: 'İşlem',
} as const;
