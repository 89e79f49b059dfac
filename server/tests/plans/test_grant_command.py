import pytest


@pytest.fixture
def run_grant(app):
    return lambda *args: app.test_cli_runner().invoke(args=["plans", "grant", *args])


def pull_plan(client):
    user = client.pull_page()["user"]
    return user["plan"], user["planExpiresAt"]


def test_grant_sets_plan_and_expiry(client, run_grant):
    run_grant(client.email.upper(), "premium", "--expires-at", "2099-03-04")

    assert pull_plan(client) == ("premium", "2099-03-04T00:00:00.000Z")


def test_grant_without_expiry_renews_an_expired_plan(client, run_grant):
    run_grant(client.email, "premium", "--expires-at", "2020-01-01")

    run_grant(client.email, "enterprise")

    assert pull_plan(client) == ("enterprise", None)


@pytest.mark.parametrize(("date", "is_past"), [("2020-01-01", True), ("2099-01-01", False)])
def test_grant_warns_only_of_a_past_expiry(client, run_grant, date, is_past):
    result = run_grant(client.email, "premium", "--expires-at", date)

    assert ("in the past" in result.stderr) is is_past


def test_granting_free_revokes_paid_features(create_client, run_grant):
    client = create_client(plan="premium")

    run_grant(client.email, "free")

    assert client.get("/teams").status_code == 402


def test_grant_fails_for_an_unknown_email(run_grant):
    result = run_grant("nobody@example.com", "premium")

    assert result.exit_code == 1
    assert "nobody@example.com" in result.output


@pytest.mark.parametrize(
    "args", [["gold"], ["premium", "--expires-at", "soon"], ["free", "--expires-at", "2099-01-01"]]
)
def test_invalid_arguments_change_nothing(client, run_grant, args):
    result = run_grant(client.email, *args)

    assert result.exit_code == 2
    assert pull_plan(client) == ("free", None)
