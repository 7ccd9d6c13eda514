from pydantic import ConfigDict
from pydantic.alias_generators import to_camel
from sqlmodel import SQLModel


class ApiModel(SQLModel):
    """A response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(  # type: ignore[assignment]
        alias_generator=to_camel, serialize_by_alias=True, validate_by_name=True
    )
