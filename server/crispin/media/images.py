"""Decodes untrusted photos and encodes them again without metadata."""

import io
import os
from contextlib import suppress
from typing import IO

from PIL import Image, ImageOps

from crispin.common.errors import BadRequestError, PayloadTooLargeError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 2048
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 88


def validate_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise PayloadTooLargeError("photo_too_large", f"file exceeds {MAX_FILE_BYTES} bytes.")


def decode_image(file: IO[bytes]) -> Image.Image:
    """Return `file` as an upright RGB image whose longer side is at most MAX_SIDE_PIXELS."""
    validate_file_size(file.seek(0, os.SEEK_END))
    try:
        source = Image.open(file, formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image = _convert_to_rgb(source)
        image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
        if 0 in image.size:
            raise ValueError(f"The reduced image is empty: {image.size}.")
        # Decodes a small image too, and detaches it from `file`.
        image = image.copy()
    except Image.DecompressionBombError as error:
        message = f"file exceeds {MAX_PIXEL_COUNT} pixels."
        raise PayloadTooLargeError("photo_too_large", message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is not a complete JPEG, PNG or WebP image."
        raise BadRequestError("photo_unreadable", message) from error
    # Pillow raises many exception types for malformed EXIF data, which leaves the pixels intact.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    image.info.clear()
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """`convert` alone would clip 16-bit values to white and make transparent pixels black."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 256).convert("RGB")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    # An RGB JPEG stays undecoded, so that `thumbnail` can decode it at a reduced size.
    return image if image.mode == "RGB" else image.convert("RGB")
