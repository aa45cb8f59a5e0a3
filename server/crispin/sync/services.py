from collections.abc import Sequence
from dataclasses import dataclass, field

from django.db import transaction

from crispin.accounts.models import User
from crispin.households.models import Household
from crispin.households.services import lock_household, save_rows
from crispin.inventory.models import Ingredient
from crispin.realtime.events import Topic, publish_to_household
from crispin.sharing.services.ingredients import refresh_listings_for_ingredients
from crispin.sync.changes import Change, ChangeResult, Outcome
from crispin.sync.collections import COLLECTIONS, Collection
from crispin.sync.cursors import Cursor, build_current_cursor, resolve_cursor
from crispin.sync.merging import merge_changes
from crispin.sync.selectors import (
    Page,
    Record,
    build_record,
    get_page,
    get_rows_by_id,
    list_attachable_photo_keys,
)


@dataclass(frozen=True)
class SyncResult:
    household: Household
    is_reset: bool
    page: Page
    change_results: dict[Change, ChangeResult]


@dataclass
class Upload:
    """What a request wrote. `previous_cursor` was the current cursor just before it."""

    household: Household
    previous_cursor: Cursor
    results: dict[Change, ChangeResult] = field(default_factory=dict)
    saved_records: dict[Collection, list[Record]] = field(default_factory=dict)


def sync_device(*, user: User, since: str | None, changes: Sequence[Change]) -> SyncResult:
    """Merge `changes` and read the next page. The query count is independent of their number."""
    upload = _upload_changes(user, changes) if changes else _build_empty_upload(user)
    household = upload.household
    cursor = resolve_cursor(since, household)
    if cursor == upload.previous_cursor:
        # The usual case needs no query: the device lacks only what this request saved.
        page = Page(upload.saved_records, build_current_cursor(household))
    else:
        page = get_page(household, cursor)
    return SyncResult(household, cursor.is_initial, page, upload.results)


def _build_empty_upload(user: User) -> Upload:
    return Upload(user.household, build_current_cursor(user.household))


@transaction.atomic
def _upload_changes(user: User, changes: Sequence[Change]) -> Upload:
    household = lock_household(household_id=user.household_id, member_id=user.id)
    upload = Upload(household, build_current_cursor(household))
    _drop_inaccessible_crops(user, changes)
    for collection in COLLECTIONS.values():
        if collection_changes := [change for change in changes if change.collection is collection]:
            _add_to_upload(upload, user, collection, collection_changes)
    if Outcome.APPLIED in upload.results.values():
        publish_to_household(household.id, Topic.SYNC)
    return upload


def _add_to_upload(
    upload: Upload, user: User, collection: Collection, changes: Sequence[Change]
) -> None:
    rows = get_rows_by_id(collection, {change.row_id for change in changes})
    stored_ingredients = [row for row in rows.values() if isinstance(row, Ingredient)]
    results = merge_changes(user, changes, rows)
    changed_ids = dict.fromkeys(
        change.row_id for change in changes if results[change] == Outcome.APPLIED
    )
    changed_rows = [rows[row_id] for row_id in changed_ids]
    save_rows(household=upload.household, rows=changed_rows)
    if edited_ingredients := [row for row in stored_ingredients if row.id in changed_ids]:
        refresh_listings_for_ingredients(ingredients=edited_ingredients)
    upload.results |= results
    upload.saved_records[collection] = [build_record(collection, row) for row in changed_rows]


def _drop_inaccessible_crops(user: User, changes: Sequence[Change]) -> None:
    """The rest of the change still applies, as a crop can be purged while a phone is offline."""
    crop_changes = [change for change in changes if change.values.get("crop_id")]
    if not crop_changes:
        return
    keys = list_attachable_photo_keys(user, {change.values["crop_id"] for change in crop_changes})
    for change in crop_changes:
        if change.values["crop_id"] not in keys:
            del change.values["crop_id"]
