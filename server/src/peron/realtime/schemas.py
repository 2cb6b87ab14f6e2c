"""The messages of /ws: one JSON object in each text frame."""

from typing import Annotated, Any, Literal

from pydantic import Field, RootModel
from pydantic.json_schema import models_json_schema

from peron.alerts.schemas import AlertMessage
from peron.errors import ErrorCode
from peron.reports.schemas import ReportHiddenMessage, ReportMessage
from peron.schemas import Identifier, Schema
from peron.trains.schemas import StatusMessage


class SubscribeMessage(Schema):
    type: Literal["subscribe"]
    trip_id: Identifier


class UnsubscribeMessage(Schema):
    type: Literal["unsubscribe"]
    trip_id: Identifier


class AuthenticateMessage(Schema):
    """Adds the user's own events, such as alerts. A guest need not send it."""

    type: Literal["authenticate"]
    token: str = Field(min_length=1)


class PingMessage(Schema):
    type: Literal["ping"]


class SubscribedMessage(Schema):
    """Every later event of this train will arrive, so a refetch from now on leaves no gap."""

    type: Literal["subscribed"] = "subscribed"
    trip_id: str


class AuthenticatedMessage(Schema):
    type: Literal["authenticated"] = "authenticated"


class PongMessage(Schema):
    type: Literal["pong"] = "pong"


class ErrorMessage(Schema):
    """The last client message was refused."""

    type: Literal["error"] = "error"
    code: ErrorCode
    detail: str


class ClientMessage(RootModel[Any]):
    """A message that the app sends to /ws."""

    root: Annotated[
        SubscribeMessage | UnsubscribeMessage | AuthenticateMessage | PingMessage,
        Field(discriminator="type"),
    ]


class ServerMessage(RootModel[Any]):
    """A message that /ws sends to the app."""

    root: Annotated[
        ReportMessage
        | ReportHiddenMessage
        | StatusMessage
        | AlertMessage
        | SubscribedMessage
        | AuthenticatedMessage
        | PongMessage
        | ErrorMessage,
        Field(discriminator="type"),
    ]


def build_message_schemas() -> dict[str, Any]:
    """Return the OpenAPI components of the messages, which no HTTP route refers to."""
    _, schema = models_json_schema(
        [(ClientMessage, "validation"), (ServerMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    return dict(schema["$defs"])
