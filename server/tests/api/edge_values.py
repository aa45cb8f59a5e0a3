"""Values that pass for JSON or a cursor, but that Python or PostgreSQL cannot always handle."""

import base64
import copy
from urllib.parse import urlencode

UNSTORABLE_TEXTS = ["a\0b", "a\ud800b"]
EXTREME_DATES = ["0001-01-01", "9999-12-31", "0001-01-01T00:00+23:59", "9999-12-31T23:59Z"]
EXTREME_NUMBERS = [10**30, -1, 1e308, "NaN", "1e999999999"]
EDGE_VALUES = [
    *UNSTORABLE_TEXTS,
    *EXTREME_DATES,
    *EXTREME_NUMBERS,
    "",
    None,
    True,
    [[]],
    {"\ud800": {}},
]

TAMPERED_CURSORS = [
    base64.b64encode(urlencode(fields).encode()).decode()
    for fields in [
        *({"p": position} for position in ["x", "", "\0", *EXTREME_DATES, *EXTREME_NUMBERS]),
        {"o": 10**30},
        {"o": -1},
        {"o": 5, "r": 1},
        {"r": 1},
    ]
]


def list_leaf_paths(value):
    """Return the keys and indexes that lead to each scalar of the JSON `value`."""
    if not isinstance(value, dict | list):
        return [()]
    children = value.items() if isinstance(value, dict) else enumerate(value)
    return [(key, *path) for key, child in children for path in list_leaf_paths(child)]


def replace_leaf(value, path, replacement):
    if not path:
        return replacement
    result = copy.copy(value)
    result[path[0]] = replace_leaf(value[path[0]], path[1:], replacement)
    return result
