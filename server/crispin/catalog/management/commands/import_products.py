import gzip
import io
import zlib
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from tqdm import tqdm

from crispin.catalog.open_food_facts import ExportFormatError
from crispin.catalog.services import ImportSummary, import_products


class Command(BaseCommand):
    help = "Fill the product table from an Open Food Facts CSV export. Safe to repeat."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", metavar="FILE", type=Path, help="a .csv or .csv.gz export")

    def handle(self, *args: Any, path: Path, verbosity: int, **options: Any) -> None:
        try:
            summary = import_file(path, shows_progress=verbosity > 0)
        except (EOFError, gzip.BadGzipFile, zlib.error) as error:
            raise CommandError(
                f"{path} is not a complete gzip file ({error}). Batches before the error were "
                "saved. Download the file again and repeat the import."
            ) from error
        except (OSError, ExportFormatError) as error:
            raise CommandError(f"Cannot import {path}: {error}") from error
        self.write_summary(summary)
        if summary.imported_count == 0:
            raise CommandError(
                f"{path} has no valid product row. Expected one product per line below the "
                "header, with LF or CRLF line ends."
            )

    def write_summary(self, summary: ImportSummary) -> None:
        self.stdout.write(f"Imported rows: {summary.imported_count:,}")
        self.stdout.write(f"Skipped rows: {summary.skipped_counts.total():,}")
        for reason, row_count in summary.skipped_counts.most_common():
            self.stdout.write(f"  {reason}: {row_count:,}")


def import_file(path: Path, *, shows_progress: bool) -> ImportSummary:
    # Progress counts the bytes on disk, since neither row count nor unpacked size is known.
    with (
        path.open("rb") as raw_file,
        tqdm(
            total=path.stat().st_size, unit="B", unit_scale=True, disable=not shows_progress
        ) as progress_bar,
    ):
        stream = gzip.GzipFile(fileobj=raw_file) if path.suffix.lower() == ".gz" else raw_file
        return import_products(
            file=io.TextIOWrapper(stream, encoding="utf-8-sig", errors="replace", newline="\n"),
            report_progress=lambda: progress_bar.update(raw_file.tell() - progress_bar.n),
        )
