import asyncio
import logging

import pytest
from sqlalchemy import text
from websockets.exceptions import InvalidStatus

from peron.events import Event, build_train_event, build_user_event, get_train_topic, publish_events
from peron.logs import filter_socket_access_lines
from peron.realtime import hub
from peron.realtime.connection import MAX_MESSAGE_BYTES, MAX_SUBSCRIPTIONS
from peron.realtime.schemas import ErrorMessage, PongMessage
from peron.trains.jobs import poll_live_feed
from peron.users.models import Role
from tests.builders import create_train, parse_time
from tests.passengers import (
    TRIP_ID,
    flag_report,
    get_report_count,
    moderate_report,
    post_report,
)
from tests.servers import wait_until

MARKER_TRIP_ID = "marker"
PERSONAL_MESSAGE = ErrorMessage(code="not_found", detail="personal")


async def commit_events(session, *events):
    await publish_events(session, events)
    await session.commit()


async def collect_messages(socket, session):
    """Return every event so far. Events arrive in commit order, so a marker event ends them."""
    await socket.send_message("subscribe", tripId=MARKER_TRIP_ID)
    messages = []
    while (message := await socket.receive_message())["type"] != "pong":
        if message["type"] == "subscribed":
            await commit_events(session, build_train_event(MARKER_TRIP_ID, PongMessage()))
        else:
            messages.append(message)
    return messages


async def test_guest_receives_a_report_from_another_process(client, passenger, open_socket):
    socket = await open_socket(TRIP_ID)

    posted = (await post_report(client, passenger, text="Gužva\n🚆")).json()

    del posted["isOwn"], posted["isFlagged"]
    assert await socket.receive_message() == {"type": "report", "report": posted}


async def test_report_of_another_train_is_not_received(client, passenger, open_socket, session):
    socket = await open_socket("another-train")

    await post_report(client, passenger)

    assert await collect_messages(socket, session) == []


async def test_unsubscribe_stops_the_events(client, passenger, open_socket, session):
    socket = await open_socket(TRIP_ID)
    await socket.send_message("unsubscribe", tripId=TRIP_ID)
    await socket.send_request("ping")

    await post_report(client, passenger)

    assert await collect_messages(socket, session) == []


async def test_rolled_back_event_is_not_sent(open_socket, session):
    socket = await open_socket(TRIP_ID)

    await publish_events(session, [build_train_event(TRIP_ID, PERSONAL_MESSAGE)])
    await session.rollback()

    assert await collect_messages(socket, session) == []


async def test_concurrent_flags_hide_a_report_exactly_once(
    client, second_client, create_account, report, open_socket, session
):
    socket = await open_socket(TRIP_ID)
    readers = [(each, await create_account()) for each in [client, second_client] * 10]

    await asyncio.gather(*(flag_report(*reader, report["id"]) for reader in readers))

    assert await collect_messages(socket, session) == [
        {"type": "report_hidden", "id": report["id"], "tripId": TRIP_ID}
    ]
    assert await get_report_count(client) == 0


async def test_restored_report_is_sent_again(client, create_account, report, open_socket, session):
    moderator = await create_account(role=Role.MODERATOR)
    socket = await open_socket(TRIP_ID)

    for action in ("hide", "restore"):
        await moderate_report(client, moderator, report["id"], action)

    messages = await collect_messages(socket, session)
    assert [message["type"] for message in messages] == ["report_hidden", "report"]


async def test_live_poll_sends_only_a_changed_status(open_socket, session, job_context, clock):
    await create_train(session)
    socket = await open_socket(TRIP_ID)
    clock.set_time(parse_time("08:10"))

    for _ in range(2):
        await poll_live_feed(job_context)

    [message] = await collect_messages(socket, session)
    assert (message["type"], message["tripStatus"]["state"]) == ("status", "running")


async def test_user_event_reaches_only_its_user(open_socket, account, create_account, session):
    sockets = [await open_socket() for _ in range(3)]
    await sockets[0].send_request("authenticate", token=account.token)
    await sockets[1].send_request("authenticate", token=(await create_account()).token)

    await commit_events(session, build_user_event(account.user.id, PERSONAL_MESSAGE))

    assert len(await collect_messages(sockets[0], session)) == 1
    assert await collect_messages(sockets[1], session) == []
    assert await collect_messages(sockets[2], session) == []


async def test_token_in_the_url_is_ignored(open_socket, account, session):
    socket = await open_socket(query=f"token={account.token}")

    await commit_events(session, build_user_event(account.user.id, PERSONAL_MESSAGE))

    assert await collect_messages(socket, session) == []


async def test_refused_token_leaves_a_guest_socket(open_socket, account, session):
    socket = await open_socket()
    await socket.send_request("authenticate", token=account.token)

    reply = await socket.send_request("authenticate", token="garbage")
    await commit_events(session, build_user_event(account.user.id, PERSONAL_MESSAGE))

    assert reply["code"] == "unauthorized"
    assert await collect_messages(socket, session) == []


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/me")])
async def test_revocation_closes_the_socket(client, open_socket, account, method, path):
    socket = await open_socket()
    await socket.send_request("authenticate", token=account.token)

    await client.request(method, path, headers=account.headers)

    assert await socket.get_close_code() == 1008


@pytest.mark.parametrize(
    "frame", ["", "not json", "[]", '{"type":"report"}', '{"type":"subscribe"}', b"\xff\x00"]
)
async def test_malformed_message_gets_an_error_and_keeps_the_socket(open_socket, frame):
    socket = await open_socket()

    await socket.send(frame)

    assert (await socket.receive_message())["code"] == "invalid_request"
    assert await socket.send_request("ping") == {"type": "pong"}


async def test_oversized_message_gets_an_error_and_closes_the_socket(open_socket):
    socket = await open_socket()

    reply = await socket.send_request("authenticate", token="x" * MAX_MESSAGE_BYTES)

    assert (reply["code"], await socket.get_close_code()) == ("message_too_large", 1009)


async def test_21st_subscription_is_refused(open_socket):
    socket = await open_socket(*map(str, range(MAX_SUBSCRIPTIONS)))

    assert (await socket.send_request("subscribe", tripId="0"))["type"] == "subscribed"
    reply = await socket.send_request("subscribe", tripId="another")
    assert reply["code"] == "subscription_limit_reached"


async def test_closed_socket_leaves_no_subscription(open_socket, socket_app):
    event_hub = socket_app.state.event_hub

    await (await open_socket(TRIP_ID)).close()
    await wait_until(lambda: not event_hub.subscribers)

    assert not event_hub.subscribers_by_topic


async def test_stalled_client_is_dropped_while_another_keeps_receiving(open_socket, socket_app):
    event_hub = socket_app.state.event_hub
    stalled_socket = await open_socket(TRIP_ID, compression=None, close_timeout=0)
    stalled_socket.transport.pause_reading()
    socket = await open_socket(TRIP_ID)
    event = Event(get_train_topic(TRIP_ID), f'"{"x" * 7000}"')

    async with asyncio.timeout(30):
        while len(event_hub.subscribers) == 2:
            event_hub.dispatch_event(event)
            await socket.receive_message()

    assert await socket.send_request("ping") == {"type": "pong"}
    stalled_socket.transport.abort()


async def terminate_listeners(session):
    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = 'peron-listener'"
        )
    )


async def test_lost_listener_closes_the_sockets_and_recovers(
    client, passenger, open_socket, session
):
    socket = await open_socket(TRIP_ID)

    await terminate_listeners(session)

    assert await socket.get_close_code() == 1013
    new_socket = await open_socket(TRIP_ID)
    await post_report(client, passenger)
    assert (await new_socket.receive_message())["type"] == "report"


async def test_handshake_is_refused_without_a_listener(open_socket, session, monkeypatch):
    monkeypatch.setattr(hub, "RECONNECT_INTERVAL_SECONDS", 60)
    monkeypatch.setattr(hub, "LISTENER_WAIT_TIMEOUT_SECONDS", 0.5)
    socket = await open_socket()
    await terminate_listeners(session)
    await socket.get_close_code()

    with pytest.raises(InvalidStatus):
        await open_socket()


async def test_log_filter_omits_the_client_address(open_socket, caplog):
    caplog.set_level(logging.INFO, "uvicorn.error")

    await open_socket()

    records = [record for record in caplog.records if "127.0.0.1" in record.getMessage()]
    assert [filter_socket_access_lines(record) for record in records] == [False]


def test_openapi_document_has_the_message_schemas(socket_app):
    assert {"ClientMessage", "ServerMessage"} <= socket_app.openapi()["components"][
        "schemas"
    ].keys()
