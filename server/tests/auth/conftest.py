import pytest

from tests.accounts import EMAIL, PASSWORD


@pytest.fixture
def request_code(client, mail_sink):
    async def request(email=EMAIL):
        (await client.post("/auth/codes", json={"email": email})).raise_for_status()
        return mail_sink.messages[0].code

    return request


@pytest.fixture
def register(client):
    async def post(code, **fields):
        body = {"email": EMAIL, "code": code, "password": PASSWORD, "displayName": "Ana"}
        return await client.post("/auth/register", json=body | fields)

    return post


@pytest.fixture
def log_in(client):
    async def post(email=EMAIL, password=PASSWORD):
        return await client.post("/auth/login", json={"email": email, "password": password})

    return post


@pytest.fixture
def reset_password(client):
    async def post(code, password="a new password"):
        body = {"email": EMAIL, "code": code, "password": password}
        return await client.post("/auth/password-reset", json=body)

    return post


@pytest.fixture
async def registered(register, request_code):
    """The response body of a sign-up with `EMAIL` and `PASSWORD`."""
    return (await register(await request_code())).raise_for_status().json()
