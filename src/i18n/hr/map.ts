export const map = {
  legend: { success: '≤5', warning: '6–20', danger: '>20 min', neutral: 'Zastarjelo' },
  spokenLegend:
    'Zeleni vlakovi kasne do 5 minuta, žuti od 6 do 20, a crveni više od 20. Za sive nema svježih podataka.',
  locate: 'Prikaži moju lokaciju',
  userPosition: 'Vaša lokacija',
  locationNotPermitted: 'Dopustite pristup lokaciji kako biste se vidjeli na karti.',
  locationUnavailable: 'Ne možemo odrediti gdje ste. Provjerite je li lokacija uključena.',
  openSettings: 'Postavke',
  loading: 'Tražimo vlakove…',
  offline: 'Za prikaz vlakova potrebna je veza.',
  error: 'Učitavanje vlakova nije uspjelo.',
  livePosition: 'Procijenjeni položaj · {{time}}',
  scheduledPosition: 'Položaj procijenjen prema voznom redu',
  viewTrain: 'Prikaži vlak',
};
