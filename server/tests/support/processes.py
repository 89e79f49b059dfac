"""Runs the production processes on loopback. The load benchmark uses this module too."""

import os
import signal
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

from .network import LOOPBACK_HOST, find_free_port, is_port_open, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
EXIT_TIMEOUT_SECONDS = 60


class ManagedProcess:
    """A restartable process group whose output is appended to `log_path`."""

    def __init__(self, command, log_path, port=None, **popen_options):
        self.port = port
        self.log_path = log_path
        self.process = None
        self._command = [str(argument) for argument in command]
        self._popen_options = {"cwd": SERVER_DIRECTORY, **popen_options}

    def __enter__(self):
        self.start_process()
        return self

    def __exit__(self, *_exception):
        self.stop_process()

    def build_url(self, scheme="http"):
        return f"{scheme}://{LOOPBACK_HOST}:{self.port}"

    def start_process(self):
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self._command, stdout=log, stderr=log, start_new_session=True, **self._popen_options
            )
        if self.port:
            wait_until(lambda: self.process.poll() is not None or is_port_open(self.port))
        if self.process.poll() is not None:
            raise RuntimeError(f"{self._command} exited:\n{self.log_path.read_text()}")

    def stop_process(self, signal_number=signal.SIGKILL):
        """Signals the leader and returns its exit code, then kills the rest of its group."""
        if self.process.returncode is None:
            self.process.send_signal(signal_number)
            try:
                self.process.wait(EXIT_TIMEOUT_SECONDS)
            finally:
                with suppress(ProcessLookupError):
                    os.killpg(self.process.pid, signal.SIGKILL)
        return self.process.returncode


def build_server_environment(settings):
    variables = {
        name.upper(): "" if value is None else str(value) for name, value in dict(settings).items()
    }
    return {**os.environ, **variables, "JWT_SECRET_KEY": settings.jwt_secret_key.get_secret_value()}


def create_redis_process(log_directory):
    port = find_free_port()
    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", port, "--save", ""]
    return ManagedProcess(command, log_directory / "redis.log", port, cwd=log_directory)


def create_gunicorn_process(settings, log_directory, worker_count=1):
    port = find_free_port()
    command = [
        sys.executable,
        "-m",
        "gunicorn",
        "-b",
        f"{LOOPBACK_HOST}:{port}",
        "-w",
        worker_count,
    ]
    return ManagedProcess(
        [*command, "scrubset.wsgi:app"],
        log_directory / f"gunicorn-{port}.log",
        port,
        env=build_server_environment(settings),
    )


def create_celery_process(settings, log_directory):
    command = [sys.executable, "-m", "celery", "--quiet", "--app", "scrubset.worker", "worker"]
    return ManagedProcess(
        [*command, "--concurrency", 1, "--beat", "--schedule", log_directory / "beat-schedule"],
        log_directory / "celery.log",
        env=build_server_environment(settings),
    )
