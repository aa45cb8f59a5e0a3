from dev.processes import LOOPBACK_ADDRESS, find_free_port


def test_liveness_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health/live").status_code == 204


def test_readiness_succeeds_without_redis(anonymous_client, settings):
    settings.REDIS_URL = f"redis://{LOOPBACK_ADDRESS}:{find_free_port()}"

    response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"redisReachable": False})
