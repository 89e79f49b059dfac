"""Serves a Flask app with gevent. The development server and the fake API share this."""

import signal
import socket

import click
import gevent
from flask import Flask
from flask_cors import CORS
from gevent.event import Event
from gevent.pywsgi import WSGIHandler, WSGIServer

PREFLIGHT_CACHE_SECONDS = 7200
# Web pages must not read the /dev routes that reveal codes and tokens.
CROSS_ORIGIN_PATHS = [r"/(?!dev/).*", "/dev/purchases"]


class RequestHandler(WSGIHandler):
    def handle(self) -> None:
        # Headers and body are separate writes, so Nagle's algorithm would delay each response.
        self.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        super().handle()

    def handle_one_response(self) -> None:
        super().handle_one_response()
        # Otherwise gevent parses the last frames of a websocket as another HTTP request.
        if self.headers.get("Upgrade"):
            self.close_connection = True


def allow_browser_preview(app: Flask) -> None:
    CORS(
        app,
        resources=CROSS_ORIGIN_PATHS,
        expose_headers=["Retry-After"],
        max_age=PREFLIGHT_CACHE_SECONDS,
    )


def register_stop_signals() -> Event:
    """Returns an event that SIGINT and SIGTERM set, so a repeated signal cannot abort cleanup."""
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, stop_event.set)
    return stop_event


def serve_app(app: Flask, host: str, port: int, stop_event: Event) -> None:
    # The access log is off, because query strings hold search terms.
    server = WSGIServer((host, port), app, log=None, handler_class=RequestHandler)
    try:
        server.start()
    except OSError as error:
        raise click.ClickException(f"Cannot listen on {host}:{port}: {error.strerror}") from error
    click.echo(f"API listening on http://{host}:{server.server_port}")
    stop_event.wait()
    server.stop()
