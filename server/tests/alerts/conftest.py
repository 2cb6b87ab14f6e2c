import pytest


@pytest.fixture
def list_alerts(client, account):
    async def get_alerts():
        return (await client.get("/me/alerts", headers=account.headers)).json()["alerts"]

    return get_alerts
