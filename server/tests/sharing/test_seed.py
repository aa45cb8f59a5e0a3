from dev.seed.accounts import seed_accounts
from dev.seed.sharing import seed_sharing
from tests.clients import create_client


def test_seed_gives_the_owner_something_to_read_on_both_sides(db):
    accounts = seed_accounts()

    seed_sharing(accounts)

    unread_counts = create_client(accounts.owner).get("/requests/unread").json()
    assert unread_counts == {"listings": 1, "requests": 3}
