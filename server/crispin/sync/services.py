from collections.abc import Sequence

from django.db import transaction

from crispin.accounts.models import User
from crispin.households.models import Household, SyncedRow
from crispin.households.services import lock_household, save_rows
from crispin.inventory.models import Ingredient, IngredientStatus
from crispin.realtime.events import Topic, publish_to_household
from crispin.sharing.services import cancel_listings_for_ingredients
from crispin.sync.changes import Change, ChangeResult, Outcome
from crispin.sync.collections import COLLECTIONS, Collection
from crispin.sync.merging import merge_changes
from crispin.sync.selectors import list_attachable_photo_keys


@transaction.atomic
def apply_changes(*, user: User, changes: Sequence[Change]) -> dict[Change, ChangeResult]:
    """Merge `changes` into `user.household`. The query count is independent of their number."""
    household = user.household = lock_household(household_id=user.household_id, member_id=user.id)
    _drop_inaccessible_crops(user, changes)
    results: dict[Change, ChangeResult] = {}
    for collection in COLLECTIONS.values():
        if collection_changes := [change for change in changes if change.collection is collection]:
            results |= _apply_to_collection(user, household, collection, collection_changes)
    if Outcome.APPLIED in results.values():
        publish_to_household(household.id, Topic.SYNC)
    return results


def _apply_to_collection(
    user: User, household: Household, collection: Collection, changes: Sequence[Change]
) -> dict[Change, ChangeResult]:
    # Not filtered by household: the upsert would overwrite another household's row of that ID.
    rows = collection.model._default_manager.in_bulk({change.row_id for change in changes})
    results = merge_changes(user, changes, rows)
    changed_ids = [change.row_id for change in changes if results[change] == Outcome.APPLIED]
    changed_rows = [rows[row_id] for row_id in dict.fromkeys(changed_ids)]
    save_rows(household=household, rows=changed_rows)
    if inactive_ids := [row.id for row in changed_rows if _is_inactive_ingredient(row)]:
        cancel_listings_for_ingredients(ingredient_ids=inactive_ids)
    return results


def _drop_inaccessible_crops(user: User, changes: Sequence[Change]) -> None:
    """The rest of the change still applies, as a crop can be purged while a phone is offline."""
    crop_changes = [change for change in changes if change.values.get("crop_id")]
    if not crop_changes:
        return
    keys = list_attachable_photo_keys(user, {change.values["crop_id"] for change in crop_changes})
    for change in crop_changes:
        if change.values["crop_id"] not in keys:
            del change.values["crop_id"]


def _is_inactive_ingredient(row: SyncedRow) -> bool:
    return isinstance(row, Ingredient) and (row.deleted or row.status != IngredientStatus.ACTIVE)
