"""Text recognition with the PP-OCR models that the rapidocr package bundles."""

import cmath
from functools import cache
from typing import Any

from PIL import Image, ImageOps
from rapidocr import RapidOCR

from crispin.scans.text.lines import TextLine

THREAD_COUNT = 2
# The longer side of the image in which lines are located. They are read at full resolution.
FINE_SIDE_PIXELS = 1184
# At this size the dots of an inkjet date blend into strokes.
COARSE_SIDE_PIXELS = 640
MIN_SIDE_PIXELS = 32
MAX_LINE_COUNT = 400


def read_lines(image: Image.Image, side_pixels: int = FINE_SIDE_PIXELS) -> list[TextLine]:
    if min(image.size) * min(1, side_pixels / max(image.size)) < MIN_SIDE_PIXELS:
        return []
    scale = 2 if 2 * max(image.size) <= side_pixels else 1
    prepared = ImageOps.scale(ImageOps.autocontrast(image, preserve_tone=True), scale)
    output = _load_engine(side_pixels)(prepared)
    if not getattr(output, "txts", None):
        return []
    boxes = output.boxes / scale
    return list(map(_build_line, output.txts, output.scores, boxes, output.word_results))


@cache
def _load_engine(side_pixels: int) -> Any:
    return RapidOCR(
        params={
            "Global.log_level": "error",
            "Global.use_preprocess_img": False,
            "Global.return_word_box": True,
            "Global.return_single_char_box": True,
            # The orientation model turns some upright dates over, so the second pass omits it.
            "Global.use_cls": side_pixels == FINE_SIDE_PIXELS,
            "Det.limit_type": "max",
            "Det.limit_side_len": side_pixels,
            "Det.max_candidates": MAX_LINE_COUNT,
            # A batch is padded to its longest line, which only costs time on a CPU.
            "Rec.rec_batch_num": 1,
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
        }
    )


def _build_line(text: str, score: float, points: Any, characters: Any) -> TextLine:
    corners = tuple(complex(*point) for point in points)
    direction = max(corners[1] - corners[0], corners[3] - corners[0], key=abs)
    first_position, last_position = (complex(*characters[index][2][0]) for index in (0, -1))
    if ((last_position - first_position) / direction).real < 0:
        direction = -direction
    return TextLine(text, float(score), corners, cmath.rect(1, cmath.phase(direction)))
