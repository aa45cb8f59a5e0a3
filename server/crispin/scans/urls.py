from django.urls import path

from crispin.scans.views import ScanListView, ScanQuotaView, ScanView

urlpatterns = [
    path("scans", ScanListView.as_view()),
    path("scans/quota", ScanQuotaView.as_view()),
    path("scans/<uuid:scan_id>", ScanView.as_view()),
]
