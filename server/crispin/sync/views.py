from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.common.renderers import OrjsonRenderer
from crispin.sync.changes import Change
from crispin.sync.serializers import (
    SyncResponseSerializer,
    SyncSerializer,
    parse_request,
    serialize_page,
    serialize_result,
)
from crispin.sync.services import sync_device


class SyncView(APIView):
    renderer_classes = (OrjsonRenderer,)

    @extend_schema(operation_id="sync", request=SyncSerializer, responses=SyncResponseSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        """Apply up to 500 changes, and return up to 500 rows that changed after `since`.

        An invalid change is rejected in `results`, and the status is still 200.
        """
        since, parsed_items = parse_request(request.data)
        changes = [item for item in parsed_items if isinstance(item, Change)]
        result = sync_device(user=request.user, since=since, changes=changes)
        change_results = (
            result.change_results[item] if isinstance(item, Change) else item
            for item in parsed_items
        )
        return Response(
            {
                "householdId": result.household.id,
                "wasRemoved": result.household.created_by_removal,
                "isReset": result.is_reset,
                **serialize_page(result.page),
                "results": [serialize_result(change_result) for change_result in change_results],
                "serverTime": timezone.now(),
            }
        )
