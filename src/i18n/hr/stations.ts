export const stations = {
  searchLabel: 'Pretraži kolodvore',
  starred: 'Označen zvjezdicom',
  noMatchTitle: 'Nema takvog kolodvora',
  noMatchMessage: 'Provjerite naziv ili upišite samo prvih nekoliko slova.',
  emptyTitle: 'Još nema kolodvora',
  emptyMessage: 'Vozni red se još učitava. Pokušajte ponovno za minutu.',
};
