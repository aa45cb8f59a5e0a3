from django.urls import path

from crispin.push.views import DeviceView

urlpatterns = [path("me/device", DeviceView.as_view())]
