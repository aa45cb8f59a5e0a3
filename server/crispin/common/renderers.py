from typing import Any

import orjson
from rest_framework.renderers import JSONRenderer


class OrjsonRenderer(JSONRenderer):
    """Encodes UUIDs and dates natively; DRF's encoder makes a Python call for each of them."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        # `default` encodes a Decimal as a string, as DRF's DecimalField does.
        return orjson.dumps(data, default=str, option=orjson.OPT_UTC_Z)
