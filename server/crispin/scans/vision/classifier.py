"""Our own classifier of tile features. `train_food_classifier` writes its weights."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

WEIGHTS_PATH = Path(__file__).parent / "food_classifier.npz"

Floats = NDArray[np.float32]


@dataclass(frozen=True)
class FoodClassifier:
    """Averages a network, which fits known scenes, and a linear model, which fits new ones."""

    food_ids: NDArray[np.str_]
    feature_means: Floats
    feature_scales: Floats
    # The last row of a layer is its bias.
    hidden_layer: Floats
    output_layer: Floats
    linear_layer: Floats

    def predict_probabilities(self, features: NDArray[np.uint8]) -> Floats:
        """Return a row per tile and a column per food. The rest of each row is "no loose food"."""
        inputs = (np.sqrt(features, dtype=np.float32) - self.feature_means) / self.feature_scales
        hidden = np.maximum(_apply_layer(self.hidden_layer, inputs), 0)
        logits = _apply_layer(self.output_layer, hidden) + _apply_layer(self.linear_layer, inputs)
        return compute_softmax(logits / 2)[:, :-1]


@cache
def load_classifier() -> FoodClassifier:
    with np.load(WEIGHTS_PATH) as arrays:
        return FoodClassifier(**arrays)


def _apply_layer(layer: Floats, inputs: Floats) -> Floats:
    """Unlike `@`, `einsum` starts no BLAS threads, which would keep spinning after the call."""
    return np.asarray(np.einsum("ti,io->to", inputs, layer[:-1].astype(np.float32)) + layer[-1])


def compute_softmax(logits: Floats) -> Floats:
    exponentials = np.exp(logits - logits.max(axis=1, keepdims=True))
    return np.asarray(exponentials / exponentials.sum(axis=1, keepdims=True))
