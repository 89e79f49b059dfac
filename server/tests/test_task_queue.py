import pytest
import trustme
from celery.exceptions import OperationalError

from tests.support.network import LOOPBACK_HOST, find_free_port
from tests.support.processes import ManagedProcess


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_broker_connection(certificate_authority, create_configured_app, tmp_path):
    """Celery's connection, not yet opened, to a Redis instance that accepts only TLS."""
    certificate = certificate_authority.issue_cert(LOOPBACK_HOST)
    certificate.private_key_and_cert_chain_pem.write_to_path(tmp_path / "redis.pem")
    port = find_free_port()
    command = (
        f"redis-server --bind {LOOPBACK_HOST} --port 0 --tls-port {port} --tls-auth-clients no"
        " --tls-cert-file redis.pem --tls-key-file redis.pem"
    )
    with ManagedProcess(command.split(), tmp_path / "redis.log", port, cwd=tmp_path) as broker:
        app = create_configured_app(redis_url=broker.build_url("rediss"))
        with app.extensions["celery"].connection_for_write() as connection:
            yield connection


def test_broker_with_a_trusted_certificate_is_accepted(
    tls_broker_connection, certificate_authority, monkeypatch
):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)

        tls_broker_connection.ensure_connection(max_retries=0)

    assert tls_broker_connection.connected


def test_broker_with_an_untrusted_certificate_is_refused(tls_broker_connection):
    with pytest.raises(OperationalError, match="certificate verify failed"):
        tls_broker_connection.ensure_connection(max_retries=0)
