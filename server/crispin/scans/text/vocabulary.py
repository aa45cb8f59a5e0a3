"""The word lists in `data/`, in the form of `normalize_name`."""

from enum import StrEnum
from pathlib import Path

import yaml

from crispin.catalog.names import normalize_name

DATA_DIRECTORY = Path(__file__).parent / "data"
_NAME_LISTS = yaml.safe_load((DATA_DIRECTORY / "vocabulary.yaml").read_bytes())
_RECEIPT_LISTS = yaml.safe_load((DATA_DIRECTORY / "receipts.yaml").read_bytes())


class Department(StrEnum):
    FOOD = "food"
    FROZEN = "frozen"
    NON_FOOD = "non_food"


def _parse_names(text: str) -> set[str]:
    return set(map(normalize_name, text.split(",")))


def _index_keys_by_name(section: dict[str, str]) -> dict[str, str]:
    return {name: key for key, names in section.items() for name in _parse_names(names)}


IGNORED_NAMES = _parse_names(_NAME_LISTS["ignored_names"])
GENERIC_NAMES = _parse_names(_NAME_LISTS["generic_names"])
NON_FOOD_WORDS = _parse_names(_NAME_LISTS["non_food_words"])
TRANSLATED_FOOD_IDS = _index_keys_by_name(_NAME_LISTS["translations"])
ORDINARY_WORDS = _parse_names(_RECEIPT_LISTS["ordinary_words"])
BRAND_FOOD_IDS = _index_keys_by_name(_RECEIPT_LISTS["brands"])
ABBREVIATIONS = {
    abbreviation: normalize_name(expansion)
    for abbreviation, expansion in _index_keys_by_name(_RECEIPT_LISTS["abbreviations"]).items()
}
DEPARTMENTS = {
    heading: Department(key)
    for heading, key in _index_keys_by_name(_RECEIPT_LISTS["departments"]).items()
}
