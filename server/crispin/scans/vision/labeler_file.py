"""The object labeler's model file, which is downloaded once and is not in the repository."""

import logging
from pathlib import Path

import pooch
from django.conf import settings

logger = logging.getLogger(__name__)

FILE_NAME = "object_labeler.tflite"
SHA256 = "9400671e04685f5277edd3052a311cc51533de9da94255c52ebde1e18484c77c"


def get_labeler_path() -> Path:
    return settings.MODEL_DIRECTORY / FILE_NAME


def download_labeler() -> None:
    """Download the file unless it is present. It appears only after its checksum is verified."""
    if not settings.OBJECT_LABELER_URL:
        return
    try:
        pooch.retrieve(settings.OBJECT_LABELER_URL, SHA256, FILE_NAME, settings.MODEL_DIRECTORY)
    except (OSError, ValueError) as error:
        logger.warning("Downloading OBJECT_LABELER_URL failed: %s", error)
