"""The real notices page of 2026-10-27 on the real timetable. Expected values are model-labelled."""

from datetime import date, time

import pytest
from sqlalchemy import select

from peron.clock import get_instant
from peron.feeds.download import Download
from peron.notices.jobs import poll_notices
from peron.notices.models import Notice
from peron.timetable.importer import import_timetable
from tests.builders import ZAGREB

# In page order: periods as month-day in 2026, severity, and the number of stations on each line.
EXPECTED_NOTICES = [
    ("10-19..10-30", "disrupted", [3]),
    ("11-02..11-26", "disrupted", [4]),
    ("11-13..11-16 11-27..11-30", "disrupted", [4, 2, 4]),
    ("11-02..12-05", "disrupted", [4]),
    ("10-12..11-11", "info", [2]),
    ("10-13..10-30", "disrupted", [3]),  # Novo Drnje is no stop.
    ("11-02..11-30", "disrupted", [3]),
    ("10-01..10-30", "disrupted", [2]),
    ("10-09..10-30", "disrupted", [2]),
    ("11-02..11-30", "disrupted", [2]),
    ("11-02..11-06", "disrupted", [2]),
    ("11-07..11-08", "disrupted", [2]),
    ("11-09..12-12", "disrupted", [2]),  # Golubovec: the body ends later than the title.
    ("10-01..10-31", "disrupted", [3]),
    ("11-02..11-30", "disrupted", [2]),
    ("10-27..10-27", "info", [2]),
    ("10-28..10-28", "disrupted", [2]),
    ("10-29..10-29 10-30..10-30", "info", [2]),
    ("10-19..11-06", "disrupted", [2]),
    ("11-09..11-12", "disrupted", [2]),
    ("11-08..11-08", "disrupted", [2]),
    ("10-01..10-30", "disrupted", [3]),
    ("11-02..11-30", "disrupted", [3]),
    ("10-26..10-30", "disrupted", [2]),
    ("11-02..11-06 11-09..11-12", "disrupted", [2]),
    ("11-23..12-12", "disrupted", [2]),
    ("10-05..10-30", "disrupted", [3]),  # Buzet: the body ends later than the title.
    ("11-02..11-30", "disrupted", [3]),
    ("10-27..10-30", "disrupted", [2]),
    ("11-03..12-01", "disrupted", [3]),
    ("10-27..12-12", "disrupted", [3]),  # No start date, so valid from when it was first seen.
    ("10-27..12-12", "disrupted", [3]),
]


@pytest.fixture
async def notices(real_feed_directory, session_factory, clock, client, feed_server, job_context):
    clock.set_time(get_instant(date(2026, 10, 27), time(12)))
    download = Download((real_feed_directory / "hzpp-gtfs-2026-04-23.zip").read_bytes())
    async with session_factory.begin() as session:
        await import_timetable(session, download, clock.now())
    page = (real_feed_directory / "hzpp-notices-2026-10-27.html").read_bytes()
    feed_server.set_response("/notices", page)
    await poll_notices(job_context)
    return {notice["id"]: notice for notice in (await client.get("/notices")).json()["notices"]}


def summarize_notice(notice):
    periods = " ".join(
        f"{period['validFrom'][:10]}..{period['validTo'][:10]}" for period in notice["periods"]
    )
    station_counts = [len(line["stations"]) for line in notice["lines"]]
    return periods.replace("2026-", ""), notice["severity"], station_counts


async def get_headings_by_number(client, notices, to_id):
    query = {"from": ZAGREB, "to": to_id, "date": "2026-10-30"}
    return {
        trip["number"]: {notices[notice_id]["heading"] for notice_id in trip["noticeIds"]}
        for trip in (await client.get("/timetable", params=query)).json()["trips"]
    }


async def test_every_notice_has_the_right_validity_severity_and_lines(session, notices):
    notice_ids = await session.scalars(select(Notice.id).order_by(Notice.page_index))

    assert [summarize_notice(notices[notice_id]) for notice_id in notice_ids] == EXPECTED_NOTICES


async def test_karlovac_closure_affects_rijeka_and_not_vinkovci(client, notices):
    heading = "Karlovac - Duga Resa - Ogulin"

    to_rijeka = await get_headings_by_number(client, notices, "rijeka")
    to_vinkovci = await get_headings_by_number(client, notices, "vinkovci")

    assert {heading in headings for headings in to_rijeka.values()} == {True}
    assert {heading in headings for headings in to_vinkovci.values()} == {False}


async def test_koprivnica_closures_affect_only_the_osijek_train_on_that_line(client, notices):
    closures = {"Vrbovec - Križevci - Koprivnica - Novo Drnje", "Kloštar - Koprivnica"}

    headings = await get_headings_by_number(client, notices, "osijek")

    assert closures <= headings["581"]
    assert not any("Koprivnica" in heading for heading in headings["1749"])
