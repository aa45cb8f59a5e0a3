from pathlib import Path

import yaml

from crispin.catalog.names import normalize_name

_SECTIONS = yaml.safe_load((Path(__file__).parent / "data" / "vocabulary.yaml").read_bytes())


def _parse_names(text: str) -> set[str]:
    return set(map(normalize_name, text.split(",")))


IGNORED_NAMES = _parse_names(_SECTIONS["ignored_names"])
GENERIC_NAMES = _parse_names(_SECTIONS["generic_names"])
NON_FOOD_WORDS = _parse_names(_SECTIONS["non_food_words"])
ABBREVIATIONS: dict[str, str] = _SECTIONS["abbreviations"]
TRANSLATED_FOOD_IDS: dict[str, str] = {
    name: food_id
    for food_id, names in _SECTIONS["translations"].items()
    for name in _parse_names(names)
}
