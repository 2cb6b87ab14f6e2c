export const alerts = {
  channelName: 'Spremljeni vlakovi i rute',
  delay_one: 'Vlak {{number}} kasni {{count}} minutu',
  delay_few: 'Vlak {{number}} kasni {{count}} minute',
  delay_other: 'Vlak {{number}} kasni {{count}} minuta',
  cancellation: 'Vlak {{number}} je otkazan',
  notice: 'Nova obavijest: {{from}} → {{to}}',
  route: '{{from}} → {{to}}',
  view: 'Prikaži',
  allow: 'Dopusti obavijesti',
  openSettings: 'Otvori postavke',
  permissionDenied:
    'Peronu je isključeno slanje obavijesti na mobitel, pa ćete upozorenja vidjeti samo u aplikaciji.',
  settings: 'Postavke',
};
