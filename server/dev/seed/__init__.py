from django.db import transaction

from dev.seed.accounts import seed_accounts


@transaction.atomic
def seed_database() -> None:
    seed_accounts()
