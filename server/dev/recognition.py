import io
from datetime import date
from pathlib import Path

from django.conf import settings
from django.utils import timezone

from crispin.media.images import decode_image, encode_jpeg
from crispin.scans.models import SCAN_TIMEOUT
from crispin.scans.recognizers.interface import Recognition, ScanContext, create_recognizer

SAMPLE_DIRECTORY = settings.SERVER_DIRECTORY.parent / "dev" / "samples"


def recognize_file(path: Path, today: date, region_code: str | None) -> Recognition:
    """Re-encode `path` as `POST /media` does, then recognize it as the worker does."""
    with path.open("rb") as file:
        stored_photo = encode_jpeg(decode_image(file))
    context = ScanContext(today, region_code, deadline=timezone.now() + SCAN_TIMEOUT)
    return create_recognizer().recognize_foods(decode_image(io.BytesIO(stored_photo)), context)
