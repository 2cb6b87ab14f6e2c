export const errors = {
  unknown: 'Došlo je do pogreške na našoj strani. Pokušajte ponovno.',
  network: 'Peron nije dostupan. Provjerite vezu i pokušajte ponovno.',
  timeout: 'Peron predugo ne odgovara. Pokušajte ponovno.',
};
