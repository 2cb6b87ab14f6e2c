"""Base types of every request and response body."""

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from peron.clock import RAILWAY_TIME_ZONE


def convert_to_local_time(instant: datetime) -> datetime:
    return instant.astimezone(RAILWAY_TIME_ZONE)


LocalDateTime = Annotated[datetime, AfterValidator(convert_to_local_time)]
"""A response datetime, serialised with the railway's UTC offset."""

Identifier = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=r"^[^\x00]*$")
]
"""A station id, trip id or train number from a request. PostgreSQL text cannot hold NUL."""


class Schema(BaseModel):
    """A body whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
    )
