from collections.abc import Iterator
from dataclasses import asdict
from pathlib import Path
from typing import Any

import numpy as np
from django.core.management import BaseCommand, CommandError, CommandParser
from PIL import Image
from tqdm import tqdm

from crispin.scans.vision.classifier import WEIGHTS_PATH
from crispin.scans.vision.features import describe_tile
from crispin.scans.vision.labeler import load_labeler
from crispin.scans.vision.labeler_file import download_labeler, get_labeler_path
from dev.training.composites import generate_composites
from dev.training.fitting import TrainingSet, fit_classifier
from dev.training.photos import TrainingPhoto, list_training_photos
from dev.training.sampling import sample_tiles


class Command(BaseCommand):
    help = "Train the loose food classifier on clones of the data sets in training/sources.yaml."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("clone_directory", type=Path)
        parser.add_argument("--output", type=Path, default=WEIGHTS_PATH)

    def handle(self, *args: Any, **options: Any) -> None:
        download_labeler()
        try:
            labeler = load_labeler(get_labeler_path())
            photos = list(list_training_photos(options["clone_directory"]))
        except FileNotFoundError as error:
            raise CommandError(error) from error
        rows = [
            (describe_tile(labeler, tile).features, class_index, source)
            for tile, class_index, source in tqdm(_generate_tiles(photos), unit="tiles")
        ]
        classifier = fit_classifier(TrainingSet(*map(np.array, zip(*rows, strict=True))))
        np.savez_compressed(options["output"], **asdict(classifier))


def _generate_tiles(photos: list[TrainingPhoto]) -> Iterator[tuple[Image.Image, int, str]]:
    for photo in photos:
        for tile, class_index in sample_tiles(photo):
            yield tile, class_index, photo.repository
    for tile, class_index in generate_composites(photos):
        yield tile, class_index, "composites"
