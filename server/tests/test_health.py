def test_health_returns_200_when_the_database_answers(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_health_returns_503_when_the_database_is_unavailable(create_configured_app, settings):
    app = create_configured_app(database_url=f"{settings.database_url}_missing")

    response = app.test_client().get("/health")

    assert (response.status_code, response.json["error"]["code"]) == (503, "service_unavailable")
