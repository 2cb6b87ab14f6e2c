"""The dev feed simulator, with a fault that a test can set for each feed."""

import asyncio
import random
from collections import Counter

from fastapi import FastAPI, Response

from dev.control import ControlState
from dev.feeds.router import router
from dev.feeds.simulator import FeedSimulator
from peron.clock import SystemClock

FEED_PATHS = {
    "timetable": "/feeds/gtfs.zip",
    "live": "/feeds/trip_updates.pb",
    "notices": "/feeds/notices",
}
FAULT_RESPONSES = {
    "hang": Response(status_code=504),
    "status_500": Response(status_code=500),
    "garbage": Response(random.Random(1).randbytes(50_000)),
}


class FaultyFeedServer:
    def __init__(self, base_url, gtfs_zip):
        self.base_url = base_url
        self.faults_by_path = {}
        self.faults_cleared = asyncio.Event()
        self.request_counts = Counter()
        self.app = FastAPI()
        self.app.include_router(router)
        self.app.state.clock = SystemClock()
        self.app.state.control = ControlState()
        self.set_timetable(gtfs_zip)

    def get_url(self, feed_name):
        return self.base_url + FEED_PATHS[feed_name]

    def get_request_count(self, feed_name):
        return self.request_counts[FEED_PATHS[feed_name]]

    def set_timetable(self, gtfs_zip):
        self.app.state.feed_simulator = FeedSimulator(gtfs_zip)

    def set_fault(self, feed_name, fault):
        self.faults_by_path[FEED_PATHS[feed_name]] = fault

    def clear_faults(self):
        self.faults_by_path.clear()
        self.faults_cleared.set()

    async def __call__(self, scope, receive, send):
        self.request_counts[scope["path"]] += 1
        fault = self.faults_by_path.get(scope["path"])
        if fault == "hang":
            await self.faults_cleared.wait()
        await FAULT_RESPONSES.get(fault, self.app)(scope, receive, send)
