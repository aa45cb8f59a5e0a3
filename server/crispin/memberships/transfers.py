"""Moves an account, and optionally its rows, between two households that the caller has locked."""

from django.db.models import Q
from django.utils import timezone

from crispin.accounts.models import User
from crispin.households.models import Household
from crispin.households.services import advance_changed_at, save_rows
from crispin.media.models import Photo
from crispin.memberships.models import Invite
from crispin.memberships.selectors import has_other_members
from crispin.realtime.events import Topic, disconnect_user, publish_to_household
from crispin.sharing.services.ingredients import cancel_cross_household_listings
from crispin.sync.collections import COLLECTIONS
from crispin.sync.cursors import EPOCH


def transfer_member(
    *, user: User, source: Household, target: Household, include_own_rows: bool
) -> None:
    """Move `user` to `target`. The last member takes every row, and `source` is then deleted."""
    is_last_member = not has_other_members(user)
    user.household = target
    user.joined_household_at = timezone.now()
    user.save(update_fields=["household", "joined_household_at"])
    for household in (source, target):
        for topic in (Topic.SYNC, Topic.HOUSEHOLD, Topic.SHARING):
            publish_to_household(household.id, topic)
    disconnect_user(user.id)

    if is_last_member:
        _transfer_rows(Q(household=source), target)
        source.delete()
        return
    if include_own_rows:
        _transfer_rows(Q(household=source, owner=user), target)
        # Moved rows leave no tombstones, so the remaining devices must load their rows again.
        source.reset_at = advance_changed_at(source)
        source.save(update_fields=["changed_at", "reset_at"])
    _revoke_access(user, source)
    cancel_cross_household_listings(household_ids=[source.id, target.id])


def _transfer_rows(condition: Q, target: Household) -> None:
    """Rows keep their IDs, so edits that are still queued on any device apply in `target`."""
    for collection in COLLECTIONS.values():
        rows = collection.model._default_manager.filter(condition)
        save_rows(household=target, rows=list(rows.filter(collection.active_condition)))
        # Only inactive rows remain. No device needs them, and no cursor is older than EPOCH.
        rows.update(household=target, changed_at=EPOCH)


def _revoke_access(user: User, household: Household) -> None:
    """`user` has seen the invite code, and could still read the crops that it owns."""
    Invite.objects.filter(household=household).delete()
    Photo.objects.filter(owner=user, ingredient__household=household).update(owner=None)
