from dataclasses import replace
from datetime import date

from crispin.catalog.names import find_food
from crispin.scans.recognizers.items import build_item
from crispin.scans.text.date_resolution import get_date_conventions
from crispin.scans.text.lines import TextLine

TODAY = date(2027, 1, 9)
BRITISH = get_date_conventions(TODAY, "GB")


def build_line(text, x=0, y=0, height=20, line_class=TextLine, score=1):
    """Return a level line that is centred on `x`, with its top edge at `y`."""
    half_width = len(text) * height / 4
    left, right, bottom = x - half_width, x + half_width, y + height
    corners = complex(left, y), complex(right, y), complex(right, bottom), complex(left, bottom)
    return line_class(text, score, corners)


def stack_lines(*texts, x=0, y=0, height=20):
    return [
        build_line(text, x, y + 1.2 * height * index, height) for index, text in enumerate(texts)
    ]


def build_row(name, **fields):
    return replace(build_item(name=name, food=find_food(name), confidence=0.9), **fields)


def describe_items(items):
    return [f"{item.name} {item.quantity.normalize():f} {item.unit}" for item in items]
