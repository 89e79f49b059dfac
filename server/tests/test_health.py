def test_health_returns_200_when_the_database_answers(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})
