"""Expands the shortened words of a receipt."""

import re

from crispin.catalog.names import find_food, normalize_name
from crispin.scans.text.food_names import list_food_words
from crispin.scans.text.vocabulary import ABBREVIATIONS

MIN_CONTRACTION_LENGTH = 4
MIN_PREFIX_LENGTH = 5
# "CHDDR" is a contraction, and "BATTER" is not one: it has a word's usual share of vowels.
MAX_CONTRACTION_VOWEL_SHARE = 0.2


def expand_abbreviations(text: str) -> str:
    return " ".join(map(_expand_word, re.findall(r"[^\W\d_]+", text.lower().replace("'", ""))))


def _expand_word(word: str) -> str:
    if word in ABBREVIATIONS:
        return ABBREVIATIONS[word]
    stem = normalize_name(word)
    if stem in list_food_words():
        return word
    expansions = _find_contracted_words(stem) or _find_truncated_words(word)
    meanings = {find_food(expansion) or expansion for expansion in expansions}
    return expansions[0] if len(meanings) == 1 else word


def _find_contracted_words(stem: str) -> list[str]:
    vowel_count = len(re.findall("[aeiou]", stem[1:]))
    if len(stem) < MIN_CONTRACTION_LENGTH or vowel_count > MAX_CONTRACTION_VOWEL_SHARE * len(stem):
        return []
    # A contraction omits vowels, an H and one of two equal letters: STRWBRY, YGRT.
    pattern = re.compile("".join(f"{re.escape(letter)}{{1,2}}[aeiouh]*" for letter in stem))
    return list(filter(pattern.fullmatch, list_food_words()))


def _find_truncated_words(prefix: str) -> list[str]:
    if len(prefix) < MIN_PREFIX_LENGTH:
        return []
    return [word for word in list_food_words() if word.startswith(prefix)]
