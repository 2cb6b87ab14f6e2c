from datetime import UTC

import httpx


class FakeClock:
    def __init__(self, current_time):
        self.set_time(current_time)

    def now(self):
        return self.current_time

    def set_time(self, current_time):
        self.current_time = current_time.astimezone(UTC)

    def advance_time(self, duration):
        self.current_time += duration


class FakeFeedServer:
    """Answers each path with its scripted response, and records the requests."""

    def __init__(self):
        self.responses = {}
        self.requests = []

    def set_response(self, path, content=b"", status_code=200, headers=None):
        self.responses[path] = {"status_code": status_code, "content": content, "headers": headers}

    def handle_request(self, request):
        self.requests.append(request)
        return httpx.Response(**self.responses.get(request.url.path, {"status_code": 404}))
