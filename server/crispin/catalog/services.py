from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from itertools import islice
from typing import TextIO

from django.db import reset_queries

from crispin.catalog.models import Product
from crispin.catalog.open_food_facts import SkipReason, read_products

BATCH_SIZE = 2000


@dataclass
class ImportSummary:
    imported_count: int = 0
    skipped_counts: Counter[SkipReason] = field(default_factory=Counter)


def import_products(*, file: TextIO, report_progress: Callable[[], object]) -> ImportSummary:
    """Create or update a product for each valid row of `file`. A barcode's last row wins.

    Each batch commits separately, so an interrupted import keeps its progress.
    """
    summary = ImportSummary()
    rows = read_products(file)
    while batch := list(islice(rows, BATCH_SIZE)):
        products = [row for row in batch if isinstance(row, Product)]
        _upsert_products(products)
        summary.imported_count += len(products)
        summary.skipped_counts.update(row for row in batch if isinstance(row, SkipReason))
        report_progress()
        # With DEBUG on, Django would keep the SQL of every batch in memory.
        reset_queries()
    return summary


def _upsert_products(products: list[Product]) -> None:
    # PostgreSQL rejects an upsert that affects one row twice.
    products_by_barcode = {product.barcode: product for product in products}
    Product.objects.bulk_create(
        products_by_barcode.values(),
        update_conflicts=True,
        unique_fields=["barcode"],
        update_fields=["name", "brand", "size"],
    )
