from ipaddress import ip_address
from urllib.parse import urlsplit

from flask import request
from werkzeug.exceptions import Forbidden

LOOPBACK_HOST = "127.0.0.1"
LOOPBACK_HOSTNAMES = ("localhost", LOOPBACK_HOST, "::1")


def require_loopback_request() -> None:
    """Raises 403 unless a local program sent the request.

    The Host and Origin checks exclude remote web pages that are open in a local browser.
    """
    is_local_peer = request.remote_addr is not None and ip_address(request.remote_addr).is_loopback
    hostnames = {urlsplit(url).hostname for url in (request.host_url, request.origin) if url}
    if not is_local_peer or not hostnames.issubset(LOOPBACK_HOSTNAMES):
        raise Forbidden(f"{request.path} answers loopback requests only")
