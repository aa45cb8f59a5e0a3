from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.inventory.selectors import list_past_entries
from crispin.inventory.serializers import PastEntrySerializer


class PastEntryListView(APIView):
    @extend_schema(operation_id="listPastEntries", responses=PastEntrySerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """What the household entered for each name and barcode among its last 1,000 past foods."""
        entries = list_past_entries(request.user.household_id)
        return Response(PastEntrySerializer(entries, many=True).data)
