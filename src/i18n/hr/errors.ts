export const errors = {
  unknown: 'Došlo je do pogreške na našoj strani. Pokušajte ponovno.',
  network: 'Peron nije dostupan. Provjerite vezu i pokušajte ponovno.',
  timeout: 'Peron predugo ne odgovara. Pokušajte ponovno.',
  same_station: 'Odaberite dva različita kolodvora',
  date_out_of_range: 'Odaberite datum od danas do 30 dana unaprijed',
  station_not_found: 'Ne poznajemo taj kolodvor. Možda je preimenovan.',
  timetable_not_published: 'Vozni red za taj datum još nije objavljen.',
};
