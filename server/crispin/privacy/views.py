from django.http import HttpResponse, StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.accounts.views import ProfileView
from crispin.common.views import FileView
from crispin.privacy.data_export import export_archive, export_json
from crispin.privacy.ingredients_csv import export_ingredients_csv
from crispin.privacy.services import delete_account


# Deletion involves every app, so `/me` gets its DELETE here instead of in `accounts`.
class AccountView(ProfileView):
    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Sign out every device now. A periodic task then purges the data."""
        delete_account(user=request.user)
        return Response(status=204)


class AccountExportView(APIView):
    @extend_schema(operation_id="exportAccount", responses=OpenApiTypes.OBJECT)
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        return HttpResponse(export_json(request.user), content_type="application/json")


class ArchiveExportView(FileView):
    @extend_schema(
        operation_id="exportArchive", responses={(200, "application/zip"): OpenApiTypes.BINARY}
    )
    def get(self, request: AuthenticatedRequest) -> StreamingHttpResponse:
        """Stream the JSON export with the photos. A storage failure aborts the connection."""
        return StreamingHttpResponse(export_archive(request.user), content_type="application/zip")


class IngredientExportView(FileView):
    @extend_schema(operation_id="exportIngredients", responses={(200, "text/csv"): str})
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        content = export_ingredients_csv(request.user)
        return HttpResponse(content, content_type="text/csv; charset=utf-8")
