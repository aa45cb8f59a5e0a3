from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.common.serializers import CamelCaseSerializer, validate_input
from crispin.common.views import FileView
from crispin.media.images import validate_file_size
from crispin.media.selectors import get_visible_photo
from crispin.media.services import read_photo, upload_photo

MAX_FORM_OVERHEAD_BYTES = 4096


class PhotoSerializer(CamelCaseSerializer):
    file = serializers.FileField(write_only=True, allow_empty_file=True)
    photo_key = serializers.UUIDField(source="key", read_only=True)


class PhotoUploadView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="uploadPhoto", request=PhotoSerializer, responses={201: PhotoSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Store a JPEG, PNG or WebP photo of at most 10 MB and 50 megapixels."""
        # Checked first, because parsing copies the whole body to a temporary file.
        validate_file_size(
            int(request.headers.get("Content-Length") or 0) - MAX_FORM_OVERHEAD_BYTES
        )
        file = validate_input(PhotoSerializer, request.data)["file"]
        photo = upload_photo(owner_id=request.user.id, file=file)
        return Response(PhotoSerializer(photo).data, status=201)


class PhotoView(FileView):
    @extend_schema(operation_id="getPhoto", responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: AuthenticatedRequest, key: UUID) -> HttpResponse:
        content = read_photo(get_visible_photo(user=request.user, key=key))
        headers = {"Cache-Control": "private, max-age=86400", "Vary": "Authorization"}
        return HttpResponse(content, content_type="image/jpeg", headers=headers)
