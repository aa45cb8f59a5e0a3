import io
import json
import subprocess
import sys
from datetime import date
from unittest.mock import Mock

import pytest
from django.core.management import call_command
from django.utils import timezone
from PIL import Image, ImageDraw, ImageEnhance, ImageFilter, ImageOps

from crispin.scans.recognizers.built_in import BuiltInRecognizer
from crispin.scans.recognizers.interface import PrintedDate, ScanContext
from crispin.scans.text import date_retries
from dev.recognition import SAMPLE_DIRECTORY
from tests.scans.builders import TODAY, describe_items

CONTEXT = ScanContext(TODAY, "GB", timezone.now())
PACK_DATE = PrintedDate(date(2027, 1, 28), "use_by")
DEGRADATIONS = {
    "dark": lambda image: ImageEnhance.Brightness(image).enhance(0.08),
    "blurred": lambda image: image.filter(ImageFilter.GaussianBlur(1.5)),
    "sideways": lambda image: image.rotate(-90, expand=True),
    "upside down": lambda image: image.rotate(180),
    "panoramic": lambda image: ImageOps.pad(image, (2048, 480)),
}

pytestmark = pytest.mark.django_db


def open_sample(name):
    """Return the sample at a reduced size, which keeps the tests quick."""
    return ImageOps.contain(Image.open(SAMPLE_DIRECTORY / f"{name}.jpg"), (700, 700))


def recognize_foods(image):
    return BuiltInRecognizer().recognize_foods(image, CONTEXT)


def test_shelf_gives_a_row_per_pack():
    assert sorted(describe_items(recognize_foods(open_sample("shelf")).items)) == [
        "Mature cheddar 350 g",
        "Salted butter 250 g",
        "Strawberry yoghurt 450 g",
        "Whole milk 2 l",
    ]


def test_pack_gives_one_row_with_its_date_and_barcode():
    [item] = recognize_foods(open_sample("pack")).items

    assert (item.quantity, item.printed_date, item.barcode) == (450, PACK_DATE, "02012345000018")


def test_sideways_receipt_gives_its_foods_and_its_date():
    recognition = recognize_foods(open_sample("receipt").rotate(90, expand=True))

    assert recognition.purchased_on == date(2027, 1, 7)
    assert describe_items(recognition.items) == [
        "Semi-skimmed milk 2 l",
        "Free-range eggs 12 pcs",
        "Chicken breasts 650 g",
        "Bananas 0.845 kg",
        "Avocados 3 pcs",
        "Mature cheddar 350 g",
    ]


def test_search_for_a_missed_date_does_not_read_titles_again(monkeypatch):
    read_lines = Mock(wraps=date_retries.read_lines)
    monkeypatch.setattr(date_retries, "read_lines", read_lines)
    image = Image.new("RGB", (400, 200), "white")
    ImageDraw.Draw(image).text((40, 70), "Whole milk", "black", font_size=48)

    BuiltInRecognizer().read_date(image, CONTEXT)

    read_lines.assert_called_once_with(image, [])


def test_date_scan_reads_the_use_by_date():
    assert BuiltInRecognizer().read_date(open_sample("pack"), CONTEXT) == PACK_DATE


@pytest.mark.parametrize("degradation", DEGRADATIONS)
def test_poor_photo_of_a_pack_is_still_read(degradation):
    items = recognize_foods(DEGRADATIONS[degradation](open_sample("pack"))).items

    assert [(item.name, item.printed_date) for item in items] == [("Strawberry yoghurt", PACK_DATE)]


@pytest.mark.parametrize("size", [(1, 1), (33, 33), (2048, 1), (3, 2048), (2048, 60)])
def test_illegible_photo_gives_no_rows(size):
    assert recognize_foods(Image.radial_gradient("L").convert("RGB").resize(size)).items == []


def test_recognize_photos_answers_each_line(settings, monkeypatch, tmp_path):
    settings.FOOD_RECOGNIZER = "crispin.scans.recognizers.built_in.BuiltInRecognizer"
    open_sample("pack").save(tmp_path / "pack.png")
    requests = [{"file": f"{tmp_path}/{name}", "today": str(TODAY)} for name in ("no", "pack.png")]
    monkeypatch.setattr("sys.stdin", map(json.dumps, requests))
    output = io.StringIO()

    call_command("recognize_photos", stdout=output)

    dates = [json.loads(line)["printedDate"] for line in output.getvalue().splitlines()]
    assert dates == [None, "2027-01-28"]


def test_api_process_imports_no_model_runtime(settings):
    script = "import sys, config.asgi, config.urls; print(*sys.modules)"
    command = [sys.executable, "manage.py", "shell", "--settings=tests.settings", "-c", script]

    modules = subprocess.check_output(command, cwd=settings.SERVER_DIRECTORY, text=True).split()

    assert {"ai_edge_litert", "cv2", "onnxruntime", "rapidocr"}.isdisjoint(modules)
