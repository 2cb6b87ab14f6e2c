from datetime import date

import pytest

from dev.feeds.notices_page import render_notices_page
from peron.clock import get_instant
from peron.notices.jobs import poll_notices
from peron.notices.schemas import TrafficStatus


@pytest.mark.parametrize("today", [date(2026, 5, 12), date(2026, 12, 30)])
@pytest.mark.parametrize("traffic_status", TrafficStatus)
async def test_simulated_page_yields_the_requested_traffic_status(
    client, clock, feed_server, job_context, traffic_status, today
):
    clock.set_time(get_instant(today))
    feed_server.set_response("/notices", render_notices_page(traffic_status, today).encode())

    await poll_notices(job_context)

    assert (await client.get("/notices")).json()["trafficStatus"] == traffic_status
