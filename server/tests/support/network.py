import socket
import time

LOOPBACK_HOST = "127.0.0.1"


def find_free_port():
    with socket.socket() as listener:
        listener.bind((LOOPBACK_HOST, 0))
        return listener.getsockname()[1]


def wait_until(condition, timeout_seconds=60):
    """Polls `condition` and returns its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within {timeout_seconds} seconds")
        time.sleep(0.02)
    return result


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0
