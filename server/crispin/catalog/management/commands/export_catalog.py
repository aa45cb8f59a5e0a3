import json
from collections.abc import Iterable
from dataclasses import asdict
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from crispin.catalog.data_files import DATA_DIRECTORY, read_rows
from crispin.catalog.foods import CategoryRule, Food, load_category_rules, load_foods
from crispin.common.serializers import to_camel_case

PRODUCT_COLUMNS = ("barcode", "name", "brand", "size")


class Command(BaseCommand):
    help = "Write the app's copy of the foods, category rules and bundled products."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("output_directory", type=Path)

    def handle(self, *args: Any, output_directory: Path, **options: Any) -> None:
        output_directory.mkdir(parents=True, exist_ok=True)
        write_records(output_directory / "foods.json", map(build_record, load_foods().values()))
        write_records(
            output_directory / "categories.json", map(build_record, load_category_rules())
        )
        write_records(output_directory / "products.json", read_bundled_products())


def read_bundled_products() -> list[dict[str, Any]]:
    rows = read_rows(DATA_DIRECTORY / "products.csv")
    return [{column: row[column] for column in PRODUCT_COLUMNS} for row in rows]


def build_record(row: Food | CategoryRule) -> dict[str, Any]:
    return asdict(
        row, dict_factory=lambda items: {to_camel_case(key): value for key, value in items}
    )


def write_records(path: Path, records: Iterable[dict[str, Any]]) -> None:
    """Write a JSON array with one record per line, so that a changed row is a one-line diff."""
    lines = ",\n".join(
        json.dumps(record, default=str, ensure_ascii=False, separators=(",", ":"))
        for record in records
    )
    path.write_text(f"[\n{lines}\n]\n", encoding="utf-8", newline="\n")
