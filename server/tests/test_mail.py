import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from scrubset.mail import send_email
from tests.support.mailbox import Mailbox
from tests.support.network import LOOPBACK_HOST, find_free_port


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"user", b"password"), handled=False)


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_server(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    controller = Controller(
        Mailbox(),
        LOOPBACK_HOST,
        find_free_port(),
        ready_timeout=60,
        tls_context=context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate_login,
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def tls_app(create_configured_app, tls_server):
    return create_configured_app(
        mail_port=tls_server.port,
        mail_use_tls=True,
        mail_username="user",
        mail_password=SecretStr("password"),
    )


def test_email_is_sent_over_starttls_with_a_login(
    tls_app, tls_server, certificate_authority, monkeypatch
):
    with certificate_authority.cert_pem.tempfile() as path, tls_app.app_context():
        monkeypatch.setenv("SSL_CERT_FILE", path)

        send_email("nurse@example.com", "Subject", "Body")

    assert [message["To"] for message in tls_server.handler.messages] == ["nurse@example.com"]


def test_untrusted_certificate_is_refused(tls_app):
    with tls_app.app_context(), pytest.raises(ssl.SSLCertVerificationError):
        send_email("nurse@example.com", "Subject", "Body")
