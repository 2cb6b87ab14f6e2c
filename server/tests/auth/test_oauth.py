import time
from datetime import timedelta

import httpx
import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from bs4 import BeautifulSoup
from joserfc import jwt
from joserfc.jwk import RSAKey

from tests.accounts import build_auth_headers, get_refusal
from tests.providers import configure_providers
from tests.servers import bind_free_port

CODE_VERIFIER = "v" * 43
START_PARAMETERS = {
    "state": "app-state",
    "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
    "code_challenge_method": "S256",
    "redirect_uri": "peron://oauth",
}


async def submit_consent(client, provider="google", account="ana", decision="allow"):
    """Start a sign-in, and return the callback request that the browser would send."""
    start = await client.get(f"/auth/oauth/{provider}/start", params=START_PARAMETERS)
    async with httpx.AsyncClient() as browser:
        consent = await browser.post(
            start.headers["Location"], data={"account": account, "decision": decision}
        )
    if consent.is_redirect:
        return client.build_request("GET", consent.headers["Location"])
    form = BeautifulSoup(consent.text, "html.parser").form
    fields = {field["name"]: field["value"] for field in form.find_all("input")}
    return client.build_request("POST", form["action"], data=fields)


def parse_app_redirect(response):
    location = httpx.URL(response.headers["Location"])
    assert str(location).startswith("peron://oauth?")
    return dict(location.params)


async def authorize(client, *consent, **consent_fields):
    callback = await submit_consent(client, *consent, **consent_fields)
    return parse_app_redirect(await client.send(callback))


async def redeem(client, code, code_verifier=CODE_VERIFIER):
    return await client.post("/auth/oauth", json={"code": code, "codeVerifier": code_verifier})


async def sign_in(client, *consent):
    return (await redeem(client, (await authorize(client, *consent))["code"])).json()


async def test_no_provider_is_listed_without_credentials(client):
    assert (await client.get("/auth/providers")).json() == {"providers": []}


async def test_configured_providers_are_listed(client, providers):
    assert (await client.get("/auth/providers")).json() == {"providers": ["google", "apple"]}


@pytest.mark.parametrize("provider", ["google", "apple"])
async def test_first_sign_in_creates_a_user_without_a_name(client, providers, provider):
    token = (await sign_in(client, provider))["token"]

    user = (await client.get("/me", headers=build_auth_headers(token))).json()

    assert (user["authProvider"], user["displayName"], user["email"]) == (provider, None, None)


@pytest.mark.parametrize(("provider", "method"), [("google", "GET"), ("apple", "POST")])
async def test_callback_uses_the_providers_response_mode(client, providers, provider, method):
    assert (await submit_consent(client, provider)).method == method


async def test_second_sign_in_returns_the_same_user(client, providers):
    assert (await sign_in(client))["user"] == (await sign_in(client))["user"]


async def test_user_is_identified_by_provider_and_subject(client, providers, registered):
    # The stand-ins claim the email of the registered user for the subject "ana".
    sessions = [
        registered,
        await sign_in(client, "google", "ana"),
        await sign_in(client, "apple", "ana"),
        await sign_in(client, "google", "marko"),
    ]

    assert len({session["user"]["id"] for session in sessions}) == 4


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.example"},
        {"aud": "other-client"},
        {"nonce": "other-nonce"},
        {"exp": int(time.time()) - 600},
    ],
    ids=["issuer", "audience", "nonce", "expiry"],
)
async def test_id_token_with_a_wrong_claim_is_refused(client, providers, claims):
    sign_id_token = providers["google"].sign_id_token
    providers["google"].sign_id_token = lambda valid_claims: sign_id_token(valid_claims | claims)

    assert await authorize(client) == {"error": "oauth_failed", "state": "app-state"}


async def test_id_token_with_a_wrong_signature_is_refused(client, providers):
    header = {"alg": "RS256", "kid": providers["google"].key.kid}
    other_key = RSAKey.generate_key()
    providers["google"].sign_id_token = lambda claims: jwt.encode(header, claims, other_key)

    assert await authorize(client) == {"error": "oauth_failed", "state": "app-state"}


async def test_rotated_signing_key_is_fetched(client, providers):
    await sign_in(client)
    providers["google"].rotate_key()

    assert "code" in await authorize(client)


async def test_cancellation_returns_to_the_app(client, providers):
    parameters = await authorize(client, decision="deny")

    assert parameters == {"error": "oauth_cancelled", "state": "app-state"}


async def test_replayed_state_is_refused(client, providers):
    callback = await submit_consent(client)
    await client.send(callback)

    assert parse_app_redirect(await client.send(callback))["error"] == "oauth_failed"


async def test_state_of_another_provider_is_refused(client, providers):
    callback = await submit_consent(client, "google")

    response = await client.post("/auth/oauth/apple/callback", data=dict(callback.url.params))

    assert parse_app_redirect(response)["error"] == "oauth_failed"


async def test_late_callback_is_refused(client, providers, clock):
    callback = await submit_consent(client)
    clock.advance_time(timedelta(minutes=15))

    assert parse_app_redirect(await client.send(callback))["error"] == "oauth_failed"


async def test_unregistered_redirect_uri_is_refused(client, providers):
    parameters = START_PARAMETERS | {"redirect_uri": "other://oauth"}

    response = await client.get("/auth/oauth/google/start", params=parameters)

    assert get_refusal(response) == (422, "invalid_request")


async def test_provider_outage_returns_to_the_app(app, client):
    listener, port = bind_free_port()
    listener.close()
    configure_providers(app, f"http://127.0.0.1:{port}")

    response = await client.get("/auth/oauth/google/start", params=START_PARAMETERS)

    assert parse_app_redirect(response) == {"error": "provider_unavailable", "state": "app-state"}


async def test_code_needs_its_verifier(client, providers):
    response = await redeem(client, (await authorize(client))["code"], "w" * 43)

    assert get_refusal(response) == (400, "oauth_failed")


async def test_code_works_once(client, providers):
    code = (await authorize(client))["code"]
    await redeem(client, code)

    assert get_refusal(await redeem(client, code)) == (400, "oauth_failed")


async def test_code_expires(client, providers, clock):
    code = (await authorize(client))["code"]
    clock.advance_time(timedelta(minutes=2))

    assert get_refusal(await redeem(client, code)) == (400, "oauth_failed")


async def test_account_deletion_revokes_the_apple_grant(client, providers):
    token = (await sign_in(client, "apple"))["token"]
    assert providers["apple"].active_refresh_tokens

    await client.delete("/me", headers=build_auth_headers(token))

    assert not providers["apple"].active_refresh_tokens


async def test_failed_revocation_still_deletes_the_account(client, providers):
    headers = build_auth_headers((await sign_in(client, "apple"))["token"])
    providers["apple"].is_valid_secret = lambda secret: False

    assert (await client.delete("/me", headers=headers)).status_code == 204
    assert (await client.get("/me", headers=headers)).status_code == 401
