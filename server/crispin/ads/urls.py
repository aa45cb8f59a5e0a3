from django.urls import path

from crispin.ads.views import BannerListView

urlpatterns = [path("banners", BannerListView.as_view())]
