export const favourites = {
  route: {
    save: 'Spremi rutu',
    isSaved: 'Spremljeno. Ukloni rutu',
    saved: 'Ruta je spremljena',
    removed: 'Ruta je uklonjena',
    limitReached: 'Možete spremiti najviše {{limit}} ruta. Uklonite jednu da biste dodali novu.',
    name: '{{from}} – {{to}}',
  },
  train: {
    save: 'Spremi vlak',
    isSaved: 'Spremljeno. Ukloni vlak',
    saved: 'Vlak je spremljen',
    removed: 'Vlak je uklonjen',
    limitReached: 'Možete spremiti najviše {{limit}} vlakova. Uklonite jedan da biste dodali novi.',
    name: 'Vlak {{number}}',
  },
  saved: 'Spremljeno',
  queued: '{{message}}. Sinkronizirat će se kad se ponovno povežete.',
  refused: 'Spremanje nije uspjelo: {{name}}. {{reason}}',
  undo: 'Poništi',
  savedRoutes: 'Spremljene rute',
  remove: 'Ukloni: {{name}}',
  alerts: {
    route: 'Upozorenja o novim obavijestima',
    train: 'Upozorenja o kašnjenju i otkazivanju',
  },
  spokenAlerts: 'Upozorenja: {{name}}',
};
