import asyncio
import json
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update
from websockets.asyncio.client import connect

from peron.alerts.jobs import delete_expired_alerts, send_train_alerts
from peron.alerts.models import Alert
from peron.trains.models import Train, TrainState
from tests.builders import ZAGREB, create_train, parse_time
from tests.feed_builders import build_cancellation, build_trip_update
from tests.servers import WAIT_TIMEOUT_SECONDS, bind_free_port, serve_app

STOPS = {ZAGREB: "06:30", "karlovac": "07:30", "rijeka": "11:00"}
CANCELLED = {"cancelled": True, "state": TrainState.CANCELLED}


@pytest.fixture
async def train(session):
    return await create_train(session, "700", STOPS, state=TrainState.RUNNING)


@pytest.fixture
def save_train(client, account):
    async def save(alerts_on=True):
        body = {"alertsOn": alerts_on}
        await client.put("/me/favourites/trains/700", json=body, headers=account.headers)

    return save


@pytest.fixture
async def saved_train(train, save_train):
    await save_train()


@pytest.fixture
def run_rule(session, clock, job_context, train):
    """Advance the clock, write fresh live values to every train, and run the rule."""

    async def run(delay_min=None, after_minutes=1, **train_columns):
        clock.advance_time(timedelta(minutes=after_minutes))
        columns = {"delay_min": delay_min, "live_updated_at": clock.now()} | train_columns
        await session.execute(update(Train).values(columns))
        await session.commit()
        await send_train_alerts(job_context)

    return run


async def test_delay_alert_describes_the_train(saved_train, run_rule, list_alerts):
    await run_rule(delay_min=11)

    [alert] = await list_alerts()
    assert alert == {
        "id": alert["id"],
        "kind": "delay",
        "createdAt": "2026-05-12T07:01:00+02:00",
        "tripId": "2026-05-12_700",
        "trainNumber": "700",
        "originName": "Zagreb Glavni kolodvor",
        "destinationName": "Rijeka",
        "delayMin": 11,
    }


async def test_alert_is_delivered_on_the_users_socket(
    app, account, saved_train, run_rule, list_alerts
):
    listener, port = bind_free_port()
    async with serve_app(app, listener), connect(f"ws://127.0.0.1:{port}/ws", proxy=None) as socket:
        await socket.send(json.dumps({"type": "authenticate", "token": account.token}))
        await socket.recv()

        await run_rule(delay_min=11)
        message = json.loads(await asyncio.wait_for(socket.recv(), WAIT_TIMEOUT_SECONDS))

    [alert] = await list_alerts()
    assert message == {"type": "alert", "alert": alert}


@pytest.mark.parametrize(
    ("delays", "expected_delays"),
    [
        pytest.param([5, 10], [], id="at the threshold"),
        pytest.param([12, 20, 40], [12], id="stays above"),
        pytest.param([12, None, 15], [12], id="live data drops out and returns"),
        pytest.param([12, 8, 15], [12, 15], id="recovers and rises again"),
    ],
)
async def test_delay_alerts_once_for_each_rise_above_10_minutes(
    saved_train, run_rule, list_alerts, delays, expected_delays
):
    for delay_min in delays:
        await run_rule(delay_min, after_minutes=20)

    assert [alert["delayMin"] for alert in await list_alerts()] == expected_delays


async def test_stale_delay_does_not_alert(saved_train, run_rule, list_alerts, clock):
    await run_rule(25, after_minutes=11, live_updated_at=clock.now())

    assert await list_alerts() == []


async def test_finished_train_does_not_alert(saved_train, run_rule, list_alerts):
    await run_rule(25, state=TrainState.FINISHED)

    assert await list_alerts() == []


async def test_secondary_run_of_the_number_does_not_alert(
    saved_train, session, run_rule, list_alerts
):
    await create_train(session, "700", trip_id=f"2026-05-12_700_{ZAGREB}_karlovac")
    await run_rule(25)
    await run_rule(25, after_minutes=20)

    assert [alert["tripId"] for alert in await list_alerts()] == ["2026-05-12_700"]


async def test_saving_an_already_late_train_does_not_alert(
    clock, run_rule, save_train, list_alerts
):
    await run_rule(25)
    clock.advance_time(timedelta(minutes=1))
    await save_train()
    await run_rule(25)

    assert await list_alerts() == []


async def test_cancellation_alerts_once(saved_train, run_rule, list_alerts):
    await run_rule(**CANCELLED)
    await run_rule(after_minutes=20)

    assert [alert["kind"] for alert in await list_alerts()] == ["cancellation"]


async def test_train_that_skips_every_stop_alerts_as_cancelled(
    saved_train, poll, job_context, list_alerts
):
    skipped_stops = [
        {"stop_sequence": sequence, "schedule_relationship": "SKIPPED"} for sequence in (1, 2, 3)
    ]
    await poll(build_trip_update("700", *skipped_stops))

    await send_train_alerts(job_context)

    assert [alert["kind"] for alert in await list_alerts()] == ["cancellation"]


@pytest.mark.parametrize(("time", "expected_kinds"), [("12:30", ["cancellation"]), ("13:00", [])])
async def test_cancellation_of_a_late_train_alerts_until_its_expected_arrival(
    saved_train, clock, poll, job_context, list_alerts, time, expected_kinds
):
    await poll(build_trip_update("700", delay=2 * 3600))
    clock.set_time(parse_time(time))
    await poll(build_cancellation("700"))

    await send_train_alerts(job_context)

    assert [alert["kind"] for alert in await list_alerts()] == expected_kinds


@pytest.mark.parametrize(
    ("after_minutes", "expected_kinds"), [(13, ["delay"]), (14, ["delay", "cancellation"])]
)
async def test_held_back_alert_is_sent_15_minutes_after_the_previous_one(
    saved_train, run_rule, list_alerts, after_minutes, expected_kinds
):
    await run_rule(12)
    await run_rule(**CANCELLED)
    await run_rule(after_minutes=after_minutes)

    assert [alert["kind"] for alert in await list_alerts()] == expected_kinds


async def test_held_back_alert_is_dropped_when_it_no_longer_holds(
    saved_train, run_rule, list_alerts
):
    for delay_min in (12, 8, 13):
        await run_rule(delay_min)
    await run_rule(7, after_minutes=20)

    assert [alert["delayMin"] for alert in await list_alerts()] == [12]


async def test_favourite_with_alerts_off_does_not_alert(run_rule, save_train, list_alerts):
    await save_train(alerts_on=False)
    await run_rule(25)

    assert await list_alerts() == []


@pytest.mark.parametrize(
    ("toggle", "expected_kinds"),
    [("delayAlertsOn", ["cancellation"]), ("cancellationAlertsOn", ["delay"])],
)
async def test_profile_toggle_silences_only_its_kind(
    client, account, saved_train, run_rule, list_alerts, toggle, expected_kinds
):
    await client.patch("/me", json={toggle: False}, headers=account.headers)
    await run_rule(25)
    await run_rule(after_minutes=20, **CANCELLED)

    assert [alert["kind"] for alert in await list_alerts()] == expected_kinds


async def test_acknowledged_alert_is_neither_listed_nor_repeated(
    client, account, saved_train, run_rule, list_alerts
):
    await run_rule(25)
    [alert] = await list_alerts()

    await client.put(f"/me/alerts/{alert['id']}/acknowledgement", headers=account.headers)
    await run_rule(25, after_minutes=20)

    assert await list_alerts() == []


async def test_another_user_cannot_read_or_acknowledge_an_alert(
    client, create_account, saved_train, run_rule, list_alerts
):
    await run_rule(25)
    [alert] = await list_alerts()
    headers = (await create_account()).headers

    await client.put(f"/me/alerts/{alert['id']}/acknowledgement", headers=headers)

    assert (await client.get("/me/alerts", headers=headers)).json() == {"alerts": []}
    assert await list_alerts() == [alert]


async def test_alert_is_not_listed_long_after_the_train_arrived(
    clock, saved_train, run_rule, list_alerts
):
    await run_rule(25)
    clock.advance_time(timedelta(hours=6))

    assert await list_alerts() == []


async def test_expired_alerts_are_deleted(session, clock, job_context, saved_train, run_rule):
    await run_rule(25)
    clock.advance_time(timedelta(days=3))

    await delete_expired_alerts(job_context)

    assert await session.scalar(select(func.count(Alert.id))) == 0


async def test_account_deletion_removes_its_alerts(client, session, account, saved_train, run_rule):
    await run_rule(25)

    await client.delete("/me", headers=account.headers)

    assert await session.scalar(select(func.count(Alert.id))) == 0
