import numpy as np
import pytest
from PIL import Image

from crispin.catalog.foods import load_foods
from crispin.scans.geometry import Box
from crispin.scans.vision import loose_food
from crispin.scans.vision.classifier import load_classifier
from crispin.scans.vision.detection import classify_tiles
from crispin.scans.vision.labeler import LabelerOutput
from crispin.scans.vision.loose_food import (
    CLOSE_UP_SENSITIVITY,
    SHELF_SENSITIVITY,
    choose_sensitivity,
    find_loose_food,
    is_part_of_pack,
)
from crispin.scans.vision.tiles import Detection, merge_tiles
from crispin.scans.vision.white_balance import correct_white_balance
from tests.scans.builders import build_row

APPLE, TOMATO = [0.9, 0.05], [0.05, 0.8]


class NoFoodLabeler:
    labels = ("Food", "Fruit", "Vegetable", "Apple", "Spice rack")

    def __init__(self, container_logit=-20):
        self._logits = np.array([-20, -20, -20, -20, container_logit], np.float32)

    def label_pixels(self, pixels):
        return LabelerOutput(np.zeros(1280, np.uint8), self._logits)


def merge_tiles_at(probabilities_by_left):
    tiles = np.array([(left, 0, left + 100, 100) for left in probabilities_by_left])
    return merge_tiles(tiles, np.array(list(probabilities_by_left.values())))


def test_overlapping_tiles_of_one_food_give_one_detection_with_the_best_tile():
    [detection] = merge_tiles_at({0: [0.6, 0], 50: APPLE, 100: [0.7, 0]})

    assert detection.box == Box(50, 0, 150, 100)


def test_one_object_is_not_listed_as_two_foods():
    detections = merge_tiles_at({0: APPLE, 20: APPLE, 40: TOMATO})

    assert [detection.class_index for detection in detections] == [0]


def test_separate_objects_are_separate_foods():
    assert len(merge_tiles_at({0: APPLE, 300: TOMATO})) == 2


def test_agreeing_tiles_score_higher_than_a_single_one():
    [single], [agreeing] = merge_tiles_at({0: APPLE}), merge_tiles_at({0: APPLE, 50: APPLE})

    assert agreeing.score > single.score


@pytest.mark.parametrize("size", [(1, 1), (2048, 60), (2048, 400), (600, 800)])
def test_photo_in_which_the_labeler_sees_no_food_gives_no_detection(size):
    tiles = classify_tiles(NoFoodLabeler(), Image.new("RGB", size), SHELF_SENSITIVITY)

    assert merge_tiles(*tiles) == []


@pytest.mark.parametrize(
    ("container_logit", "stripe_contrast", "is_checked"),
    [
        pytest.param(-7, 0, True, id="sparse shelves"),
        pytest.param(-13, 14, True, id="pile of one food"),
        pytest.param(-7, 14, False, id="crowded shelves"),
    ],
)
def test_best_detection_starts_unchecked_only_on_crowded_shelves(
    monkeypatch, container_logit, stripe_contrast, is_checked
):
    labeler, detection = NoFoodLabeler(container_logit), Detection(0, 1, Box(0, 0, 50, 50))
    monkeypatch.setattr(loose_food, "load_downloaded_labeler", lambda: labeler)
    monkeypatch.setattr(loose_food, "merge_tiles", lambda *tiles: [detection])
    stripes = np.tile(np.uint8([0, 0, stripe_contrast, stripe_contrast]), (256, 64))

    [item] = find_loose_food(Image.fromarray(stripes).convert("RGB"), [], [])

    assert (item.confidence >= 0.6) == is_checked


def test_legible_barcode_marks_a_close_up_of_a_pack():
    packs = [build_row("", barcode="02012345000018")]

    assert choose_sensitivity(Image.new("RGB", (64, 64)), packs, []) == CLOSE_UP_SENSITIVITY


def test_every_class_is_a_catalog_food():
    assert set(load_classifier().food_ids) <= load_foods().keys()


def test_warm_light_on_a_pale_wall_is_made_neutral():
    pixel = correct_white_balance(Image.new("RGB", (8, 8), (220, 200, 150))).getpixel((0, 0))

    assert pixel == pytest.approx((190, 190, 190), abs=1)


def test_close_up_of_oranges_keeps_its_colour():
    image = Image.new("RGB", (8, 8), "orange")

    assert correct_white_balance(image) == image


def test_fruit_pictured_on_a_pack_is_part_of_it():
    pack = build_row("Yoghurt", box=Box(0, 0, 300, 400))

    assert is_part_of_pack(build_row("Peaches", box=Box(50, 200, 150, 300)), [pack], [])


def test_fruit_beside_a_pack_is_loose():
    pack = build_row("Yoghurt", box=Box(0, 0, 300, 400))

    assert not is_part_of_pack(build_row("Peaches", box=Box(280, 200, 380, 300)), [pack], [])


def test_missing_labeler_is_logged_once(caplog):
    for _ in range(2):
        find_loose_food(Image.new("RGB", (64, 64)), [], [])

    assert caplog.text.count("only text and barcodes") == 1
