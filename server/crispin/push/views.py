from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.common.serializers import CamelCaseSerializer, validate_input
from crispin.push.models import Platform
from crispin.push.selectors import list_enabled_platforms
from crispin.push.services import register_device


class DeviceSerializer(CamelCaseSerializer):
    token = serializers.RegexField(
        r"^[A-Za-z0-9_:.-]+$", min_length=16, max_length=1024, help_text="An APNs or FCM token."
    )
    platform = serializers.ChoiceField(Platform.choices)


class DeviceRegistrationSerializer(CamelCaseSerializer):
    push_enabled = serializers.BooleanField(
        help_text="False if the phone must schedule its own reminders."
    )


class DeviceView(APIView):
    @extend_schema(
        operation_id="registerDevice",
        request=DeviceSerializer,
        responses=DeviceRegistrationSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Store the push token of the calling device."""
        values = validate_input(DeviceSerializer, request.data)
        register_device(session=request.auth, **values)
        registration = {"push_enabled": values["platform"] in list_enabled_platforms()}
        return Response(DeviceRegistrationSerializer(registration).data)
