"""The command-line options that the development server and the fake API share."""

import click

from dev.server.loopback import LOOPBACK_HOST

DEFAULT_PORT = 5050

host_option = click.option(
    "--host",
    default=LOOPBACK_HOST,
    show_default=True,
    help="Address to bind; 0.0.0.0 admits phones on the same network.",
)
port_option = click.option(
    "--port", default=DEFAULT_PORT, show_default=True, help="Port of the API; 0 picks a free one."
)
seed_option = click.option(
    "--seed", "should_seed", is_flag=True, help="Create the test logins and their data."
)
