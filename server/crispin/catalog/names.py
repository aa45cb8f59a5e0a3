"""Exact lookup by name. Normalization mirrors the app's foodNames.js."""

import re
import unicodedata
from functools import cache, lru_cache

from crispin.catalog.foods import Food, load_foods

IGNORED_CHARACTER_PATTERN = re.compile("[\u0300-\u036f'\u2019]")
SEPARATOR_PATTERN = re.compile(r"[\s!-/:-@\[-`{-~\u2010-\u2027]+")

# Both forms of a word get one stem: "cookie" and "cookies" become "cooky". The first match applies.
STEM_RULES = (
    (re.compile(r"^soya$"), "soy"),
    (re.compile(r"(..)i(?:es|e|s)?$"), r"\1y"),
    (re.compile(r"(lea|loa|hal)ves$"), r"\1f"),
    (re.compile(r"(..o|ch|sh|ss|x)es?$"), r"\1"),
    (re.compile(r"(..[^su])s$"), r"\1"),
)


@lru_cache(maxsize=4096)
def normalize_name(text: str) -> str:
    """Return a comparison key that ignores case, accents, punctuation and plurals."""
    letters = IGNORED_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFKD", text).lower())
    words = SEPARATOR_PATTERN.sub(" ", letters.replace("&", " and ")).split()
    return " ".join(_stem_word(word) for word in words)


def find_food(name: str) -> Food | None:
    """Return the food that has `name` as its name or as a synonym."""
    return _build_name_index().get(normalize_name(name))


def _stem_word(word: str) -> str:
    for pattern, replacement in STEM_RULES:
        if pattern.search(word):
            return pattern.sub(replacement, word)
    return word


@cache
def _build_name_index() -> dict[str, Food]:
    return {
        normalize_name(name): food
        for food in load_foods().values()
        for name in (food.name, *food.synonyms)
    }
