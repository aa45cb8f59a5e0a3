from tests.clients import get_error


def test_unknown_route_uses_the_error_format(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")


def test_malformed_json_uses_the_error_format(client):
    response = client.patch("/me", "{", content_type="application/json")

    assert get_error(response) == (400, "parse_error")


def test_oversized_json_body_is_rejected(client):
    response = client.patch("/me", {"displayName": "A" * 3_000_000})

    assert get_error(response) == (413, "request_too_large")


def test_deeply_nested_json_is_rejected(client):
    response = client.patch("/me", "[" * 100_000, content_type="application/json")

    assert get_error(response) == (400, "parse_error")
