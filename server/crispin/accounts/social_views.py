from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from crispin.accounts.identity_tokens import get_client_ids
from crispin.accounts.models import Provider
from crispin.accounts.serializers import CODE_PATTERN, CredentialsSerializer, SignInSerializer
from crispin.accounts.social import CodeChallenge, sign_in_with_provider
from crispin.common.serializers import CamelCaseSerializer, validate_input
from crispin.common.views import PublicView


class ProviderListSerializer(CamelCaseSerializer):
    providers = serializers.ListField(child=serializers.ChoiceField(Provider.choices))


class SocialSignInSerializer(SignInSerializer):
    provider = serializers.ChoiceField(Provider.choices)
    id_token = serializers.CharField(max_length=8000)
    nonce = serializers.CharField(max_length=200)
    authorization_code = serializers.CharField(max_length=500, required=False)
    code = serializers.RegexField(CODE_PATTERN, required=False)


class CodeChallengeSerializer(CamelCaseSerializer):
    email = serializers.EmailField()


class ProviderListView(PublicView):
    @extend_schema(operation_id="listProviders", responses=ProviderListSerializer)
    def get(self, request: Request) -> Response:
        """List the configured identity providers."""
        return Response({"providers": [name for name in Provider.values if get_client_ids(name)]})


class SocialSignInView(PublicView):
    @extend_schema(
        operation_id="signInWithProvider",
        request=SocialSignInSerializer,
        responses={200: CredentialsSerializer, 202: CodeChallengeSerializer},
    )
    def post(self, request: Request) -> Response:
        """Exchange an ID token for our tokens, once.

        202 means that the provider does not vouch for the address: request a code for it with
        `POST /auth/code`, then repeat this request with `code`.
        """
        result = sign_in_with_provider(**validate_input(SocialSignInSerializer, request.data))
        if isinstance(result, CodeChallenge):
            return Response(CodeChallengeSerializer(result).data, status=202)
        return Response(CredentialsSerializer(result).data)
