from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.common.serializers import validate_input
from crispin.sync.changes import Change
from crispin.sync.cursors import resolve_cursor
from crispin.sync.selectors import get_household, get_page
from crispin.sync.serializers import (
    SyncResponseSerializer,
    SyncSerializer,
    parse_change,
    serialize_page,
    serialize_result,
)
from crispin.sync.services import apply_changes


class SyncView(APIView):
    @extend_schema(operation_id="sync", request=SyncSerializer, responses=SyncResponseSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        """Apply up to 500 changes, and return up to 500 rows that changed after `since`.

        An invalid change is rejected in `results`, and the status is still 200.
        """
        values = validate_input(SyncSerializer, request.data)
        parsed_items = [parse_change(item) for item in values["changes"]]
        changes = [item for item in parsed_items if isinstance(item, Change)]
        results = apply_changes(user=request.user, changes=changes) if changes else {}

        household = get_household(request.user)
        cursor = resolve_cursor(values["since"], household)
        return Response(
            {
                "householdId": household.id,
                "wasRemoved": household.created_by_removal,
                "isReset": cursor.is_initial,
                **serialize_page(get_page(household, cursor)),
                "results": [
                    serialize_result(results[item] if isinstance(item, Change) else item)
                    for item in parsed_items
                ],
                "serverTime": timezone.now(),
            }
        )
