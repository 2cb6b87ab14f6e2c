import signal

import pytest

from tests.servers import wait_until
from tests.system.api_calls import (
    fetch_json,
    get_update_time,
    list_trip_ids,
    wait_for_update,
)
from tests.system.feeds import FAULT_RESPONSES

pytestmark = pytest.mark.slow

FAILURE_EVENTS = {
    "timetable": "timetable_rejected",
    "live": "live_poll_failed",
    "notices": "notices_poll_failed",
}


async def fetch_served_data(client):
    notices = (await fetch_json(client, "/notices"))["notices"]
    return await list_trip_ids(client), [notice["id"] for notice in notices]


@pytest.mark.parametrize("fault", FAULT_RESPONSES)
@pytest.mark.parametrize("feed_name", FAILURE_EVENTS)
async def test_fault_stops_only_its_feed_until_it_clears(
    feed_name, fault, feeds, client, worker, start_worker
):
    # A worker reads the timetable at its start and then only every 6 hours, so start a new one.
    await worker.stop_group(signal.SIGTERM)
    expected_data = await fetch_served_data(client)
    request_count = feeds.get_request_count(feed_name)
    feeds.set_fault(feed_name, fault)

    async with start_worker() as worker:
        await worker.wait_for_event("worker_active")
        await wait_until(lambda: feeds.get_request_count(feed_name) > request_count)
        update_time = await get_update_time(client, feed_name)
        # The timetable's timeout is 5 minutes, so its hang ends with the fault.
        if (feed_name, fault) != ("timetable", "hang"):
            await worker.wait_for_event(FAILURE_EVENTS[feed_name])
        for other_name in {"live", "notices"} - {feed_name}:
            await wait_for_update(client, other_name)

        assert await fetch_served_data(client) == expected_data
        assert await get_update_time(client, feed_name) == update_time

        feeds.clear_faults()
        await wait_for_update(client, feed_name)

        assert (await fetch_json(client, "/trains"))["liveDataAvailable"]
        assert [record for record in worker.read_records() if "exception" in record] == []
