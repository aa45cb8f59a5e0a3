from uuid import UUID

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.common.background import run_in_background
from crispin.common.serializers import validate_input
from crispin.scans.models import ScanErrorCode
from crispin.scans.selectors import get_scan, get_scan_quota
from crispin.scans.serializers import (
    NewScanSerializer,
    RecognizerKind,
    ScanQuotaSerializer,
    ScanSerializer,
)
from crispin.scans.services import create_scan, enforce_deadline, fail_scan
from crispin.scans.tasks import queue_scan


class ScanListView(APIView):
    @extend_schema(
        operation_id="createScan", request=NewScanSerializer, responses={201: ScanSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Start recognizing an uploaded photo. Repeating `id` returns the existing scan."""
        scan = create_scan(user=request.user, **validate_input(NewScanSerializer, request.data))
        run_in_background(lambda: queue_scan(scan.id))
        return Response(ScanSerializer(scan).data, status=201)


class ScanView(APIView):
    @extend_schema(operation_id="getScan", responses=ScanSerializer)
    def get(self, request: AuthenticatedRequest, scan_id: UUID) -> Response:
        """A scan fails 60 seconds after its creation, also if no worker is running."""
        scan = enforce_deadline(scan=get_scan(user=request.user, scan_id=scan_id))
        return Response(ScanSerializer(scan).data)

    @extend_schema(operation_id="cancelScan", responses={204: None})
    def delete(self, request: AuthenticatedRequest, scan_id: UUID) -> Response:
        """Cancel a processing scan. It is refunded if no worker has started on it."""
        scan = enforce_deadline(scan=get_scan(user=request.user, scan_id=scan_id))
        fail_scan(scan_id=scan.id, error=ScanErrorCode.CANCELLED)
        return Response(status=204)


class ScanQuotaView(APIView):
    @extend_schema(operation_id="getScanQuota", responses=ScanQuotaSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        quota = get_scan_quota(user_id=request.user.id, local_date=request.user.get_local_date())
        kind = RecognizerKind.MODEL_SERVER if settings.MODEL_SERVER_URL else RecognizerKind.BUILT_IN
        body = {"remaining": quota.get_remaining_count(), "limit": quota.limit, "recognizer": kind}
        return Response(ScanQuotaSerializer(body).data)
