"""Google's mobile object labeler, which describes a tile for the food classifier."""

import zipfile
from functools import cache
from pathlib import Path
from typing import Any, NamedTuple

import numpy as np
from ai_edge_litert.interpreter import Interpreter
from ai_edge_litert.tools import flatbuffer_utils
from numpy.typing import NDArray

# A tile takes 2 ms, so on a busy host a second thread would mostly be waited for.
THREAD_COUNT = 1
# A third of the pixels of the model's own 224, which allows three times the tiles.
INPUT_SIDE_PIXELS = 128
PIXELS_PER_CELL = 32
# Positions in the model file, which its checksum pins.
POOLING_OPERATOR_INDEX = -5
EMBEDDING_TENSOR_INDEX = 0
LOGITS_TENSOR_INDEX = 173


class LabelerOutput(NamedTuple):
    embedding: NDArray[np.uint8]
    # One independent log-odds value for each of `ObjectLabeler.labels`.
    logits: NDArray[np.float32]


class ObjectLabeler:
    def __init__(self, path: Path) -> None:
        with zipfile.ZipFile(path) as archive:
            self.labels = archive.read("probability-labels-en.txt").decode().splitlines()
        self._interpreter = Interpreter(model_content=_adapt_model(path), num_threads=THREAD_COUNT)
        self._input_index = self._interpreter.get_input_details()[0]["index"]
        _, logit_details = self._interpreter.get_output_details()
        self._logit_scale, self._logit_zero = logit_details["quantization"]
        input_shape = [1, INPUT_SIDE_PIXELS, INPUT_SIDE_PIXELS, 3]
        self._interpreter.resize_tensor_input(self._input_index, input_shape)
        self._interpreter.allocate_tensors()

    def label_pixels(self, pixels: NDArray[np.uint8]) -> LabelerOutput:
        self._interpreter.set_tensor(self._input_index, pixels[np.newaxis])
        self._interpreter.invoke()
        logits = self._interpreter.get_tensor(LOGITS_TENSOR_INDEX).ravel().astype(np.float32)
        return LabelerOutput(
            embedding=self._interpreter.get_tensor(EMBEDDING_TENSOR_INDEX).ravel(),
            logits=(logits - self._logit_zero) * self._logit_scale,
        )


@cache
def load_labeler(path: Path) -> ObjectLabeler:
    return ObjectLabeler(path)


def _adapt_model(path: Path) -> bytes:
    """Return the model with pooling for the smaller input, and its embedding as an output."""
    model: Any = flatbuffer_utils.read_model(str(path))
    graph = model.subgraphs[0]
    pooling = graph.operators[POOLING_OPERATOR_INDEX].builtinOptions
    pooling.filterWidth = pooling.filterHeight = INPUT_SIDE_PIXELS // PIXELS_PER_CELL
    graph.outputs = [EMBEDDING_TENSOR_INDEX, LOGITS_TENSOR_INDEX]
    return bytes(flatbuffer_utils.convert_object_to_bytearray(model))
