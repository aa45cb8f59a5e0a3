from typing import Any

from crispin.accounts.models import User
from crispin.scans.serializers import ScanSerializer


def export_user_data(user: User) -> dict[str, Any]:
    return {"scans": ScanSerializer(user.scans.order_by("created_at"), many=True).data}
