export const profile = {
  title: 'Profil',
  offline: 'Niste povezani. Za promjene računa potrebna je internetska veza.',
  guestTitle: 'Niste prijavljeni',
  signInWithEmail: 'Prijavi se e-poštom',
  signedInWith: { google: 'Prijava putem Googlea', apple: 'Prijava putem Applea' },
  noName: 'Odaberite ime',
  editName: 'Promijeni ime za prikaz',
  suspended: 'Ne možete potvrđivati vožnje ni objavljivati dojave do {{date}}.',
  delayAlertsOn: 'Upozorenja o kašnjenju',
  cancellationAlertsOn: 'Upozorenja o otkazivanju',
  noticeAlertsOn: 'Upozorenja o novim obavijestima',
  alertsNote: 'Upozorenja stižu dok je Peron otvoren.',
  languages: { hr: 'Hrvatski', en: 'English' },
  signOut: 'Odjavi se',
  signOutTitle: 'Želite li se sada odjaviti?',
  signOutMessage:
    'Izgubit ćete promjene spremljenih vlakova i ruta koje još nisu sinkronizirane. Sve ostalo ostaje na vašem računu.',
  signOutConfirm: 'Svejedno se odjavi',
  signedOut: 'Odjavljeni ste',
  delete: 'Izbriši račun',
  deleteTitle: 'Izbrisati račun?',
  deleteMessage:
    'Vaš profil, spremljeni vlakovi, rute i vožnje trajno se brišu. Dojave ostaju s potpisom „bivši putnik” i ne mogu se povezati s vama.',
  deleteConfirm: 'Trajno izbriši',
  deleted: 'Vaš je račun izbrisan',
  disclaimer:
    'Peron je projekt zajednice. Nije službena aplikacija HŽ Putničkog prijevoza ni HŽ Infrastrukture.',
  accountId: 'ID računa\n{{id}}',
  storedData: 'Što Peron pohranjuje',
  credits: 'Izvori podataka',
  topics: {
    guest: {
      title: 'Bez prijave',
      text: 'Nemate profil. Nedavne pretrage i kolodvori sa zvjezdicom čuvaju se samo na mobitelu.',
    },
    account: {
      title: 'Vaš račun',
      text: 'Ime za prikaz i jezik. Za prijavu čuvamo adresu e-pošte i nečitljiv zapis lozinke ili vaš identifikator kod Googlea odnosno Applea.',
    },
    favourites: {
      title: 'Spremljeni vlakovi i rute',
      text: 'Ono što ste spremili, postavke upozorenja i nedavna upozorenja.',
    },
    rides: {
      title: 'Vožnje i lokacija',
      text: 'Vlak i mjesto na kojem ste potvrdili vožnju. Nitko ih drugi ne vidi, a brišu se 7 dana nakon vožnje.',
    },
    reports: {
      title: 'Dojave',
      text: 'Vaše dojave (javno vidljive uz vaše ime za prikaz), dojave koje ste prijavili i eventualna suspenzija. Izbrišete li račun, dojave ostaju bez vašeg imena.',
    },
    timetable: {
      title: 'Vozni red i obavijesti',
      text: 'Objavljuje ih HŽ Putnički prijevoz na hzpp.hr.',
    },
    liveData: {
      title: 'Kašnjenja i položaji',
      text: 'Kašnjenja stižu iz izvora koji održava zajednica. Položaji su procjena na temelju kašnjenja, a ne GPS mjerenje.',
    },
    map: { title: 'Karta', text: 'Kartu prikazuje usluga Google Maps.' },
  },
};
