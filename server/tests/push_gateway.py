"""A loopback server that answers `POST /api/push` as Gorush does with `core.sync: true`."""

import json

from werkzeug import Response


class PushGateway:
    def __init__(self, httpserver, settings):
        self.sent_notifications = []
        # The `error` text that Gorush logs for a token.
        self.errors_by_token = {}
        settings.PUSH_SENDER = "crispin.push.gorush.GorushSender"
        settings.PUSH_GATEWAY_URL = httpserver.url_for("")
        settings.PUSH_IOS_BUNDLE_ID = "app.crispin"
        httpserver.expect_request("/api/push", method="POST").respond_with_handler(self.handle_push)

    def handle_push(self, request):
        [notification] = request.json["notifications"]
        [token] = notification["tokens"]
        logs = []
        if error := self.errors_by_token.get(token):
            logs.append({"type": "failed-push", "token": "*" * len(token), "error": error})
        else:
            self.sent_notifications.append(notification)
        result = {"success": "ok", "counts": 1, "logs": logs}
        return Response(json.dumps(result), content_type="application/json")
