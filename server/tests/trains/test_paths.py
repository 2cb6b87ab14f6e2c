import pytest

from peron.trains.paths import Coordinates, PathFinder, get_distance_meters

LOCAL = ("a", "b", "c", "d", "e")
DETOUR = ("a", "u", "v", "w", "x", "y", "e")


def test_stations_between_come_from_the_train_with_the_most_stops():
    path_finder = PathFinder([("a", "d"), ("a", "c", "d"), LOCAL])

    assert path_finder.find_stations_between("a", "d") == ("b", "c")


def test_train_in_the_opposite_direction_supplies_the_stations():
    assert PathFinder([LOCAL]).find_stations_between("d", "a") == ("c", "b")


def test_path_is_built_hop_by_hop():
    path = PathFinder([LOCAL, DETOUR]).build_path(("a", "c", "e"))

    assert path == (list(LOCAL), [0, 2, 4])


def test_one_degree_of_latitude_is_111_km():
    distance = get_distance_meters(Coordinates(45, 16), Coordinates(46, 16))

    assert distance == pytest.approx(111_195, abs=1)
