from tests.images import upload_photo


def test_json_response_is_not_cacheable(client):
    assert client.get("/me")["Cache-Control"] == "no-store"


def test_photo_stays_cacheable(client):
    assert "max-age" in client.get(f"/media/{upload_photo(client)}")["Cache-Control"]
