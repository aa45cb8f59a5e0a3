"""Calls every operation with the same valid arguments as five callers.

authorized  owns the rows, or is a party to the share, and is a moderator
anonymous   sends no access token
unrelated   is another account in the same area
blocked     is the authorized account after the other party has blocked it
suspended   is the authorized account after its suspension
"""

import pytest

from crispin.accounts.models import AccountStatus, User
from crispin.sharing.services.users import block_user
from dev.factories.accounts import UserFactory
from dev.factories.sharing import HOME_CELL
from tests.api.operations import OPERATIONS, call_operation, roll_back_changes
from tests.clients import create_client

CALLERS = ("authorized", "anonymous", "unrelated", "blocked", "suspended")

# fmt: off
EXPECTED_STATUS_CODES = {
    # Public. The sign-in bodies hold the authorized account's credentials.
    "getLiveness":            (204, 204, 204, 204, 204),
    "getReadiness":           (200, 200, 200, 200, 200),
    "listProviders":          (200, 200, 200, 200, 200),
    "sendEmailCode":          (204, 204, 204, 204, 204),
    "verifyEmailCode":        (200, 200, 200, 200, 403),
    "signInWithProvider":     (200, 200, 200, 200, 403),
    "refreshTokens":          (200, 200, 200, 200, 200),
    # Account
    "getProfile":             (200, 401, 200, 200, 200),
    "updateProfile":          (200, 401, 200, 200, 200),
    "deleteAccount":          (204, 401, 204, 204, 204),
    "signOut":                (204, 401, 204, 204, 204),
    "setArea":                (200, 401, 200, 200, 200),
    "registerDevice":         (200, 401, 200, 200, 200),
    "exportAccount":          (200, 401, 200, 200, 200),
    "exportArchive":          (200, 401, 200, 200, 200),
    "exportIngredients":      (200, 401, 200, 200, 200),
    "listBanners":            (200, 401, 200, 200, 200),
    # Household. Removing a non-member succeeds and changes nothing.
    "getHousehold":           (200, 401, 200, 200, 200),
    "createInvite":           (200, 401, 200, 200, 200),
    "revokeInvite":           (200, 401, 200, 200, 200),
    "joinHousehold":          (200, 401, 200, 200, 200),
    "leaveHousehold":         (200, 401, 200, 200, 200),
    "removeMember":           (200, 401, 200, 200, 200),
    # Food
    "sync":                   (200, 401, 200, 200, 200),
    "listPastEntries":        (200, 401, 200, 200, 200),
    "getProduct":             (200, 401, 200, 200, 200),
    "listHistory":            (200, 401, 200, 200, 200),
    "getHistorySummary":      (200, 401, 200, 200, 200),
    "listDigests":            (200, 401, 200, 200, 200),
    "countUnreadDigests":     (200, 401, 200, 200, 200),
    "markDigestsRead":        (204, 401, 204, 204, 204),
    "uploadPhoto":            (201, 401, 201, 201, 201),
    "getScanQuota":           (200, 401, 200, 200, 200),
    "createScan":             (201, 401, 400, 201, 201),
    "getScan":                (200, 401, 404, 200, 200),
    "cancelScan":             (204, 401, 404, 204, 204),
    "suggestRecipes":         (200, 401, 200, 200, 200),
    "getLatestSuggestion":    (200, 401, 200, 200, 200),
    "listSavedRecipes":       (200, 401, 200, 200, 200),
    "setRecipeSaved":         (200, 401, 404, 200, 200),
    # Sharer
    "listOwnListings":        (200, 401, 200, 200, 200),
    "listHouseholdListings":  (200, 401, 200, 200, 200),
    "createListing":          (201, 401, 409, 201, 403),
    "updateListing":          (200, 401, 404, 200, 403),
    "relistListing":          (200, 401, 404, 200, 403),
    "cancelListing":          (204, 401, 404, 204, 204),
    "markListingGiven":       (204, 401, 404, 409, 403),
    "acceptRequest":          (204, 401, 404, 404, 403),
    "declineRequest":         (204, 401, 404, 404, 403),
    "cancelReservation":      (204, 401, 404, 404, 403),
    # Receiver
    "listNearbyListings":     (200, 401, 200, 200, 200),
    "listSentRequests":       (200, 401, 200, 200, 200),
    "getSharingUnreadCounts": (200, 401, 200, 200, 200),
    "getListing":             (200, 401, 200, 404, 200),
    "getPhoto":               (200, 401, 200, 404, 200),
    "markListingRead":        (204, 401, 204, 404, 204),
    "requestListing":         (204, 401, 204, 404, 403),
    "withdrawRequest":        (204, 401, 404, 404, 204),
    # Chat
    "getChatPage":            (200, 401, 404, 404, 403),
    "sendMessage":            (201, 401, 404, 404, 403),
    "markChatRead":           (204, 401, 404, 404, 403),
    # Blocks and moderation
    "listBlocks":             (200, 401, 200, 200, 200),
    "blockUser":              (204, 401, 204, 204, 204),
    "unblockUser":            (204, 401, 204, 204, 204),
    "createReport":           (204, 401, 204, 404, 403),
    "listCases":              (200, 401, 403, 200, 403),
    "listSuspendedUsers":     (200, 401, 403, 200, 403),
    "applyModerationAction":  (204, 401, 403, 204, 403),
}
# fmt: on


@pytest.fixture
def create_caller(user, neighbour, client):
    """Return a function that puts the database in a caller's state and returns its client."""

    def create_caller_client(caller):
        match caller:
            case "anonymous":
                return create_client(None)
            case "unrelated":
                return create_client(UserFactory(home_cell=HOME_CELL))
            case "blocked":
                block_user(blocker=neighbour, blocked_id=user.id)
            case "suspended":
                User.objects.filter(id=user.id).update(status=AccountStatus.SUSPENDED)
        return client

    return create_caller_client


def list_reads_that_reveal(text, client, valid_arguments):
    return {
        operation_id
        for operation_id, operation in OPERATIONS.items()
        if operation.method == "get"
        and text.encode()
        in call_operation(client, operation_id, valid_arguments[operation_id]).getvalue()
    }


def test_table_has_a_row_for_every_operation():
    assert EXPECTED_STATUS_CODES.keys() == OPERATIONS.keys()


@pytest.mark.parametrize("operation_id", EXPECTED_STATUS_CODES)
def test_each_caller_gets_the_expected_status(operation_id, create_caller, valid_arguments):
    status_codes = {}

    for caller in CALLERS:
        with roll_back_changes():
            client = create_caller(caller)
            response = call_operation(client, operation_id, valid_arguments[operation_id])
            status_codes[caller] = response.status_code

    assert status_codes == dict(zip(CALLERS, EXPECTED_STATUS_CODES[operation_id], strict=True))


def test_no_read_reveals_the_address_of_another_user(client, user, valid_arguments):
    User.objects.filter(id=user.id).update(email=None)

    assert list_reads_that_reveal("@example.com", client, valid_arguments) == set()


def test_only_moderation_reveals_a_blocker(create_caller, neighbour, valid_arguments):
    client = create_caller("blocked")

    assert list_reads_that_reveal(str(neighbour.id), client, valid_arguments) == {"listCases"}


def test_no_read_reveals_food_to_an_unrelated_user(create_caller, valid_arguments):
    assert list_reads_that_reveal("Milk", create_caller("unrelated"), valid_arguments) == set()
