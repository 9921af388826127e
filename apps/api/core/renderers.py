"""The API's JSON renderer."""

from typing import Any

from pydantic_core import to_json
from rest_framework.renderers import JSONRenderer


class FastJsonRenderer(JSONRenderer):
    """Uses Pydantic's native encoder, which is several times faster on a page of scans."""

    def render(self, data: Any, *arguments: Any, **options: Any) -> bytes:
        return b"" if data is None else to_json(data)
