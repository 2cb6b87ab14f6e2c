from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from peron.notices.jobs import poll_notices
from tests.builders import ZAGREB, create_stations
from tests.notices.pages import build_item, get_notice_id

DELAYS = "<p>Moguća su kašnjenja.</p>"
SUSPENSION = "<p>Promet je obustavljen.</p>"


async def get_notices(client):
    return (await client.get("/notices")).json()


async def get_only_notice(client):
    [notice] = (await get_notices(client))["notices"]
    return notice


async def test_notice_has_every_field(client, session, poll_page):
    await create_stations(session)
    body = '<p>Voze autobusi: <a href="https://railway.test/popis">popis</a></p>'
    await poll_page(build_item("Zagreb GK - Novo Drnje - Karlovac (11. - 13.5.)", body))

    period = {"validFrom": "2026-05-11T00:00:00+02:00", "validTo": "2026-05-13T23:59:59+02:00"}
    stations = [
        {"id": ZAGREB, "name": "Zagreb Glavni kolodvor"},
        {"id": "karlovac", "name": "Karlovac"},
    ]
    assert await get_only_notice(client) == {
        "id": get_notice_id(1),
        "title": "Zagreb GK - Novo Drnje - Karlovac (11. - 13.5.)",
        "heading": "Zagreb GK - Novo Drnje - Karlovac",
        "body": "Voze autobusi: popis",
        "kind": "replacement_buses",
        "severity": "disrupted",
        "lineIds": [f"{ZAGREB}_karlovac"],
        "lines": [{"id": f"{ZAGREB}_karlovac", "stations": stations}],
        "links": [{"text": "popis", "url": "https://railway.test/popis"}],
        **period,
        "periods": [period],
        "firstSeenAt": "2026-05-12T07:00:00+02:00",
        "active": True,
    }


async def test_checked_at_is_null_before_the_first_poll(client):
    assert (await get_notices(client))["checkedAt"] is None


async def test_notice_with_an_unreadable_title_is_valid_from_when_it_was_first_seen(
    client, clock, poll_page
):
    await poll_page(build_item("Obavijest (45.13.)"))
    clock.advance_time(timedelta(days=1))
    await poll_page(build_item("Obavijest (45.13.)"))

    notice = await get_only_notice(client)

    assert (notice["validFrom"], notice["validTo"]) == ("2026-05-12T07:00:00+02:00", None)


async def test_lines_are_resolved_once_the_stations_are_imported(client, session, poll_page):
    await poll_page(build_item("Karlovac - Ogulin"))
    await create_stations(session)
    await poll_page(build_item("Karlovac - Ogulin"))

    assert (await get_only_notice(client))["lineIds"] == ["karlovac_ogulin"]


async def test_lines_never_come_from_the_body(client, session, poll_page):
    await create_stations(session)
    await poll_page(build_item("Obavijest", "<p>Karlovac - Ogulin</p>"))

    assert (await get_only_notice(client))["lines"] == []


async def test_notice_is_not_active_between_two_periods(client, poll_page):
    await poll_page(build_item("Knin - Split (9. - 11. i 13. - 15.5.)"))

    assert (await get_only_notice(client))["active"] is False


async def test_lingering_notice_keeps_its_year(client, clock, poll_page):
    await poll_page(build_item("Knin - Split (12.5.)"))
    clock.advance_time(timedelta(days=300))
    await poll_page(build_item("Knin - Split (12.5.)"))

    assert (await get_only_notice(client))["validTo"] == "2026-05-12T23:59:59+02:00"


async def test_edited_notice_gets_its_new_dates(client, poll_page):
    await poll_page(build_item("Knin - Split (12.5.)"))
    await poll_page(build_item("Knin - Split (12. - 20.5.)"))

    assert (await get_only_notice(client))["validTo"] == "2026-05-20T23:59:59+02:00"


@pytest.mark.parametrize("dates", ["", "(1. - 30.5.)", "(20. - 30.5.)"])
async def test_notice_ends_when_it_leaves_the_page(client, clock, poll_page, dates):
    other_item = build_item("Knin - Split", index=2)
    await poll_page(build_item(f"Pula - Pazin {dates}"), other_item)
    clock.advance_time(timedelta(hours=1))
    await poll_page(other_item)

    removed = (await get_notices(client))["notices"][-1]

    assert (removed["active"], removed["validTo"]) == (False, "2026-05-12T08:00:00+02:00")


async def test_notice_that_returns_to_the_page_is_active_again(client, poll_page):
    for index in (1, 2, 1):
        await poll_page(build_item("Knin - Split", index=index))

    notices = (await get_notices(client))["notices"]

    assert [notice["id"] for notice in notices if notice["active"]] == [get_notice_id(1)]


async def test_removed_notice_is_deleted_after_30_days(client, clock, poll_page):
    await poll_page(build_item("Pula - Pazin", index=1))
    await poll_page(build_item("Knin - Split", index=2))
    clock.advance_time(timedelta(days=31))
    await poll_page(build_item("Knin - Split", index=2))

    assert (await get_only_notice(client))["title"] == "Knin - Split"


async def test_notices_are_ordered_by_state_then_by_first_seen(client, clock, poll_page):
    titles = ["Old (12.5.)", "New (12.5.)", "Upcoming (20.5.)", "Expired (1.5.)"]
    for count in range(1, len(titles) + 1):
        await poll_page(*(build_item(titles[index], index=index) for index in range(count)))
        clock.advance_time(timedelta(minutes=5))

    notices = (await get_notices(client))["notices"]

    assert [notice["heading"] for notice in notices] == ["New", "Old", "Upcoming", "Expired"]


@pytest.mark.parametrize(
    ("items", "expected_status"),
    [
        ([build_item("A (12.5.)", DELAYS)], "normal"),
        ([build_item("A (11.5.)", SUSPENSION), build_item("B (13.5.)", index=2)], "normal"),
        ([build_item("A (12.5.)", DELAYS), build_item("B (12.5.)", index=2)], "disrupted"),
        ([build_item("A", SUSPENSION), build_item("B (12.5.)", index=2)], "severe"),
    ],
)
async def test_most_severe_active_notice_sets_the_status(client, poll_page, items, expected_status):
    await poll_page(*items)

    assert (await get_notices(client))["trafficStatus"] == expected_status


@pytest.mark.parametrize(
    ("content", "status_code", "expected_cause"),
    [
        (b"", 200, "no readable notice"),
        (b"<main>Nova stranica</main>", 200, "no readable notice"),
        (b"", 500, "HTTP status 500"),
    ],
)
async def test_failed_poll_changes_nothing_and_logs_the_cause(
    client, clock, poll_page, feed_server, job_context, content, status_code, expected_cause
):
    await poll_page(build_item("Knin - Split"))
    expected_response = await get_notices(client)
    clock.advance_time(timedelta(minutes=5))
    feed_server.set_response("/notices", content, status_code)

    with capture_logs() as logs:
        await poll_notices(job_context)

    assert await get_notices(client) == expected_response
    assert expected_cause in logs[0]["cause"]
