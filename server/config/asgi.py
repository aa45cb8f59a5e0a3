import os

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Threads start on demand. There are enough for sync while others wait for a slow service.
MAX_THREAD_COUNT = 500

# Every view is synchronous. Django's ASGI handler would start a thread for each request and
# switch threads around each middleware, which costs about a quarter of a short request.
http_application = WSGIMiddleware(get_wsgi_application(), workers=MAX_THREAD_COUNT)  # type: ignore[arg-type]

# Consumers import models, so the app registry must be ready first.
from crispin.realtime.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
