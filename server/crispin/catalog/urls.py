from django.urls import path

from crispin.catalog.views import ProductView

urlpatterns = [path("products/<str:barcode>", ProductView.as_view())]
