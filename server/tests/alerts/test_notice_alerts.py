from datetime import timedelta

import pytest

from peron.alerts.jobs import send_notice_alerts
from peron.notices.jobs import poll_notices
from tests.builders import TODAY, ZAGREB, create_stations, create_train
from tests.notices.pages import build_item, build_page, get_notice_id

ON_ROUTE = "Jastrebarsko - Karlovac (12. - 20.5.)"


@pytest.fixture
async def save_route(client, session, account):
    await create_stations(session)
    for day_offset in (0, 7):
        await create_train(session, run_date=TODAY + timedelta(days=day_offset))

    async def save(alerts_on=True, to_id="karlovac"):
        path = f"/me/favourites/routes/{ZAGREB}/{to_id}"
        await client.put(path, json={"alertsOn": alerts_on}, headers=account.headers)

    return save


@pytest.fixture
def run_rule(clock, feed_server, job_context):
    """Advance the clock, poll a page with `titles`, and run the rule."""

    async def run(*titles, after_minutes=5):
        clock.advance_time(timedelta(minutes=after_minutes))
        items = (build_item(title, index=index) for index, title in enumerate(titles))
        feed_server.set_response("/notices", build_page(*items))
        await poll_notices(job_context)
        await send_notice_alerts(job_context)

    return run


async def test_notice_alert_describes_the_notice_and_route(save_route, run_rule, list_alerts):
    await save_route()
    await run_rule(ON_ROUTE)

    [alert] = await list_alerts()
    assert alert == {
        "id": alert["id"],
        "kind": "notice",
        "createdAt": "2026-05-12T07:05:00+02:00",
        "noticeId": get_notice_id(0),
        "noticeKind": "replacement_buses",
        "noticeTitle": ON_ROUTE,
        "fromStationId": ZAGREB,
        "fromStationName": "Zagreb Glavni kolodvor",
        "toStationId": "karlovac",
        "toStationName": "Karlovac",
    }


@pytest.mark.parametrize(
    ("title", "expected_count"),
    [
        pytest.param("Jastrebarsko - Karlovac (19.5.)", 1, id="next week"),
        pytest.param("Jastrebarsko - Karlovac (18.5.)", 0, id="a date without a train"),
        pytest.param("Jastrebarsko - Karlovac (11.5.)", 0, id="expired"),
        pytest.param("Karlovac - Ogulin (12.5.)", 0, id="another line"),
    ],
)
async def test_notice_alerts_when_it_affects_an_upcoming_direct_train(
    save_route, run_rule, list_alerts, title, expected_count
):
    await save_route()
    await run_rule(title)

    assert len(await list_alerts()) == expected_count


async def test_saving_a_route_does_not_alert_for_existing_notices(
    save_route, run_rule, list_alerts
):
    await run_rule(ON_ROUTE)
    await save_route()
    await run_rule(ON_ROUTE, "Karlovac - Ogulin")

    assert await list_alerts() == []


async def test_notice_alerts_once(save_route, run_rule, list_alerts):
    await save_route()
    await run_rule(ON_ROUTE)
    await run_rule(ON_ROUTE, after_minutes=20)

    assert len(await list_alerts()) == 1


async def test_notice_alerts_once_for_two_saved_routes(save_route, run_rule, list_alerts):
    await save_route(to_id="karlovac")
    await save_route(to_id="jastrebarsko")
    await run_rule("Zagreb - Karlovac (12.5.)")

    assert len(await list_alerts()) == 1


@pytest.mark.parametrize(("after_minutes", "expected_count"), [(14, 1), (15, 2)])
async def test_second_notice_waits_for_the_routes_15_minute_limit(
    save_route, run_rule, list_alerts, after_minutes, expected_count
):
    await save_route()
    await run_rule(ON_ROUTE, ON_ROUTE)
    await run_rule(ON_ROUTE, ON_ROUTE, after_minutes=after_minutes)

    assert len(await list_alerts()) == expected_count


async def test_turning_alerts_on_does_not_alert_for_old_notices(save_route, run_rule, list_alerts):
    await save_route(alerts_on=False)
    await run_rule(ON_ROUTE)
    await save_route(alerts_on=True)
    await run_rule(ON_ROUTE, after_minutes=24 * 60)

    assert await list_alerts() == []


async def test_profile_toggle_silences_notice_alerts(
    client, account, save_route, run_rule, list_alerts
):
    await save_route()
    await client.patch("/me", json={"noticeAlertsOn": False}, headers=account.headers)
    await run_rule(ON_ROUTE)

    assert await list_alerts() == []
