def test_liveness_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health/live").status_code == 204


def test_readiness_reports_a_reachable_redis(anonymous_client):
    assert anonymous_client.get("/health/ready").json() == {"redisReachable": True}
