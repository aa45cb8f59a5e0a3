"""Client of the operator's chat completions server: Ollama, llama.cpp or vLLM."""

import base64
import json
from typing import Any, ClassVar

import httpx
from django.conf import settings

from crispin.common.database import release_connection

CONNECT_TIMEOUT_SECONDS = 5
# Leaves room for the prompt and an image in Ollama's default context of 4,096 tokens.
MAX_OUTPUT_TOKENS = 2048


class ModelServerError(Exception):
    """`code` is stable, and the app translates it."""

    code: ClassVar[str]


class ModelServerUnavailableError(ModelServerError):
    code = "model_server_unavailable"


class ModelServerTimeoutError(ModelServerError):
    code = "model_server_timeout"


class InvalidModelOutputError(ModelServerError):
    code = "model_output_invalid"


def request_json(
    *, prompt: str, schema: dict[str, Any], image: bytes | None = None, timeout_seconds: float
) -> dict[str, Any]:
    """Return the JSON object with which the model answers `prompt` about the JPEG `image`.

    Not every server enforces `schema` or shows it to the model. So `prompt` must describe the
    format, and the caller must validate the result.
    """
    base_url = settings.MODEL_SERVER_URL.rstrip("/").removesuffix("/v1")
    api_key = settings.MODEL_SERVER_API_KEY
    release_connection()
    try:
        response = httpx.post(
            f"{base_url}/v1/chat/completions",
            json=_build_request_body(prompt, schema, image),
            headers={"Authorization": f"Bearer {api_key}"} if api_key else None,
            timeout=httpx.Timeout(timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS),
        )
    except (httpx.ReadTimeout, httpx.WriteTimeout) as error:
        raise ModelServerTimeoutError(f"No response in {timeout_seconds:.0f} s.") from error
    except httpx.RequestError as error:
        raise ModelServerUnavailableError(f"The request failed: {error!r}") from error
    if not response.is_success:
        raise ModelServerUnavailableError(f"The response has status {response.status_code}.")
    return _parse_completion(response)


def _build_request_body(prompt: str, schema: dict[str, Any], image: bytes | None) -> dict[str, Any]:
    content: list[dict[str, Any]] = [{"type": "text", "text": prompt}]
    if image is not None:
        data_uri = f"data:image/jpeg;base64,{base64.b64encode(image).decode()}"
        content.append({"type": "image_url", "image_url": {"url": data_uri}})
    return {
        "model": settings.MODEL_NAME,
        "messages": [{"role": "user", "content": content}],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "result", "schema": schema},
        },
        "max_tokens": MAX_OUTPUT_TOKENS,
    }


def _parse_completion(response: httpx.Response) -> dict[str, Any]:
    try:
        choice = response.json()["choices"][0]
        output = json.loads(choice["message"]["content"])
    except (ValueError, LookupError, RecursionError, TypeError) as error:
        raise InvalidModelOutputError("The completion holds no valid JSON.") from error
    if (finish_reason := choice.get("finish_reason")) not in ("stop", None):
        raise InvalidModelOutputError(f"The completion has finish_reason {finish_reason!r}.")
    if not isinstance(output, dict):
        raise InvalidModelOutputError("The completion is not a JSON object.")
    return output
