import pytest

from tests.support.changes import generate_id
from tests.support.templates import search_titles


@pytest.fixture
def run_command(app):
    return lambda *args: app.test_cli_runner().invoke(args=["templates", *args])


def report_template(client, template, reason):
    return client.post(f"/templates/{template['id']}/reports", json={"reason": reason})


def test_list_reports_prints_template_and_reason(client, template, run_command):
    report_template(client, template, "Names a surgeon")

    output = run_command("list-reports").output

    assert template["id"] in output
    assert "Names a surgeon" in output


def test_repeated_report_is_listed_once(client, template, run_command):
    report_template(client, template, "Unsafe dose")

    report_template(client, template, "Unsafe dose")

    assert run_command("list-reports").output.count("Unsafe dose") == 1


def test_list_reports_escapes_control_characters(client, template, run_command):
    report_template(client, template, "First\nsecond\x1b[2J")

    assert r"First\nsecond\x1b[2J" in run_command("list-reports").output


@pytest.mark.parametrize("reason", [" ", "x" * 501])
def test_invalid_reason_returns_422(client, template, reason):
    assert report_template(client, template, reason).status_code == 422


def test_remove_hides_the_template_and_its_reports(client, template, run_command):
    report_template(client, template, "Unsafe dose")

    run_command("remove", template["id"])

    assert search_titles(client) == []
    assert run_command("list-reports").output == "No published template has a report.\n"


def test_remove_fails_for_an_unknown_id(run_command):
    template_id = generate_id()

    result = run_command("remove", template_id)

    assert result.exit_code == 1
    assert template_id in result.output
