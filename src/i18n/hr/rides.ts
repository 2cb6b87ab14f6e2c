export const rides = {
  start: 'U ovom sam vlaku',
  active: 'U ovom ste vlaku',
  end: 'Završi vožnju',
  yourRide: 'Vaša vožnja',
  ended: 'Vožnja je završena',
  offlineNote: 'Za potvrdu vožnje potrebna je veza',
  activeOfflineNote: 'U ovom ste vlaku. Za objavu je potrebna veza.',
  replacesRide: 'Time završava vaša vožnja vlakom {{number}}',
  confirmTitle: 'Potvrdite vožnju',
  privacy: 'Drugi putnici nikad ne vide vašu lokaciju',
  checking: 'Provjeravamo…',
  allowLocation: 'Dopusti lokaciju',
  openSettings: 'Otvori postavke',
  showTrain: 'Natrag na vlak',
  retryNear: 'Pokušajte ponovno blizu kolodvora {{station}}.',
  suspendedUntil: 'Ne možete potvrđivati vožnje ni objavljivati dojave do {{date}} u {{time}}.',
  failedTitle: 'Potvrda vožnje nije uspjela',
  states: {
    locating: {
      title: 'Tražimo vašu lokaciju',
      message: 'Provjeravamo jeste li blizu ovog vlaka. To traje nekoliko sekundi.',
    },
    confirmed: {
      title: 'U ovom ste vlaku',
      message: 'Do kraja vožnje možete drugim putnicima javljati kako je u vlaku.',
    },
    ended: {
      title: 'Vaša je vožnja završila',
      message: 'Dojave možete objavljivati samo tijekom vožnje.',
    },
    denied: {
      title: 'Potrebna je vaša lokacija',
      message: 'Bez nje ne možemo potvrditi da ste u ovom vlaku. Peron je provjerava samo jednom.',
    },
    blocked: {
      title: 'Peron nema pristup lokaciji',
      message: 'Bez nje ne možemo potvrditi da ste u ovom vlaku. Dopustite pristup u postavkama.',
    },
    approximate: {
      title: 'Potrebna je točna lokacija',
      message:
        'Peron ima samo vašu približnu lokaciju, koja može odstupati kilometrima. Uključite točnu lokaciju u postavkama.',
    },
    noPosition: {
      title: 'Nismo pronašli vašu lokaciju',
      message: 'Provjerite jesu li lokacijske usluge uključene ili priđite bliže prozoru.',
    },
    offline: {
      title: 'Niste povezani',
      message: 'Za potvrdu vožnje potrebna je veza. Nastavit ćemo čim se ponovno povežete.',
    },
    signedOut: {
      title: 'Prijavite se za potvrdu vožnje',
      message: 'Dojave šalju samo prijavljeni putnici koji su u vlaku.',
    },
  },
  refusalTitles: {
    ride_too_far: 'Čini se da niste u ovom vlaku',
    train_not_departed: 'Vlak još nije krenuo',
    train_finished: 'Vlak je stigao na odredište',
    train_cancelled: 'Vlak je otkazan',
    train_not_found: 'Nismo pronašli ovaj vlak',
    ride_expired: 'Prekasno je za potvrdu',
    user_suspended: 'Vaš je račun suspendiran',
  },
};
