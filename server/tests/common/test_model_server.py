import pytest

from crispin.common.model_server import (
    InvalidModelOutputError,
    ModelServerTimeoutError,
    ModelServerUnavailableError,
    request_json,
)

SCHEMA = {"type": "object"}


def send_prompt(**options):
    return request_json(**{"prompt": "List.", "schema": SCHEMA, "timeout_seconds": 5, **options})


def test_json_object_of_the_completion_is_returned(model_server):
    model_server.respond_with_json({"items": ["milk"]})

    assert send_prompt() == {"items": ["milk"]}


def test_request_has_the_form_that_ollama_llama_cpp_and_vllm_accept(model_server):
    model_server.respond_with_json({})

    send_prompt(image=b"jpeg")

    image_part = {"type": "image_url", "image_url": {"url": "data:image/jpeg;base64,anBlZw=="}}
    assert model_server.requests[0].json == {
        "model": "test-model",
        "messages": [{"role": "user", "content": [{"type": "text", "text": "List."}, image_part]}],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "result", "schema": SCHEMA},
        },
        "max_tokens": 2048,
    }


def test_api_key_is_sent_as_a_bearer_token(model_server, settings):
    settings.MODEL_SERVER_API_KEY = "test-key"
    model_server.respond_with_json({})

    send_prompt()

    assert model_server.requests[0].headers["Authorization"] == "Bearer test-key"


def test_url_may_end_in_v1(model_server, settings):
    settings.MODEL_SERVER_URL += "v1/"
    model_server.respond_with_json({})

    assert send_prompt() == {}


def test_stopped_server_is_unavailable(model_server):
    model_server.stop()

    with pytest.raises(ModelServerUnavailableError):
        send_prompt()


@pytest.mark.parametrize("status_code", [400, 404, 500, 503])
def test_error_status_means_unavailable(model_server, status_code):
    model_server.respond_with_error(status_code)

    with pytest.raises(ModelServerUnavailableError, match=str(status_code)):
        send_prompt()


def test_slow_server_times_out(model_server):
    model_server.withhold_response()

    with pytest.raises(ModelServerTimeoutError):
        send_prompt(timeout_seconds=0.05)


@pytest.mark.parametrize("content", ["I see milk.", '{"items": [', "[]", "", None])
def test_content_that_is_not_a_json_object_is_invalid(model_server, content):
    model_server.respond_with_text(content)

    with pytest.raises(InvalidModelOutputError):
        send_prompt()


def test_deeply_nested_content_is_invalid(model_server):
    model_server.respond_with_text("[" * 100_000)

    with pytest.raises(InvalidModelOutputError):
        send_prompt()


@pytest.mark.parametrize("body", ["<html>", "{}", '{"choices": []}', "[]"])
def test_body_that_is_not_a_completion_is_invalid(model_server, body):
    model_server.respond_with_body(body)

    with pytest.raises(InvalidModelOutputError):
        send_prompt()


@pytest.mark.parametrize("finish_reason", ["length", "abort", "repetition"])
def test_interrupted_completion_is_invalid(model_server, finish_reason):
    model_server.respond_with_text("{}", finish_reason)

    with pytest.raises(InvalidModelOutputError, match=finish_reason):
        send_prompt()
