"""Invite codes in Crockford's base 32, whose symbols are hard to confuse."""

import re
import secrets
import unicodedata

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 8
SYMBOL_ALIASES = str.maketrans("OIL", "011")


def generate_invite_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    """Return `text` in the stored form, whatever its case, character width and separators."""
    symbols = re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text))
    return symbols.upper().translate(SYMBOL_ALIASES)


def format_invite_code(code: str) -> str:
    return f"{code[: CODE_LENGTH // 2]}-{code[CODE_LENGTH // 2 :]}"
