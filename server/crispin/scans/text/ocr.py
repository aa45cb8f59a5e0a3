"""Text recognition with the PP-OCR models that the rapidocr package bundles.

Lines are located and read in separate steps, because reading takes most of the time and only
some lines need it.
"""

import cmath
import math
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from functools import cache, partial
from typing import Any

from PIL import Image, ImageOps
from rapidocr import RapidOCR

from crispin.media.images import MAX_SIDE_PIXELS
from crispin.scans.text.lines import TextLine

THREAD_COUNT = 2
# An area and not a side, so that a long receipt or a panorama stays legible.
DETECTION_PIXEL_COUNT = 1184 * 888
MIN_SIDE_PIXELS = 32
MAX_LINE_COUNT = 400
MIN_VERTICAL_ASPECT_RATIO = 1.5
READER_HEIGHT_PIXELS = 48
# A shorter line is padded. The default of 320 doubles the time for a price.
READER_MIN_WIDTH_PIXELS = 160
MIN_SCORE = 0.5
MIN_CERTAIN_SCORE = 0.9


def load_ocr_models() -> None:
    """The package loads each model on its first use."""
    image = Image.new("RGB", (MIN_SIDE_PIXELS, MIN_SIDE_PIXELS))
    for model in (_load_detector(), _load_orientation_classifier(), _load_reader()):
        model(image)


def read_all_lines(image: Image.Image) -> list[TextLine]:
    side_pixels = math.sqrt(DETECTION_PIXEL_COUNT * max(image.size) / min(image.size))
    return read_lines(image, locate_lines(image, side_pixels))


def locate_lines(image: Image.Image, side_pixels: float) -> list[TextLine]:
    """Return lines without text, found in a copy whose longer side is at most `side_pixels`."""
    max_scale = side_pixels / max(image.size)
    if min(image.size) * min(1, max_scale) < MIN_SIDE_PIXELS:
        return []
    scale = 2 if max_scale >= 2 else min(1, max_scale)
    boxes = _load_detector()(ImageOps.scale(_stretch_contrast(image), scale)).boxes
    return [] if boxes is None else list(map(_build_unread_line, boxes / scale))


def read_lines(image: Image.Image, unread_lines: Sequence[TextLine]) -> list[TextLine]:
    """Read `unread_lines` at the full resolution of `image`, and return the legible ones."""
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        lines = executor.map(partial(_read_line, _stretch_contrast(image)), unread_lines)
    return [line for line in lines if line.text.strip() and line.score >= MIN_SCORE]


def _stretch_contrast(image: Image.Image) -> Image.Image:
    return ImageOps.autocontrast(image, preserve_tone=True)


def _build_unread_line(points: Any) -> TextLine:
    """`points` run clockwise from the top left. The corners start where the text does."""
    corners = tuple(complex(*point) for point in points)
    if abs(corners[3] - corners[0]) >= MIN_VERTICAL_ASPECT_RATIO * abs(corners[1] - corners[0]):
        corners = corners[1:] + corners[:1]
    return TextLine("", 0, corners, cmath.rect(1, cmath.phase(corners[1] - corners[0])))


def _read_line(image: Image.Image, line: TextLine) -> TextLine:
    [(angle, angle_score)] = _load_orientation_classifier()(_crop_line(image, line)).cls_res
    if angle != "180" or angle_score < MIN_CERTAIN_SCORE:
        return _read_text(image, line)
    turned = replace(line, corners=line.corners[2:] + line.corners[:2], direction=-line.direction)
    # The classifier also turns some upright lines over, dates above all.
    return max(_read_text(image, line), _read_text(image, turned), key=lambda read: read.score)


def _read_text(image: Image.Image, line: TextLine) -> TextLine:
    output = _load_reader()(_crop_line(image, line))
    return replace(line, text=output.txts[0], score=float(output.scores[0]))


def _crop_line(image: Image.Image, line: TextLine) -> Image.Image:
    top_left, top_right, bottom_right, bottom_left = line.corners
    width, height = abs(top_right - top_left), abs(bottom_left - top_left)
    # Enlarging small print here saves a second resampling in the reader, which would blur it.
    scale = max(1, READER_HEIGHT_PIXELS / height)
    size = round(scale * width), round(scale * height)
    corners = top_left, bottom_left, bottom_right, top_right
    coordinates = [value for corner in corners for value in (corner.real, corner.imag)]
    return image.transform(size, Image.Transform.QUAD, coordinates, Image.Resampling.BICUBIC)


@cache
def _load_detector() -> Any:
    return _create_engine(
        {
            "Global.use_det": True,
            "Det.limit_type": "max",
            "Det.limit_side_len": MAX_SIDE_PIXELS,
            "Det.max_candidates": MAX_LINE_COUNT,
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
        }
    )


@cache
def _load_orientation_classifier() -> Any:
    return _create_engine({"Global.use_cls": True})


@cache
def _load_reader() -> Any:
    input_shape = [3, READER_HEIGHT_PIXELS, READER_MIN_WIDTH_PIXELS]
    return _create_engine({"Global.use_rec": True, "Rec.rec_img_shape": input_shape})


def _create_engine(parameters: dict[str, Any]) -> Any:
    defaults = {
        "Global.log_level": "error",
        "Global.use_preprocess_img": False,
        "Global.use_det": False,
        "Global.use_cls": False,
        "Global.use_rec": False,
        "EngineConfig.onnxruntime.intra_op_num_threads": 1,
    }
    return RapidOCR(params=defaults | parameters)
