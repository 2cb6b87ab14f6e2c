from typing import Annotated, Literal

from pydantic import BaseModel, Field

from peron.schemas import Schema
from peron.users.models import AuthProvider, Language

OAuthProvider = Literal[AuthProvider.GOOGLE, AuthProvider.APPLE]

PrintableAscii = Annotated[str, Field(pattern=r"^[ -~]+$", max_length=2048)]


class ProviderList(Schema):
    providers: list[OAuthProvider]


class StartParameters(BaseModel):
    """The parameters of RFC 6749 and RFC 7636, under their standard names."""

    state: PrintableAscii
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"] = "S256"
    redirect_uri: str | None = None


class CallbackParameters(BaseModel):
    state: PrintableAscii
    code: PrintableAscii | None = None
    error: PrintableAscii | None = None


class RedemptionRequest(Schema):
    code: PrintableAscii
    """The one-time code from the redirect to the app."""
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
    language: Language = Language.HR
    """Language of the account, if this sign-in creates it."""
