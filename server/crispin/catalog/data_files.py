import csv
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))
