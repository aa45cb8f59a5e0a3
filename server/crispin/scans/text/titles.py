"""Finds the product titles among all the text in a photo."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from crispin.scans.text.folding import fold_text
from crispin.scans.text.food_names import (
    NamedFood,
    are_related,
    combine_foods,
    correct_spelling,
    find_title_food,
)
from crispin.scans.text.lines import TextLine, merge_lines, sort_top_to_bottom

SMALL_PRINT_PATTERN = re.compile(
    r"INGREDI|ZUTATEN|\bCONTAIN|ALLERG|NUTRITION|TYPICAL VALUES|\bPER (?:100|SERV|PORTION)|SERVING"
    r"|CARBOHYDRATE|SATURATE|\bSUGARS|KCAL|\d ?MG\b|MADE (?:WITH|FROM)|\b(?:SERVE|TRY|GREAT) WITH"
    r"|,.*[A-Z] ?,"
)
MAX_TITLE_WORD_COUNT = 7
MIN_OCR_SCORE = 0.7
# Distances in line heights.
MAX_LINE_SPACING = 0.6
MAX_SUBTITLE_GAP = 3
# Lines whose heights differ by more than this factor are set in different sizes.
SAME_SIZE_RATIO = 1.4
MAX_TITLE_SIZE_RATIO = 2


@dataclass(frozen=True)
class Title:
    named: NamedFood
    line: TextLine
    letter_height: float
    is_corrected: bool


def remove_small_print(lines: Sequence[TextLine]) -> list[TextLine]:
    """Drop sentences, ingredient lists and nutrition tables, with the lines that continue them."""
    small_print: list[TextLine] = []
    for line in sort_top_to_bottom(lines):
        if _starts_small_print(line) or any(_is_continuation(line, other) for other in small_print):
            small_print.append(line)
    return [line for line in lines if line not in small_print]


def find_titles(lines: Sequence[TextLine]) -> list[Title]:
    """Return one title per pack, with the largest lettering first."""
    legible_lines = [line for line in remove_small_print(lines) if line.score >= MIN_OCR_SCORE]
    candidates = filter(None, map(_read_title, _group_paragraphs(legible_lines)))
    titles: list[Title] = []
    for candidate in sorted(candidates, key=lambda title: -title.letter_height):
        parent = next((title for title in titles if _is_same_pack(title, candidate)), None)
        if parent is None:
            titles.append(candidate)
        else:
            titles[titles.index(parent)] = _merge_titles(parent, candidate)
    return titles


def _starts_small_print(line: TextLine) -> bool:
    is_sentence = len(re.findall(r"[^\W\d]{2,}", line.text)) > MAX_TITLE_WORD_COUNT
    return is_sentence or bool(SMALL_PRINT_PATTERN.search(fold_text(line.text)))


def _is_continuation(line: TextLine, previous: TextLine) -> bool:
    is_same_size = line.height <= SAME_SIZE_RATIO * previous.height
    return is_same_size and previous.is_stacked_with(line, MAX_LINE_SPACING)


def _group_paragraphs(lines: Sequence[TextLine]) -> list[list[TextLine]]:
    paragraphs: list[list[TextLine]] = []
    for line in lines:
        adjacent = [
            group for group in paragraphs if any(_is_adjacent(line, other) for other in group)
        ]
        paragraphs = [group for group in paragraphs if group not in adjacent]
        paragraphs.append([line, *(member for group in adjacent for member in group)])
    return list(map(sort_top_to_bottom, paragraphs))


def _is_adjacent(line: TextLine, other: TextLine) -> bool:
    smaller_height, larger_height = sorted([line.height, other.height])
    return (
        larger_height <= MAX_TITLE_SIZE_RATIO * smaller_height
        and line.is_parallel_to(other)
        and line.is_stacked_with(other, MAX_LINE_SPACING)
    )


def _read_title(paragraph: list[TextLine]) -> Title | None:
    line = merge_lines(paragraph)
    exact = find_title_food(line.text)
    named = find_title_food(correct_spelling(line.text)) or exact
    # "Végétal" on a carton is not a misread "vegetable".
    if named is None or (named.is_generic and exact is None):
        return None
    return Title(named, line, max(member.height for member in paragraph), exact is None)


def _is_same_pack(title: Title, subtitle: Title) -> bool:
    """Two unrelated foods in similar lettering are two packs, one on top of the other."""
    gap_along, gap_across = title.line.measure_gaps(subtitle.line)
    if gap_along > 0 or gap_across > MAX_SUBTITLE_GAP * title.letter_height:
        return False
    return (
        title.letter_height > MAX_TITLE_SIZE_RATIO * subtitle.letter_height
        or title.named.can_be_flavour != subtitle.named.can_be_flavour
        or subtitle.named.is_generic
        or are_related(title.named.food.id, subtitle.named.food.id)
    )


def _merge_titles(title: Title, subtitle: Title) -> Title:
    has_flavour = title.named.can_be_flavour != subtitle.named.can_be_flavour
    named = combine_foods([subtitle.named, title.named]) if has_flavour else title.named
    line = merge_lines([title.line, subtitle.line])
    return Title(named, line, title.letter_height, title.is_corrected)
