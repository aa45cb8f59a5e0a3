from typing import Any

from crispin.accounts.models import User
from crispin.memberships.selectors import get_household_details
from crispin.memberships.serializers import HouseholdSerializer


def export_user_data(user: User) -> dict[str, Any]:
    household = dict(HouseholdSerializer(get_household_details(user)).data)
    # The code grants access, and an export is often sent on.
    del household["invite"]
    return {"household": household}
