import re

GTIN_LENGTH = 14
BARCODE_PATTERN = re.compile(r"[0-9]{8}|[0-9]{12,14}")
UPC_E_PATTERN = re.compile(r"0[0-9]{7}")
SEPARATOR_PATTERN = re.compile(r"[\s-]")


def normalize_barcode(text: str) -> str | None:
    """Return the 14-digit form, or None if it is invalid. Mirrors the app's `parseBarcode`."""
    digits = SEPARATOR_PATTERN.sub("", text)
    if not BARCODE_PATTERN.fullmatch(digits):
        return None
    # Eight digits with a leading zero are a UPC-E or else a retailer's own EAN-8.
    candidates = [_expand_upc_e(digits), digits] if UPC_E_PATTERN.fullmatch(digits) else [digits]
    gtins = (candidate.zfill(GTIN_LENGTH) for candidate in candidates)
    return next(filter(_has_valid_check_digit, gtins), None)


def compute_check_digit(digits: str) -> int:
    """Return the GS1 check digit that follows `digits`."""
    weighted_sum = 3 * sum(map(int, digits[::-2])) + sum(map(int, digits[-2::-2]))
    return -weighted_sum % 10


def _has_valid_check_digit(gtin: str) -> bool:
    return compute_check_digit(gtin[:-1]) == int(gtin[-1])


def _expand_upc_e(digits: str) -> str:
    """Return the UPC-A form. The seventh digit tells where zeros were removed."""
    mode, check_digit = int(digits[6]), digits[7]
    if mode <= 2:
        return f"{digits[:3]}{mode}0000{digits[3:6]}{check_digit}"
    if mode <= 4:
        return f"{digits[: mode + 1]}00000{digits[mode + 1 : 6]}{check_digit}"
    return f"{digits[:6]}0000{mode}{check_digit}"
