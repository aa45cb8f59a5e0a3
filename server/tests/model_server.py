"""A loopback chat completions server, as the pytest fixture `model_server`."""

import json
from threading import Event

import pytest
from pytest_httpserver import HTTPServer
from werkzeug import Response

from dev.processes import LOOPBACK_ADDRESS


class LoopbackModelServer:
    def __init__(self, http_server):
        self._http_server = http_server
        self._handler = http_server.expect_request("/v1/chat/completions", method="POST")
        self._stop_event = Event()

    @property
    def requests(self):
        """The Werkzeug requests that were answered; `request.json` is the body."""
        return [request for request, _ in self._http_server.log]

    def respond_with_json(self, output):
        self.respond_with_text(json.dumps(output))

    def respond_with_text(self, content, finish_reason="stop"):
        message = {"role": "assistant", "content": content}
        choice = {"index": 0, "message": message, "finish_reason": finish_reason}
        self.respond_with_body(json.dumps({"object": "chat.completion", "choices": [choice]}))

    def respond_with_error(self, status_code, message="Loading model"):
        error = {"code": status_code, "message": message, "type": "server_error"}
        self.respond_with_body(json.dumps({"error": error}), status_code)

    def respond_with_body(self, body, status_code=200):
        self._handler.respond_with_data(body, status_code, content_type="application/json")

    def withhold_response(self):
        def wait_until_stopped(request):
            self._stop_event.wait()
            return Response(status=503)

        self._handler.respond_with_handler(wait_until_stopped)

    def stop(self):
        """Refuse further connections."""
        self._stop_event.set()
        if self._http_server.is_running():
            self._http_server.stop()


class QuickStoppingHTTPServer(HTTPServer):
    def thread_target(self):
        # The default interval of 0.5 s would delay the teardown of every test.
        self.server.serve_forever(poll_interval=0.01)


@pytest.fixture
def model_server(settings):
    http_server = QuickStoppingHTTPServer(host=LOOPBACK_ADDRESS)
    http_server.start()
    settings.MODEL_SERVER_URL = http_server.url_for("/")
    settings.MODEL_NAME = "test-model"
    server = LoopbackModelServer(http_server)
    yield server
    server.stop()
