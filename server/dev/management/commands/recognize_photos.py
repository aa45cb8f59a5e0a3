import json
import sys
from datetime import date
from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, call_command

from crispin.common.errors import ApiError
from crispin.scans.vision.labeler_file import download_labeler
from dev.recognition import recognize_file


class Command(BaseCommand):
    help = (
        'Reads JSON Lines of {"file", "today", "regionCode"?} on stdin, and writes a line of'
        ' {"items", "printedDate", "purchasedOn"} for each.'
    )

    def handle(self, *args: Any, **options: Any) -> None:
        # The recognizer looks up barcodes in the Product table.
        call_command("prepare_database")
        download_labeler()
        for line in filter(str.strip, sys.stdin):
            try:
                output = _recognize_request(json.loads(line))
            except (ApiError, OSError) as error:
                output = {"items": [], "printedDate": None, "error": str(error)}
            self.stdout.write(json.dumps(output, default=str))
            self.stdout.flush()


def _recognize_request(request: dict[str, str]) -> dict[str, Any]:
    today = date.fromisoformat(request["today"])
    recognition = recognize_file(Path(request["file"]), today, request.get("regionCode"))
    dates = (item.printed_date.value for item in recognition.items if item.printed_date)
    return {
        "items": [
            {"name": item.name, "confidence": item.confidence}
            for item in recognition.items
            if item.name
        ],
        "printedDate": next(dates, None),
        "purchasedOn": recognition.purchased_on,
    }
