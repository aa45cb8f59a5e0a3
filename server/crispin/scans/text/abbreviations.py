"""Restores the catalog's wording from a receipt's shortened, misread or reordered words."""

import re
from collections import defaultdict
from functools import cache
from itertools import permutations

from rapidfuzz.distance import Hamming

from crispin.catalog.names import find_food, normalize_name
from crispin.scans.text.food_names import correct_spelling, list_food_names, list_food_words
from crispin.scans.text.vocabulary import ABBREVIATIONS, NON_FOOD_WORDS, ORDINARY_WORDS

MIN_WORD_LENGTH = 4
MIN_AFFIX_LENGTH = 5
MIN_GUESSED_LENGTH = 5
# "CHDDR" is a contraction, and "BATTER" is not one: it has a word's usual share of vowels.
MAX_CONTRACTION_VOWEL_SHARE = 0.2
# Maps letters that look alike in a till's font to one of them.
LETTER_SHAPES = str.maketrans("hndfv", "mmopu")
ABBREVIATION_PATTERN = re.compile(rf"\b(?:{'|'.join(sorted(ABBREVIATIONS, key=len)[::-1])})\b")
DIGIT_SHAPES = str.maketrans("01", "ol")
WORD_WITH_DIGITS_PATTERN = re.compile(r"\b0?[a-z][a-z01]+\b")
PHRASE_WORD_COUNTS = (3, 2)
MIN_PHRASE_WORD_LENGTH = 3


def expand_abbreviations(text: str) -> str:
    """Return `text` in the form of `normalize_name`, without digits."""
    text = WORD_WITH_DIGITS_PATTERN.sub(lambda word: word[0].translate(DIGIT_SHAPES), text.lower())
    # The apostrophe of "M'MILK" separates a shop's initial from the product.
    text = normalize_name(re.sub(r"\d+|'(?!s\b)", " ", text))
    text = ABBREVIATION_PATTERN.sub(lambda match: ABBREVIATIONS[match[0]], text)
    words = list(map(_expand_word, text.split()))
    # In "HOLLAND TOMATOES", only the end of the row can have been cut off.
    last_index = max((index for index, word in enumerate(words) if find_food(word)), default=0)
    words[last_index:] = map(_complete_word, words[last_index:])
    return _restore_name(words)


def guess_misread_words(expanded_text: str) -> str:
    """Correct any one letter of each word. This also turns "money" into "honey"."""
    return " ".join(map(_guess_word, expanded_text.split()))


def _guess_word(word: str) -> str:
    if len(word) < MIN_GUESSED_LENGTH or _is_known(word):
        return word
    same_length = (other for other in list_food_words() if len(other) == len(word))
    similar_words = [other for other in same_length if Hamming.distance(word, other) == 1]
    return _choose_unambiguous_word(similar_words) or word


def _restore_name(words: list[str]) -> str:
    for word_count in PHRASE_WORD_COUNTS:
        for start in range(len(words) - word_count + 1):
            end = start + word_count
            if name := _find_abbreviated_name(words[start:end]):
                return " ".join([*words[:start], name, *words[end:]])
    return " ".join(words)


def _expand_word(word: str) -> str:
    if len(word) < MIN_WORD_LENGTH or _is_known(word):
        return word
    expansions = _find_contracted_words(word) or _find_misread_words(word)
    return _choose_unambiguous_word(expansions) or correct_spelling(word)


def _complete_word(word: str) -> str:
    return word if _is_known(word) else _choose_unambiguous_word(_find_partial_words(word)) or word


def _is_known(word: str) -> bool:
    return word in list_food_words() or word in NON_FOOD_WORDS or word in ORDINARY_WORDS


def _choose_unambiguous_word(words: list[str]) -> str | None:
    meanings = {find_food(word) or word for word in words}
    return min(words, key=len) if len(meanings) == 1 else None


def _find_contracted_words(word: str) -> list[str]:
    if len(re.findall("[aeiou]", word[1:])) > MAX_CONTRACTION_VOWEL_SHARE * len(word):
        return []
    # A contraction omits vowels, an H and one of two equal letters: STRWBRY, YGRT.
    pattern = re.compile("".join(f"{re.escape(letter)}{{1,2}}[aeiouh]*" for letter in word))
    return list(filter(pattern.fullmatch, list_food_words()))


def _find_misread_words(word: str) -> list[str]:
    shape = word.translate(LETTER_SHAPES)
    same_length = (other for other in list_food_words() if len(other) == len(word))
    return [other for other in same_length if other.translate(LETTER_SHAPES) == shape]


def _find_partial_words(word: str) -> list[str]:
    """A till cuts off "CUCUMB", and runs "RYEBREAD" together."""
    return [
        other
        for other in list_food_words()
        if (other.startswith(word) or word.endswith(other))
        and min(len(word), len(other)) >= MIN_AFFIX_LENGTH
    ]


def _find_abbreviated_name(words: list[str]) -> str | None:
    """Match a whole name in any order: "CTG CHEESE", "PEPPER BELL RED"."""
    if not any(map(find_food, words)):
        return None
    names = _group_names_by_initials().get(_get_initials(words), [])
    matches = (
        name
        for order in permutations(words)
        for name in names
        if all(map(_can_abbreviate, order, name.split()))
    )
    return next(matches, None)


def _can_abbreviate(word: str, full_word: str) -> bool:
    if len(word) < MIN_PHRASE_WORD_LENGTH or _is_known(word):
        return word == full_word
    return bool(re.match(".*".join(map(re.escape, word)), full_word))


@cache
def _group_names_by_initials() -> dict[str, list[str]]:
    groups = defaultdict(list)
    for name in list_food_names():
        groups[_get_initials(name.split())].append(name)
    return groups


def _get_initials(words: list[str]) -> str:
    return "".join(sorted(word[0] for word in words))
