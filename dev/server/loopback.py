from ipaddress import ip_address
from urllib.parse import urlsplit

from flask import request
from werkzeug.exceptions import Forbidden

LOOPBACK_HOSTNAMES = ("localhost", "127.0.0.1", "::1")


def require_loopback_request() -> None:
    """Raises 403 unless the peer is local. Checking the Host header prevents DNS rebinding."""
    is_local_peer = request.remote_addr is not None and ip_address(request.remote_addr).is_loopback
    if not is_local_peer or urlsplit(request.host_url).hostname not in LOOPBACK_HOSTNAMES:
        raise Forbidden(f"{request.path} answers loopback requests only")
