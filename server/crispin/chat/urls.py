from django.urls import path

from crispin.chat.views import MarkChatReadView, MessagesView

urlpatterns = [
    path("requests/<uuid:request_id>/messages", MessagesView.as_view()),
    path("requests/<uuid:request_id>/messages/read", MarkChatReadView.as_view()),
]
