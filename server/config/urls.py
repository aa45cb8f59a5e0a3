from django.urls import include, path

urlpatterns = [
    # Django tries these in order, and sync is the most frequent request.
    path("", include("crispin.sync.urls")),
    path("", include("crispin.accounts.urls")),
    path("", include("crispin.ads.urls")),
    path("", include("crispin.alerts.urls")),
    path("", include("crispin.catalog.urls")),
    path("", include("crispin.chat.urls")),
    path("", include("crispin.common.urls")),
    path("", include("crispin.history.urls")),
    path("", include("crispin.inventory.urls")),
    path("", include("crispin.media.urls")),
    path("", include("crispin.memberships.urls")),
    path("", include("crispin.moderation.urls")),
    path("", include("crispin.privacy.urls")),
    path("", include("crispin.push.urls")),
    path("", include("crispin.recipes.urls")),
    path("", include("crispin.scans.urls")),
    path("", include("crispin.sharing.urls")),
]

handler400 = "crispin.common.exception_handlers.handle_bad_request"
handler404 = "crispin.common.exception_handlers.handle_not_found"
handler500 = "crispin.common.exception_handlers.handle_server_error"
