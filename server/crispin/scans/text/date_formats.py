"""The forms in which dates are printed."""

import re
from dataclasses import dataclass
from enum import IntEnum

# English, French, German, Spanish, Italian, Dutch and Portuguese, in full and abbreviated.
MONTH_NAMES = (
    "JANUARY JANVIER JANUAR JANV JAN ENERO ENE GENNAIO GEN",
    "FEBRUARY FEVRIER FEBRUAR FEBRERO FEBBRAIO FEVR FEB FEV",
    "MARCH MARZO MARS MARZ MAR MRZ MRT",
    "APRILE APRIL AVRIL ABRIL APR AVR ABR",
    "MAGGIO MAYO MAY MAI MAG MEI",
    "GIUGNO JUNIO JUNE JUIN JUNI JUN GIU",
    "JUILLET LUGLIO JULIO JULY JULI JUIL JUL LUG",
    "AUGUST AGOSTO AOUT AUG AOU AGO",
    "SEPTIEMBRE SEPTEMBER SEPTEMBRE SETTEMBRE SEPT SEP SET",
    "OCTOBER OCTOBRE OKTOBER OCTUBRE OTTOBRE OCT OKT OTT",
    "NOVIEMBRE NOVEMBER NOVEMBRE NOV",
    "DICIEMBRE DECEMBER DECEMBRE DEZEMBER DICEMBRE DEC DEZ DIC",
)
CANADIAN_MONTH_CODES = ("JA", "FE", "MR", "AL", "MA", "JN", "JL", "AU", "SE", "OC", "NO", "DE")
MONTH_NUMBERS = {
    name: number
    for months in (MONTH_NAMES, CANADIAN_MONTH_CODES)
    for number, names in enumerate(months, start=1)
    for name in names.split()
}

MONTH = rf"(?<![A-Z])({'|'.join(' '.join(MONTH_NAMES).split())})(?![A-Z])"
CANADIAN_MONTH = f"({'|'.join(CANADIAN_MONTH_CODES)})"
NUMBER = r"(\d\d?)"
DAY = rf"{NUMBER}(?:ST|ND|RD|TH)?"
PAIR = r"(\d\d)"
YEAR = r"(20\d\d)"
ANY_YEAR = r"(20\d\d|\d\d)"
SEPARATOR = r" ?[./-] ?"
ANY_SEPARATOR = r"[ .,/年月-]{1,3}"
OPTIONAL_SEPARATOR = r"[ .,/'-]{0,3}"
# A date is not part of a longer number, and no unit follows it.
PREFIX = r"(?<![\d$£€])(?<!\d[.,/-])"
SUFFIX = r"(?![.,/-]?\d| ?(?:%|(?:[KM]?G|[MC]L|OZ|KCAL|KJ)\b))"


class Context(IntEnum):
    """How strongly the text around a number suggests that it is a date."""

    NONE = 0
    ALONE_ON_LINE = 1
    AFTER_LABEL = 2


@dataclass(frozen=True)
class DateFormat:
    pattern: re.Pattern[str]
    # Each order names the pattern's groups: D for the day, M for the month, Y for the year.
    orders: tuple[str, ...]
    required_context: Context


def _build_format(pattern: str, orders: str, context: Context = Context.NONE) -> DateFormat:
    compiled = re.compile(PREFIX + pattern + SUFFIX, re.ASCII)
    return DateFormat(compiled, tuple(orders.split()), context)


# The most specific formats come first, and the text that one matches is not read again.
DATE_FORMATS = (
    _build_format(OPTIONAL_SEPARATOR.join([YEAR, MONTH, DAY]), "YMD"),
    _build_format(OPTIONAL_SEPARATOR.join([YEAR, CANADIAN_MONTH, PAIR]), "YMD"),
    _build_format(OPTIONAL_SEPARATOR.join([MONTH, DAY, YEAR]), "MDY"),
    _build_format(OPTIONAL_SEPARATOR.join([DAY, MONTH, ANY_YEAR]), "DMY"),
    _build_format(MONTH + OPTIONAL_SEPARATOR + YEAR, "MY"),
    _build_format(OPTIONAL_SEPARATOR.join([MONTH, DAY, PAIR]), "MDY"),
    _build_format(SEPARATOR.join([NUMBER, NUMBER, YEAR]), "DMY MDY"),
    _build_format(ANY_SEPARATOR.join([YEAR, NUMBER, NUMBER]), "YMD"),
    _build_format(SEPARATOR.join([NUMBER, NUMBER, PAIR]), "DMY MDY YMD"),
    _build_format(ANY_SEPARATOR.join([NUMBER, NUMBER, YEAR]), "DMY MDY"),
    _build_format(OPTIONAL_SEPARATOR.join([YEAR, PAIR, PAIR]), "YMD", Context.ALONE_ON_LINE),
    _build_format(OPTIONAL_SEPARATOR.join([PAIR, PAIR, YEAR]), "DMY MDY", Context.AFTER_LABEL),
    _build_format(" ".join([PAIR] * 3), "DMY MDY YMD", Context.ALONE_ON_LINE),
    _build_format(PAIR * 3, "DMY MDY YMD", Context.AFTER_LABEL),
    _build_format(NUMBER + SEPARATOR + YEAR, "MY", Context.ALONE_ON_LINE),
    _build_format(f"{PAIR} {YEAR}", "MY", Context.AFTER_LABEL),
    _build_format(YEAR + SEPARATOR + PAIR, "YM", Context.AFTER_LABEL),
    _build_format(DAY + OPTIONAL_SEPARATOR + MONTH, "DM", Context.ALONE_ON_LINE),
    _build_format(MONTH + OPTIONAL_SEPARATOR + DAY, "MD MY", Context.ALONE_ON_LINE),
    _build_format(NUMBER + SEPARATOR + PAIR, "DM MD MY", Context.AFTER_LABEL),
)
