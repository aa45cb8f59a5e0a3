from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.accounts.email_codes import send_email_code
from crispin.accounts.serializers import (
    CodeVerificationSerializer,
    CredentialsSerializer,
    EmailCodeSerializer,
    ProfileSerializer,
    ProfileUpdateSerializer,
    TokenRefreshSerializer,
)
from crispin.accounts.services import sign_in_with_code, update_profile
from crispin.accounts.sessions import refresh_session
from crispin.common.addresses import get_client_network
from crispin.common.serializers import validate_input
from crispin.common.views import PublicView


class EmailCodeView(PublicView):
    @extend_schema(operation_id="sendEmailCode", request=EmailCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Send a one-time sign-in code."""
        values = validate_input(EmailCodeSerializer, request.data)
        send_email_code(email=values["email"], ip_address=get_client_network(request))
        return Response(status=204)


class CodeVerificationView(PublicView):
    @extend_schema(
        operation_id="verifyEmailCode",
        request=CodeVerificationSerializer,
        responses=CredentialsSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for tokens. The first sign-in creates the account."""
        values = validate_input(CodeVerificationSerializer, request.data)
        return Response(CredentialsSerializer(sign_in_with_code(**values)).data)


class TokenRefreshView(PublicView):
    @extend_schema(
        operation_id="refreshTokens",
        request=TokenRefreshSerializer,
        responses=CredentialsSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchange a refresh token for a new token pair."""
        values = validate_input(TokenRefreshSerializer, request.data)
        return Response(CredentialsSerializer(refresh_session(values["refresh_token"])).data)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Revoke the tokens of the calling device."""
        request.auth.delete()
        return Response(status=204)


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(ProfileSerializer(request.user).data)

    @extend_schema(
        operation_id="updateProfile", request=ProfileUpdateSerializer, responses=ProfileSerializer
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(ProfileUpdateSerializer, request.data, partial=True)
        return Response(ProfileSerializer(update_profile(user=request.user, values=values)).data)
