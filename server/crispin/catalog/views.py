from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.catalog.models import Product
from crispin.catalog.selectors import get_product
from crispin.common.serializers import CamelCaseModelSerializer


class ProductSerializer(CamelCaseModelSerializer):
    class Meta:
        model = Product
        fields = ("barcode", "name", "brand", "size")


class ProductView(APIView):
    @extend_schema(operation_id="getProduct", responses=ProductSerializer)
    def get(self, request: AuthenticatedRequest, barcode: str) -> Response:
        """Look up an imported product by its EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14 number."""
        return Response(ProductSerializer(get_product(barcode=barcode)).data)
