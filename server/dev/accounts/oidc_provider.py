"""An OpenID Connect provider that signs real ID tokens and stands in for Google or Apple."""

import secrets
import time
from collections.abc import Callable
from dataclasses import dataclass
from html import escape
from pathlib import Path
from string import Template
from typing import Annotated, Any, Literal
from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Form, Query, Response
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from joserfc import jwt
from joserfc.jwk import RSAKey
from pydantic import BaseModel

CONSENT_PAGE = Template(Path(__file__).with_name("consent_page.html").read_text())
TOKEN_LIFETIME_SECONDS = 600


class AuthorizationQuery(BaseModel):
    client_id: str
    redirect_uri: str
    response_type: Literal["code"]
    response_mode: Literal["query", "form_post"] = "query"
    state: str
    nonce: str
    code_challenge: str | None = None


class ClientForm(BaseModel):
    client_id: str
    client_secret: str


class TokenForm(ClientForm):
    grant_type: Literal["authorization_code"]
    code: str
    redirect_uri: str
    code_verifier: str = ""


class RevocationForm(ClientForm):
    token: str


@dataclass(frozen=True)
class Authorization:
    query: AuthorizationQuery
    subject: str

    def is_valid_token_form(self, form: TokenForm) -> bool:
        return form.redirect_uri == self.query.redirect_uri and self.query.code_challenge in (
            None,
            create_s256_code_challenge(form.code_verifier),
        )


class FakeOidcProvider:
    def __init__(
        self, title: str, issuer: str, client_id: str, is_valid_secret: Callable[[str], bool]
    ) -> None:
        self.title = title
        self.issuer = issuer
        self.client_id = client_id
        self.is_valid_secret = is_valid_secret
        self.authorizations: dict[str, Authorization] = {}
        self.active_refresh_tokens: set[str] = set()
        self.rotate_key()

    def rotate_key(self) -> None:
        self.key = RSAKey.generate_key(auto_kid=True)

    def create_router(self) -> APIRouter:
        """Return the endpoints, to be included under the path of the issuer URL."""
        router = APIRouter()
        router.get("/.well-known/openid-configuration")(self.get_metadata)
        router.get("/keys")(self.get_keys)
        router.get("/authorize")(self.show_consent_page)
        router.post("/authorize")(self.submit_consent)
        router.post("/token")(self.issue_tokens)
        router.post("/revoke")(self.revoke_token)
        return router

    async def get_metadata(self) -> dict[str, Any]:
        return {
            "issuer": self.issuer,
            "authorization_endpoint": f"{self.issuer}/authorize",
            "token_endpoint": f"{self.issuer}/token",
            "revocation_endpoint": f"{self.issuer}/revoke",
            "jwks_uri": f"{self.issuer}/keys",
            "id_token_signing_alg_values_supported": ["RS256"],
        }

    async def get_keys(self) -> dict[str, Any]:
        return {"keys": [self.key.as_dict(private=False)]}

    async def show_consent_page(self) -> HTMLResponse:
        return HTMLResponse(CONSENT_PAGE.substitute(provider_title=self.title))

    async def submit_consent(
        self,
        query: Annotated[AuthorizationQuery, Query()],
        decision: Annotated[Literal["allow", "deny"], Form()],
        account: Annotated[str, Form()] = "",
    ) -> Response:
        parameters = {"state": query.state}
        if decision == "allow":
            parameters["code"] = secrets.token_urlsafe()
            self.authorizations[parameters["code"]] = Authorization(query, subject=account)
        else:
            parameters["error"] = "access_denied"
        if query.response_mode == "form_post":
            return HTMLResponse(render_form_post(query.redirect_uri, parameters))
        return RedirectResponse(f"{query.redirect_uri}?{urlencode(parameters)}", status_code=303)

    async def issue_tokens(self, form: Annotated[TokenForm, Form()]) -> Response:
        if not self.is_valid_client(form):
            return JSONResponse({"error": "invalid_client"}, status_code=400)
        authorization = self.authorizations.pop(form.code, None)
        if authorization is None or not authorization.is_valid_token_form(form):
            return JSONResponse({"error": "invalid_grant"}, status_code=400)
        issued_at = int(time.time())
        claims = {
            "iss": self.issuer,
            "aud": self.client_id,
            "sub": authorization.subject,
            "email": f"{authorization.subject}@example.com",
            "nonce": authorization.query.nonce,
            "iat": issued_at,
            "exp": issued_at + TOKEN_LIFETIME_SECONDS,
        }
        refresh_token = secrets.token_urlsafe()
        self.active_refresh_tokens.add(refresh_token)
        return JSONResponse(
            {
                "token_type": "Bearer",
                "access_token": secrets.token_urlsafe(),
                "refresh_token": refresh_token,
                "expires_in": TOKEN_LIFETIME_SECONDS,
                "id_token": self.sign_id_token(claims),
            }
        )

    async def revoke_token(self, form: Annotated[RevocationForm, Form()]) -> Response:
        if not self.is_valid_client(form):
            return JSONResponse({"error": "invalid_client"}, status_code=400)
        self.active_refresh_tokens.discard(form.token)
        return Response()

    def sign_id_token(self, claims: dict[str, Any]) -> str:
        return jwt.encode({"alg": "RS256", "kid": self.key.kid}, claims, self.key)

    def is_valid_client(self, form: ClientForm) -> bool:
        return form.client_id == self.client_id and self.is_valid_secret(form.client_secret)


def render_form_post(url: str, parameters: dict[str, str]) -> str:
    """Return a page that posts parameters to url as soon as it loads."""
    fields = "".join(
        f'<input type="hidden" name="{name}" value="{escape(value)}">'
        for name, value in parameters.items()
    )
    form = f'<form method="post" action="{escape(url)}">{fields}</form>'
    return f'<!doctype html><body onload="document.forms[0].submit()">{form}</body>'
