"""Fits the classifier's two models with AdamW, in NumPy so that it needs no other package."""

from dataclasses import dataclass
from itertools import pairwise
from typing import Any

import numpy as np
from numpy.typing import NDArray

from crispin.scans.vision.classifier import Floats, FoodClassifier, compute_softmax
from dev.training.photos import BACKGROUND_CLASS, FOOD_IDS

CLASS_COUNT = BACKGROUND_CLASS + 1
HIDDEN_UNIT_COUNT = 256
STEP_COUNT = 1100
WARM_UP_STEP_COUNT = 30
BATCH_SIZE = 512
LEARNING_RATE = 0.002
WEIGHT_DECAY = 0.05
DROPOUT_RATE = 0.2
LABEL_SMOOTHING = 0.05
BACKGROUND_SHARE = 0.3


@dataclass(frozen=True)
class TrainingSet:
    features: NDArray[np.uint8]
    classes: NDArray[np.int64]
    sources: NDArray[np.str_]


def fit_classifier(training_set: TrainingSet) -> FoodClassifier:
    inputs = np.sqrt(training_set.features, dtype=np.float32)
    means, scales = inputs.mean(axis=0), inputs.std(axis=0) + 0.5
    inputs = (inputs - means) / scales
    random = np.random.default_rng(0)
    batches = random.choice(len(inputs), (STEP_COUNT, BATCH_SIZE), p=_weigh_tiles(training_set))
    network = _create_layers([inputs.shape[1], HIDDEN_UNIT_COUNT, CLASS_COUNT], random)
    linear_model = _create_layers([inputs.shape[1], CLASS_COUNT], random)
    optimizers = AdamW(network), AdamW(linear_model)
    for step, batch in enumerate(batches):
        is_kept = random.random((BATCH_SIZE, inputs.shape[1]), np.float32) > DROPOUT_RATE
        batch_inputs = inputs[batch] * is_kept / (1 - DROPOUT_RATE)
        rate = LEARNING_RATE * min((step + 1) / WARM_UP_STEP_COUNT, 1 - step / STEP_COUNT)
        for optimizer in optimizers:
            classes = training_set.classes[batch]
            optimizer.apply_gradients(
                _compute_gradients(optimizer.layers, batch_inputs, classes), rate
            )
    # Half precision halves the file.
    layers: list[Any] = [layer.astype(np.float16) for layer in network + linear_model]
    return FoodClassifier(np.array(FOOD_IDS), means, scales, *layers)


class AdamW:
    def __init__(self, layers: list[Floats]) -> None:
        self.layers = layers
        self._moments = [(np.zeros_like(layer), np.zeros_like(layer)) for layer in layers]

    def apply_gradients(self, gradients: list[Floats], rate: float) -> None:
        for layer, gradient, moments in zip(self.layers, gradients, self._moments, strict=True):
            mean, variance = moments
            mean += 0.1 * (gradient - mean)
            variance += 0.01 * (gradient**2 - variance)
            layer -= rate * (mean / (np.sqrt(variance) + 1e-8) + WEIGHT_DECAY * layer)


def _weigh_tiles(training_set: TrainingSet) -> NDArray[np.float64]:
    """Return sampling probabilities that favour rare foods and small data sets."""
    classes = training_set.classes
    source_indexes = np.unique_inverse(training_set.sources).inverse_indices
    groups = source_indexes * CLASS_COUNT + classes
    weights = np.bincount(groups)[groups] ** -0.6
    weights /= np.sqrt(np.bincount(classes, weights))[classes]
    is_food = classes != BACKGROUND_CLASS
    weights[is_food] *= (1 - BACKGROUND_SHARE) / weights[is_food].sum()
    weights[~is_food] *= BACKGROUND_SHARE / weights[~is_food].sum()
    return np.asarray(weights)


def _create_layers(sizes: list[int], random: np.random.Generator) -> list[Floats]:
    return [
        random.normal(0, 0.5 / input_size**0.5, (input_size + 1, output_size)).astype(np.float32)
        for input_size, output_size in pairwise(sizes)
    ]


def _compute_gradients(
    layers: list[Floats], inputs: Floats, classes: NDArray[np.int64]
) -> list[Floats]:
    """Backpropagate the cross-entropy loss."""
    activations = [inputs]
    for layer in layers[:-1]:
        activations.append(np.maximum(activations[-1] @ layer[:-1] + layer[-1], 0))
    errors = compute_softmax(activations[-1] @ layers[-1][:-1] + layers[-1][-1])
    errors[np.arange(len(classes)), classes] -= 1 - LABEL_SMOOTHING
    errors = (errors - LABEL_SMOOTHING / CLASS_COUNT) / len(classes)
    gradients: list[Floats] = []
    for layer, activation in zip(reversed(layers), reversed(activations), strict=True):
        gradients.insert(0, np.vstack([activation.T @ errors, errors.sum(axis=0)]))
        if activation is not inputs:
            errors = errors @ layer[:-1].T * (activation > 0)
    return gradients
