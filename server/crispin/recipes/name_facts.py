"""What an ingredient's name says about its diet and allergens. Mirrors the app's dietFacts.js."""

from collections.abc import Iterator
from dataclasses import replace
from functools import cache, lru_cache
from typing import NamedTuple

from crispin.accounts.models import Allergen, Diet
from crispin.catalog.foods import Food
from crispin.catalog.names import find_food, normalize_name
from crispin.recipes.data_files import read_data_file, resolve_food
from crispin.recipes.diets import (
    DIET_STRICTNESS,
    DietFacts,
    Restrictions,
    combine_diet_facts,
    get_diet_facts,
)

MAX_TERM_WORD_COUNT = 4


class DietTerms(NamedTuple):
    """The contents of data/diets/terms.yaml, with normalized terms."""

    implied_food_ids: dict[str, list[str]]
    claims: dict[str, Restrictions]
    claim_exceptions: list[str]


@lru_cache(maxsize=4096)
def get_ingredient_facts(name: str, food_id: str | None) -> DietFacts:
    """Add the foods in `name` to the matched `food_id`, then apply the claims in `name`."""
    named_ids = [food.id for _, food in find_named_foods(name) if food.is_food]
    food_ids = [food_id, *named_ids, *list_implied_food_ids(name)]
    facts = combine_diet_facts(map(get_diet_facts, food_ids))
    for claim in _list_claims(name):
        facts = replace(
            facts,
            diet=max(facts.diet, claim.diet, key=DIET_STRICTNESS.__getitem__),
            allergens=facts.allergens - claim.allergens,
        )
    return facts


def find_named_foods(text: str) -> Iterator[tuple[str, Food]]:
    """Yield each normalized term of `text` that names a food, with that food.

    The longest term wins, so "peanut butter" does not also yield butter.
    """
    words = normalize_name(text).split()
    while words:
        for word_count in range(min(MAX_TERM_WORD_COUNT, len(words)), 0, -1):
            term = " ".join(words[:word_count])
            if food := find_food(term):
                yield term, food
                break
        words = words[word_count:]


def list_implied_food_ids(text: str) -> list[str]:
    """Return the foods that `text` implies without naming them, as "satay" implies peanuts."""
    implied_food_ids = load_diet_terms().implied_food_ids
    terms = _find_terms(text, list(implied_food_ids))
    return [food_id for term in terms for food_id in implied_food_ids[term]]


@cache
def load_diet_terms() -> DietTerms:
    data = read_data_file("diets/terms.yaml")
    return DietTerms(
        implied_food_ids={
            normalize_name(term): [resolve_food(name).id for name in names]
            for term, names in data["implied_foods"].items()
        },
        claims={
            normalize_name(term): Restrictions(
                Diet(claim["diet"]), frozenset(map(Allergen, claim["free_of"]))
            )
            for term, claim in data["claims"].items()
        },
        claim_exceptions=list(map(normalize_name, data["claim_exceptions"])),
    )


def _list_claims(name: str) -> list[Restrictions]:
    terms = load_diet_terms()
    if _find_terms(name, terms.claim_exceptions):
        return []
    return [terms.claims[term] for term in _find_terms(name, list(terms.claims))]


def _find_terms(text: str, terms: list[str]) -> list[str]:
    padded_text = f" {normalize_name(text)} "
    return [term for term in terms if f" {term} " in padded_text]
