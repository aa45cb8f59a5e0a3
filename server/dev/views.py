from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from crispin.accounts.models import Provider
from crispin.accounts.serializers import CredentialsSerializer
from crispin.accounts.services import get_or_create_user
from crispin.accounts.sessions import start_session
from crispin.common.serializers import CamelCaseSerializer, validate_input
from crispin.common.views import PublicView
from dev.fakes.identity import sign_identity_token
from dev.outbox import list_messages


class TestLoginSerializer(CamelCaseSerializer):
    # Other devices on the network reach the dev server, so real addresses still need a code.
    email = serializers.RegexField(r"^[a-z0-9.-]+@example\.com$")


class TestLoginView(PublicView):
    def post(self, request: Request) -> Response:
        user = get_or_create_user(validate_input(TestLoginSerializer, request.data)["email"])
        return Response(CredentialsSerializer(start_session(user)).data)


class IdentityTokenSerializer(TestLoginSerializer):
    provider = serializers.ChoiceField(Provider.choices)
    nonce = serializers.CharField()


class IdentityTokenView(PublicView):
    def post(self, request: Request) -> Response:
        values = validate_input(IdentityTokenSerializer, request.data)
        provider = values.pop("provider")
        claims = {**values, "sub": values["email"], "email_verified": True, "hd": "example.com"}
        return Response({"idToken": sign_identity_token(provider, claims)})


class OutboxView(PublicView):
    def get(self, request: Request, recipient: str) -> Response:
        if request.META["REMOTE_ADDR"] != "127.0.0.1":
            self.permission_denied(request, "The outbox is served only on the loopback interface.")
        return Response(list_messages(recipient))
