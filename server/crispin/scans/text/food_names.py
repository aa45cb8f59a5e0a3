"""Finds the food that a product title names."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from rapidfuzz import fuzz, process

from crispin.catalog.choices import Category
from crispin.catalog.foods import Food, get_ancestor_ids, load_foods
from crispin.catalog.names import find_food, normalize_name
from crispin.scans.text.vocabulary import (
    GENERIC_NAMES,
    IGNORED_NAMES,
    NON_FOOD_WORDS,
    TRANSLATED_FOOD_IDS,
)

MAX_NAME_WORD_COUNT = 4
# Shorter words are too similar to correct: "butter" and "better", "cream" and "dream".
MIN_CORRECTED_LENGTH = 7
MIN_CORRECTION_SCORE = 87
FLAVOUR_IDS = {"chocolate", "cinnamon", "coffee", "honey", "nut", "vanilla-extract"}
NEGATION_PATTERN = re.compile(
    r"\b(?:no|zero|without)(?: added)? \w+|\b\w+ free\b(?! range)"
    r"|\b(?:never|not|previously) frozen"
)
# "Tuna in olive oil" is tuna.
ACCOMPANIMENT_PATTERN = re.compile(r"\b(?:with|w|in(?! the)|for)\b| (?:avec|met|mit) ")


@dataclass(frozen=True)
class NamedFood:
    # The catalog's spelling of the name that was found, with its flavour: "Strawberry yoghurt".
    name: str
    food: Food

    @property
    def is_generic(self) -> bool:
        return normalize_name(self.name) in GENERIC_NAMES

    @property
    def can_be_flavour(self) -> bool:
        is_produce = self.food.category == Category.PRODUCE
        return is_produce or bool(_get_lineage(self.food.id) & FLAVOUR_IDS)


def find_title_food(text: str) -> NamedFood | None:
    """Return the product that `text` names, which in English is its last food."""
    key = NEGATION_PATTERN.sub(" ", normalize_name(text))
    foods = list(_find_foods(ACCOMPANIMENT_PATTERN.split(key)[0].split()))
    if not foods:
        return None
    named = combine_foods(foods)
    if "frozen" in key.split() and named.food.category != Category.FROZEN:
        return NamedFood(f"Frozen {named.name.lower()}", named.food)
    return named


def combine_foods(foods: list[NamedFood]) -> NamedFood:
    """Return the product among the `foods` of one title, named with its flavour."""
    foods = [named for named in foods if not named.is_generic] or foods[-1:]
    product = ([named for named in foods if not named.can_be_flavour] or foods)[-1]
    flavours = [
        named
        for named in foods
        if named.food.is_food and not are_related(named.food.id, product.food.id)
    ]
    if len({named.food.id for named in flavours}) != 1:
        return product
    name = f"{_get_singular_name(flavours[0])} {product.name.lower()}"
    return NamedFood(name, find_food(name) or product.food)


def is_non_food(text: str) -> bool:
    key = normalize_name(text)
    foods = list(_find_foods(key.split()))
    # The "dog" of "hot dog" is part of a food's name.
    food_names = normalize_name(" ".join(named.name for named in foods if named.food.is_food))
    has_non_food_word = bool(NON_FOOD_WORDS & (set(key.split()) - set(food_names.split())))
    return has_non_food_word or any(not named.food.is_food for named in foods[-1:])


def are_related(food_id: str, other_id: str) -> bool:
    """Return whether the foods are equal, or one is a kind of the other."""
    return food_id in _get_lineage(other_id) or other_id in _get_lineage(food_id)


def correct_spelling(text: str) -> str:
    """Replace each long word that the OCR misread slightly with its catalog word."""
    return " ".join(map(_correct_word, normalize_name(text).split()))


@cache
def list_food_names() -> tuple[str, ...]:
    foods = load_foods().values()
    return tuple(normalize_name(name) for food in foods for name in (food.name, *food.synonyms))


@cache
def list_food_words() -> tuple[str, ...]:
    return tuple(sorted({word for name in list_food_names() for word in name.split()}))


def _get_lineage(food_id: str) -> set[str]:
    return {food_id, *get_ancestor_ids(food_id)}


def _correct_word(word: str) -> str:
    if len(word) < MIN_CORRECTED_LENGTH:
        return word
    words = [other for other in list_food_words() if other.startswith(word[:2])]
    match = process.extractOne(word, words, scorer=fuzz.ratio, score_cutoff=MIN_CORRECTION_SCORE)
    return match[0] if match and len(match[0]) >= MIN_CORRECTED_LENGTH else word


def _find_foods(words: list[str]) -> Iterator[NamedFood]:
    start = 0
    while start < len(words):
        for end in range(min(len(words), start + MAX_NAME_WORD_COUNT), start, -1):
            if named := _build_name_index().get("".join(words[start:end])):
                yield named
                break
        start = end


def _get_singular_name(named: NamedFood) -> str:
    """Catalog names are plural and IDs are singular: "Strawberries" has the ID "strawberry"."""
    is_plural = named.name == named.food.name and named.name.endswith("s")
    return named.food.id.replace("-", " ").capitalize() if is_plural else named.name


@cache
def _build_name_index() -> dict[str, NamedFood]:
    """The keys have no spaces, because the OCR both drops and inserts them."""
    foods = load_foods()
    index = {
        key: NamedFood(foods[food_id].name, foods[food_id])
        for key, food_id in TRANSLATED_FOOD_IDS.items()
    } | {
        normalize_name(name): NamedFood(name[0].upper() + name[1:], food)
        for food in foods.values()
        for name in (*food.synonyms, food.name)
    }
    return {key.replace(" ", ""): named for key, named in index.items() if key not in IGNORED_NAMES}
