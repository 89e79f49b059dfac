from collections import Counter
from functools import partial

import pytest
from sqlalchemy import select

from scrubset.auth.models import SignInCode
from scrubset.database import db
from tests.support.clients import build_bearer_header
from tests.support.concurrency import run_concurrently

EMAIL = "nurse@example.com"
WRONG_CODE = "00000000"
IP_ADDRESS = "192.0.2.1"


def request_code(app, email=EMAIL, ip_address=IP_ADDRESS, headers=None):
    return app.test_client().post(
        "/auth/code",
        json={"email": email},
        environ_base={"REMOTE_ADDR": ip_address},
        headers=headers,
    )


def verify_code(app, code, email=EMAIL, ip_address=IP_ADDRESS):
    return app.test_client().post(
        "/auth/verify",
        json={"email": email, "code": code},
        environ_base={"REMOTE_ADDR": ip_address},
    )


@pytest.fixture
def code(app, mailbox):
    request_code(app)
    return mailbox.get_latest_code()


def test_code_is_emailed_to_the_requested_address(app, mailbox):
    response = request_code(app)

    assert response.status_code == 204
    assert [message["To"] for message in mailbox.messages] == [EMAIL]


def test_code_request_does_not_reveal_whether_the_account_exists(app, client):
    known, unknown = request_code(app, client.email), request_code(app)

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


def test_first_sign_in_creates_a_free_account(app, anonymous_client, code):
    session = verify_code(app, code).json

    account = anonymous_client.get("/account", headers=build_bearer_header(session["accessToken"]))
    assert account.json == session["user"]
    assert (account.json["email"], account.json["plan"]) == (EMAIL, "free")


def test_email_is_trimmed_and_case_insensitive(app, mailbox, create_client):
    existing_user = create_client(email=EMAIL)
    request_code(app, "  Nurse@Example.COM ")

    response = verify_code(app, mailbox.get_latest_code(), "NURSE@example.com")

    assert response.json["user"]["id"] == str(existing_user.user_id)


@pytest.mark.parametrize(
    "email",
    ["", "nurse", "a@example.com\r\nBcc: b@example.com", "ü@example.com", "a\0@example.com", 5],
)
def test_invalid_email_returns_a_field_error(app, email):
    response = request_code(app, email)

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, ["email"])


def test_code_is_not_stored_in_plain_text(app, code):
    with app.app_context():
        row = db.session.execute(select(SignInCode.__table__)).one()

    assert code not in str(tuple(row))


def test_code_works_once(app, code):
    verify_code(app, code)

    response = verify_code(app, code)

    assert (response.status_code, response.json["error"]["code"]) == (401, "invalid_code")


def test_code_works_once_under_parallel_requests(app, code):
    responses = run_concurrently(*[partial(verify_code, app, code)] * 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 4}


def test_code_does_not_sign_in_another_email(app, code):
    assert verify_code(app, code, "other@example.com").status_code == 401


def test_code_expires_after_ten_minutes(app, code, advance_clock):
    advance_clock(minutes=10)

    response = verify_code(app, code)

    assert (response.status_code, response.json["error"]["code"]) == (401, "expired_code")


def test_earlier_code_stays_valid_after_a_resend(app, code):
    request_code(app)

    assert verify_code(app, code).status_code == 200


def test_smtp_failure_with_inline_tasks_returns_503(app, mailbox):
    mailbox.remaining_failure_count = 100

    assert request_code(app).status_code == 503


def test_code_is_not_sent_unencrypted_when_tls_is_required(create_configured_app, mailbox):
    response = request_code(create_configured_app(mail_use_tls=True))

    assert (response.status_code, mailbox.messages) == (503, [])


def test_sixth_code_in_an_hour_returns_429_with_retry_after(app):
    responses = [request_code(app) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert 3500 < int(responses[-1].headers["Retry-After"]) <= 3600


def test_code_limit_resets_after_an_hour(app, advance_clock):
    for _ in range(6):
        request_code(app)
    advance_clock(hours=1)

    assert request_code(app).status_code == 204


def test_one_ip_address_cannot_exhaust_the_limit_of_an_email(app):
    for _ in range(30):
        request_code(app)

    assert request_code(app, ip_address="192.0.2.2").status_code == 204


def test_email_is_limited_to_25_codes_across_ip_addresses(app):
    statuses = [request_code(app, ip_address=f"192.0.2.{index}").status_code for index in range(26)]

    assert statuses == [204] * 25 + [429]


def test_many_users_can_share_one_ip_address(app):
    statuses = {request_code(app, f"user{index}@example.com").status_code for index in range(30)}

    assert statuses == {204}


def test_parallel_wrong_guesses_cannot_exceed_the_limit(app):
    responses = run_concurrently(*[partial(verify_code, app, WRONG_CODE)] * 16)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 6}


def test_correct_code_is_refused_after_ten_wrong_guesses(app, code):
    for _ in range(10):
        verify_code(app, WRONG_CODE)

    assert verify_code(app, code).status_code == 429


def test_correct_code_does_not_count_as_a_wrong_guess(app, code):
    for _ in range(9):
        verify_code(app, WRONG_CODE)
    verify_code(app, code)

    assert verify_code(app, WRONG_CODE).status_code == 401


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 204)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    create_configured_app, proxy_count, expected_status
):
    app = create_configured_app(trusted_proxy_count=proxy_count)

    responses = [
        request_code(app, headers={"X-Forwarded-For": f"198.51.100.{index}"}) for index in range(6)
    ]

    assert responses[-1].status_code == expected_status
