from collections.abc import Set
from dataclasses import dataclass
from functools import cache
from itertools import chain
from typing import Any
from uuid import UUID

from django.db.models import Q

from crispin.accounts.models import User
from crispin.common.prepared_queries import ListParameter, Parameter, PreparedQuery, build_instances
from crispin.households.models import Household, SyncedRow
from crispin.media.models import Photo
from crispin.sync.collections import COLLECTIONS, Collection
from crispin.sync.cursors import Cursor, build_current_cursor

PAGE_SIZE = 500

# The values of a collection's `row_format.columns`, then `changed_at`.
Record = tuple[Any, ...]
CHANGED_AT_INDEX = -1


@dataclass(frozen=True)
class Page:
    records: dict[Collection, list[Record]]
    next_cursor: Cursor
    has_more: bool = False


def get_page(household: Household, cursor: Cursor) -> Page:
    """Return the oldest rows that changed after `cursor`, up to `household.changed_at`.

    This needs no lock: a concurrent write gets a later `changed_at`, so the next page has it.
    """
    current_cursor = build_current_cursor(household)
    if cursor == current_cursor:
        return Page({}, current_cursor)
    records = {
        collection: _list_changed_records(collection, household, cursor)
        for collection in COLLECTIONS.values()
    }
    timestamps = sorted(record[CHANGED_AT_INDEX] for record in chain(*records.values()))
    if len(timestamps) <= PAGE_SIZE:
        return Page(records, current_cursor)
    page_end = timestamps[PAGE_SIZE - 1]
    page_records = {
        collection: [record for record in candidates if record[CHANGED_AT_INDEX] <= page_end]
        for collection, candidates in records.items()
    }
    next_cursor = Cursor(household.id, page_end, max(page_end, cursor.inactive_since))
    return Page(page_records, next_cursor, has_more=True)


def build_record(collection: Collection, row: SyncedRow) -> Record:
    return (*(getattr(row, column) for column in collection.row_format.columns), row.changed_at)


def get_rows_by_id(collection: Collection, row_ids: Set[UUID]) -> dict[UUID, SyncedRow]:
    """Not filtered by household: an upsert would overwrite another household's row of that ID."""
    records = _get_rows_query(collection).fetch_rows(row_ids=list(row_ids))
    rows = (build_instances(record, collection.model)[0] for record in records)
    return {row.id: row for row in rows}


def list_attachable_photo_keys(user: User, keys: Set[UUID]) -> set[UUID]:
    """Return those of `keys` that are `user`'s photos or crops in `user`'s household."""
    photos = Photo.objects.filter(
        Q(owner=user) | Q(ingredient__household=user.household_id), key__in=keys
    )
    return set(photos.values_list("key", flat=True))


def _list_changed_records(
    collection: Collection, household: Household, cursor: Cursor
) -> list[Record]:
    # Omitting the inactive rows lets a first sync use the index of the active rows.
    query = _get_page_query(
        collection, has_inactive_rows=cursor.inactive_since < household.changed_at
    )
    return query.fetch_rows(
        household_id=household.id,
        active_since=cursor.active_since,
        inactive_since=cursor.inactive_since,
        until=household.changed_at,
    )


@cache
def _get_rows_query(collection: Collection) -> PreparedQuery:
    return PreparedQuery(collection.model._default_manager.filter(id__in=ListParameter("row_ids")))


@cache
def _get_page_query(collection: Collection, *, has_inactive_rows: bool) -> PreparedQuery:
    condition = collection.active_condition
    if has_inactive_rows:
        condition |= Q(changed_at__gt=Parameter("inactive_since"))
    rows = collection.model._default_manager.filter(
        condition,
        household=Parameter("household_id"),
        changed_at__gt=Parameter("active_since"),
        changed_at__lte=Parameter("until"),
    )
    records = rows.order_by("changed_at").values_list(*collection.row_format.columns, "changed_at")
    return PreparedQuery(records[: PAGE_SIZE + 1])
