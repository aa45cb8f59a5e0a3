from typing import NamedTuple

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from crispin.scans.vision.labeler import INPUT_SIDE_PIXELS, ObjectLabeler

TARGET_BRIGHTNESS = 230
MAX_EXPOSURE_GAIN = 4
HSV_BIN_COUNTS = [18, 4, 3]
HSV_RANGES = [0, 180, 0, 256, 0, 256]


class TileDescription(NamedTuple):
    # The labeler's embedding and then a colour histogram, which tells a lime from a lemon.
    features: NDArray[np.uint8]
    logits: NDArray[np.float32]


def describe_tile(labeler: ObjectLabeler, tile: Image.Image) -> TileDescription:
    pixels = _correct_exposure(np.asarray(tile.resize((INPUT_SIDE_PIXELS, INPUT_SIDE_PIXELS))))
    embedding, logits = labeler.label_pixels(pixels)
    return TileDescription(np.concatenate([embedding, _build_histogram(pixels)]), logits)


def _correct_exposure(pixels: NDArray[np.uint8]) -> NDArray[np.uint8]:
    """Each tile is corrected separately, because the lower shelves of a fridge are darker."""
    brightness = max(1, float(np.percentile(pixels[::8, ::8], 98)))
    gain = min(MAX_EXPOSURE_GAIN, max(1, TARGET_BRIGHTNESS / brightness))
    return np.asarray(cv2.convertScaleAbs(pixels, alpha=gain), np.uint8)


def _build_histogram(pixels: NDArray[np.uint8]) -> NDArray[np.uint8]:
    margin = INPUT_SIDE_PIXELS // 6
    center = cv2.cvtColor(pixels[margin:-margin, margin:-margin], cv2.COLOR_RGB2HSV)
    counts = cv2.calcHist([center], [0, 1, 2], None, HSV_BIN_COUNTS, HSV_RANGES).ravel()
    return np.asarray(np.sqrt(counts / counts.sum()) * 255, np.uint8)
