from django.urls import path

from crispin.media.views import PhotoUploadView, PhotoView

urlpatterns = [
    path("media", PhotoUploadView.as_view()),
    path("media/<uuid:key>", PhotoView.as_view()),
]
