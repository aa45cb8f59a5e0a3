from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.ads.models import Banner
from crispin.ads.selectors import list_current_banners
from crispin.common.serializers import CamelCaseModelSerializer

MAX_BANNER_COUNT = 20


class BannerSerializer(CamelCaseModelSerializer):
    photo_key = serializers.UUIDField(source="photo_id", read_only=True, allow_null=True)

    class Meta:
        model = Banner
        fields = ("id", "title", "text", "url", "photo_key")
        read_only_fields = fields


class BannerListView(APIView):
    @extend_schema(operation_id="listBanners", responses=BannerSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List today's banners, newest first."""
        banners = list_current_banners(request.user)[:MAX_BANNER_COUNT]
        return Response(BannerSerializer(banners, many=True).data)
