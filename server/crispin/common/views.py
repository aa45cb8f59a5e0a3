from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.common.errors import ServiceUnavailableError
from crispin.common.health import is_database_reachable, is_redis_reachable
from crispin.common.serializers import CamelCaseSerializer


class PublicView(APIView):
    """Base class of the routes that need no access token."""

    authentication_classes = ()
    permission_classes = ()


class FileView(APIView):
    # Errors are JSON, so a request such as `Accept: image/*` must not fail the negotiation.
    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        return super().perform_content_negotiation(request, force=True)


class ReadinessSerializer(CamelCaseSerializer):
    redis_reachable = serializers.BooleanField()


class LivenessView(PublicView):
    @extend_schema(operation_id="getLiveness", responses={204: None})
    def get(self, request: Request) -> Response:
        """Succeeds while the process serves requests."""
        return Response(status=204)


class ReadinessView(PublicView):
    @extend_schema(operation_id="getReadiness", responses=ReadinessSerializer)
    def get(self, request: Request) -> Response:
        """Fails without PostgreSQL. Redis is only reported, because sync works without it."""
        if not is_database_reachable():
            raise ServiceUnavailableError("server_error", "The database is unavailable.")
        return Response(ReadinessSerializer({"redis_reachable": is_redis_reachable()}).data)
