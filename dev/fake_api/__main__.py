import click

from dev.fake_api.app import create_fake_app
from dev.seed.accounts import seed_accounts
from dev.server.options import host_option, port_option, seed_option
from dev.server.serving import register_stop_signals, serve_app


@click.command()
@host_option
@port_option
@seed_option
def run_fake_api(host: str, port: int, should_seed: bool) -> None:
    """Run an in-memory fake of the API, which needs no database and can force failures."""
    stop_event = register_stop_signals()
    app = create_fake_app()
    if should_seed:
        seed_accounts(app)
    serve_app(app, host, port, stop_event)


if __name__ == "__main__":
    run_fake_api()
