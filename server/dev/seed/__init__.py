from django.db import transaction

from dev.seed.accounts import seed_accounts
from dev.seed.alerts import seed_alerts
from dev.seed.inventory import seed_inventory
from dev.seed.moderation import seed_moderation
from dev.seed.recipes import seed_recipes
from dev.seed.sharing import seed_sharing


@transaction.atomic
def seed_database() -> None:
    accounts = seed_accounts()
    seed_inventory(accounts)
    seed_alerts(accounts)
    seed_recipes(accounts)
    seed_sharing(accounts)
    seed_moderation(accounts)
