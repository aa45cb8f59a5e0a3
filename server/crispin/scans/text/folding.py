import re
import unicodedata

COMBINING_ACCENT_PATTERN = re.compile("[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return `text` in upper case without accents, which is the form that the patterns match."""
    decomposed = unicodedata.normalize("NFKD", text)
    return unicodedata.normalize("NFC", COMBINING_ACCENT_PATTERN.sub("", decomposed)).upper()
