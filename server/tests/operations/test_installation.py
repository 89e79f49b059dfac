import requests

from tests.support.network import LOOPBACK_HOST, find_free_port
from tests.support.processes import ManagedProcess, build_server_environment


def test_gunicorn_serves_without_the_development_packages(settings, tmp_path):
    port = find_free_port()
    command = (
        "uv run --isolated --locked --no-dev"
        f" gunicorn --bind {LOOPBACK_HOST}:{port} scrubset.wsgi:app"
    )
    environment = build_server_environment(settings)

    with ManagedProcess(command.split(), tmp_path / "server.log", port, env=environment) as server:
        response = requests.get(server.build_url() + "/health", timeout=60)

    assert response.status_code == 200
