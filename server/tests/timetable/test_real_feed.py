"""Searches on a real HŽPP feed, against results that were computed independently."""

import json
from datetime import date, time
from itertools import groupby
from operator import itemgetter

from sqlalchemy import text

from peron.clock import get_instant
from peron.feeds.download import Download
from peron.timetable.importer import import_timetable


async def test_search_matches_every_expected_case(
    real_feed_directory, session_factory, client, clock, monkeypatch
):
    # Each import is searched on its own date only, and writing the other 30 takes most of its time.
    monkeypatch.setattr("peron.timetable.importer.FUTURE_DAY_COUNT", 1)
    download = Download((real_feed_directory / "hzpp-gtfs-2026-04-23.zip").read_bytes())
    cases = json.loads((real_feed_directory / "expected-direct-trips.json").read_text())
    get_date = itemgetter("date")

    actual_trips = {}
    for date_text, date_cases in groupby(sorted(cases, key=get_date), key=get_date):
        clock.set_time(get_instant(date.fromisoformat(date_text), time(12)))
        async with session_factory.begin() as session:
            # Ending the previous window's trains would double the time of each import.
            await session.execute(text("TRUNCATE train, stop_time CASCADE"))
            await import_timetable(session, download, clock.now())
        for case in date_cases:
            parameters = {name: case[name] for name in ("from", "to", "date")}
            response = await client.get("/timetable", params=parameters)
            actual_trips[case["description"]] = [
                {name: trip[name] for name in ("number", "schedDep", "schedArr")}
                for trip in response.json()["trips"]
            ]

    assert actual_trips == {case["description"]: case["trips"] for case in cases}
