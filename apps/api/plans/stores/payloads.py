"""The base class of the stores' JSON payloads."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class StorePayload(BaseModel):
    """Reads camelCase JSON, and ignores the fields that are not declared."""

    model_config = ConfigDict(alias_generator=to_camel, frozen=True)
