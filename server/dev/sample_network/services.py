"""The invented train services of the sample network. Station names are real."""

from dataclasses import dataclass
from datetime import time
from enum import IntEnum

EVERY_DAY = frozenset(range(7))
MONDAY_WEDNESDAY_FRIDAY = frozenset({0, 2, 4})


class RouteType(IntEnum):
    RAIL = 2
    BUS = 3


@dataclass(frozen=True)
class Service:
    """Trains that run along `path` in both directions at a fixed interval, around the clock.

    Outbound trains are numbered `first_number`, `first_number + 2` and so on, and inbound
    trains take the numbers in between.
    """

    first_number: int
    path: tuple[str, ...]
    first_departure: time
    interval_hours: float
    is_fast: bool = False
    weekdays: frozenset[int] = EVERY_DAY
    route_type: RouteType = RouteType.RAIL


def split_names(names: str) -> tuple[str, ...]:
    return tuple(names.split(", "))


ZAGREB = ("Zagreb Glavni kolodvor",)

TO_DUGA_RESA = ZAGREB + split_names(
    "Remetinec, Hrvatski Leskovac, Zdenčina, Jastrebarsko, Draganići, Karlovac, Duga Resa"
)
TO_OSTARIJE = TO_DUGA_RESA + split_names("Generalski Stol, Oštarije")
OGULIN_RIJEKA = split_names("Ogulin, Vrbovsko, Moravice, Delnice, Fužine, Škrljevo, Rijeka")
OSTARIJE_KNIN = split_names("Oštarije, Plaški, Vrhovine, Perušić, Gospić, Gračac, Knin")
KNIN_SPLIT = split_names("Knin, Drniš, Perković, Kaštel Stari, Solin, Split")
TO_SPLIT = TO_OSTARIJE + OSTARIJE_KNIN[1:] + KNIN_SPLIT[1:]

TO_DUGO_SELO = ZAGREB + split_names("Maksimir, Sesvete, Dugo Selo")
TO_NOVSKA = TO_DUGO_SELO + split_names("Ivanić Grad, Novoselec, Popovača, Kutina, Novska")
NOVSKA_VINKOVCI = split_names(
    "Novska, Okučani, Nova Gradiška, Nova Kapela-Batrina, Slavonski Brod, Strizivojna-Vrpolje, "
    "Vinkovci"
)
TO_VUKOVAR = (*TO_NOVSKA, *NOVSKA_VINKOVCI[1:], "Vukovar")
TO_KOPRIVNICA = TO_DUGO_SELO + split_names("Vrbovec, Križevci, Koprivnica")
KOPRIVNICA_OSIJEK = split_names(
    "Koprivnica, Đurđevac, Kloštar, Virovitica, Slatina, Našice, Bizovac, Osijek"
)
SLAVONSKI_BROD_OSIJEK = split_names("Slavonski Brod, Strizivojna-Vrpolje, Đakovo, Osijek")

TO_ZAPRESIC = ZAGREB + split_names("Zagreb Zapadni Kolodvor, Vrapče, Podsused Stajalište, Zaprešić")
TO_CAKOVEC = TO_ZAPRESIC + split_names("Zabok, Zlatar Bistrica, Novi Marof, Varaždin, Čakovec")
HARMICA_DUGO_SELO = ("Harmica", "Savski Marof", *TO_ZAPRESIC[::-1], *TO_DUGO_SELO[1:])

# Fast trains call only at these stations and at both ends of their path.
MAIN_STATIONS = frozenset(
    ZAGREB
    + split_names(
        "Jastrebarsko, Karlovac, Oštarije, Ogulin, Moravice, Delnice, Vrhovine, Gospić, Gračac, "
        "Knin, Perković, Kaštel Stari, Dugo Selo, Ivanić Grad, Kutina, Novska, Nova Gradiška, "
        "Slavonski Brod, Strizivojna-Vrpolje, Vinkovci, Vrbovec, Križevci, Koprivnica, "
        "Virovitica, Slatina, Našice, Zabok, Varaždin, Opatija-Matulji"
    )
)

# Trains wait here for connections.
JUNCTIONS = frozenset(
    ZAGREB + split_names("Karlovac, Ogulin, Knin, Slavonski Brod, Vinkovci, Koprivnica, Varaždin")
)

SERVICES = (
    # International
    Service(200, TO_KOPRIVNICA, time(4, 35), 12, is_fast=True),
    Service(480, split_names("Rijeka, Opatija-Matulji, Šapjane"), time(1, 7), 6, is_fast=True),
    # Fast
    Service(521, TO_SPLIT, time(1, 49), 4, is_fast=True),
    Service(577, TO_KOPRIVNICA + KOPRIVNICA_OSIJEK[1:], time(0, 30), 4, is_fast=True),
    Service(700, TO_OSTARIJE + OGULIN_RIJEKA, time(1, 12), 3, is_fast=True),
    Service(739, TO_VUKOVAR, time(0, 24), 2, is_fast=True),
    Service(790, TO_CAKOVEC, time(3, 18), 6, is_fast=True),
    # Overnight
    Service(1821, TO_SPLIT, time(22, 35), 24, is_fast=True),
    # Regional
    Service(2009, NOVSKA_VINKOVCI, time(0, 41), 3),
    Service(2101, TO_NOVSKA, time(1, 17), 2),
    Service(2200, TO_KOPRIVNICA, time(0, 42), 2),
    Service(
        2301,
        TO_DUGO_SELO + split_names("Vrbovec, Bjelovar"),
        time(7, 5),
        8,
        weekdays=MONDAY_WEDNESDAY_FRIDAY,
    ),
    Service(2701, split_names("Vinkovci, Županja"), time(3, 36), 6),
    Service(2801, split_names("Vinkovci, Osijek"), time(2, 10), 4),
    Service(3012, TO_CAKOVEC, time(1, 31), 2),
    Service(3605, split_names("Varaždin, Ludbreg, Koprivnica"), time(2, 22), 4),
    Service(4066, (*TO_OSTARIJE, "Ogulin"), time(0, 43), 4),
    Service(4100, TO_DUGA_RESA, time(0, 28), 0.5),
    Service(4602, OGULIN_RIJEKA, time(1, 54), 3),
    Service(4710, split_names("Pula, Vodnjan, Kanfanar, Pazin, Lupoglav, Buzet"), time(0, 50), 2),
    Service(5115, ZAGREB + split_names("Velika Gorica, Lekenik, Sisak"), time(1, 46), 2),
    Service(5500, KNIN_SPLIT, time(2, 13), 3),
    Service(5712, OSTARIJE_KNIN, time(5, 20), 8),
    Service(5810, split_names("Šibenik, Perković, Drniš, Knin"), time(3, 2), 4),
    Service(6024, KOPRIVNICA_OSIJEK, time(1, 9), 4),
    Service(6300, SLAVONSKI_BROD_OSIJEK, time(0, 56), 3),
    # Bus
    Service(7800, split_names("Lupoglav, Rijeka"), time(2, 40), 6, route_type=RouteType.BUS),
    # Suburban
    Service(8001, HARMICA_DUGO_SELO, time(0, 6), 1),
)
