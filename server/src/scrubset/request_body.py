"""Reads and parses JSON request bodies within bounded time and memory."""

import re
from typing import Any

import orjson
from flask import request
from flask.json.provider import DefaultJSONProvider
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge

from scrubset import limits

# The closing quote is optional, so that an unterminated string is scanned only once.
JSON_STRING_PATTERN = re.compile(rb'"(?:[^"\\]++|\\.)*+"?')


class OrjsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return orjson.loads(s)
        except orjson.JSONDecodeError:
            # orjson rejects a lone surrogate, which must fail only the change that contains it.
            return super().loads(s, **kwargs)


def buffer_body(max_body_bytes: int) -> None:
    """Call it before the first query, so that a slow upload holds no database connection."""
    # Werkzeug truncates a chunked body at the limit, so one more byte is read to detect excess.
    request.max_content_length = max_body_bytes + 1
    if (request.content_length or 0) > max_body_bytes or len(request.get_data()) > max_body_bytes:
        raise RequestEntityTooLarge(f"The request body exceeds {max_body_bytes} bytes")


def parse_json_body() -> None:
    """Parses and caches the body before spectree, which treats malformed JSON as `{}`."""
    # UTF-16 and UTF-32 always contain NUL bytes, and would defeat the count of containers.
    if b"\0" in request.get_data():
        raise BadRequest("The request body must be JSON in UTF-8")
    if _has_too_many_containers(request.get_data()):
        raise BadRequest(
            f"The request body has more than {limits.MAX_JSON_CONTAINERS} arrays and objects"
        )
    try:
        body = request.get_json()
    except (BadRequest, RecursionError) as error:
        raise BadRequest("The request body is malformed or too deeply nested JSON") from error
    if not isinstance(body, dict):
        raise BadRequest("The request body must be a JSON object")


def _has_too_many_containers(body: bytes) -> bool:
    """Millions of empty arrays fit in a push, and parsing them would block a worker for seconds."""

    def exceeds_limit(text: bytes) -> bool:
        return text.count(b"[") + text.count(b"{") > limits.MAX_JSON_CONTAINERS

    # Removing the strings is slower than counting, and an ordinary body does not need it.
    return exceeds_limit(body) and exceeds_limit(JSON_STRING_PATTERN.sub(b"", body))
