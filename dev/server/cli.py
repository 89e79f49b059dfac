from contextlib import ExitStack

import click
import flask_migrate
from sqlalchemy import make_url

from dev.seed.accounts import seed_accounts
from dev.server.app import create_dev_app
from dev.server.databases import create_missing_database, create_throwaway_database
from dev.server.mail_sink import start_mail_sink
from dev.server.options import host_option, port_option, seed_option
from dev.server.serving import register_stop_signals, serve_app
from dev.server.sign_in_codes import SignInCodeLog


@click.command()
@host_option
@port_option
@click.option("--smtp-port", default=0, help="Port of the SMTP sink; by default, a free one.")
@seed_option
@click.option(
    "--throwaway-database",
    "is_throwaway",
    is_flag=True,
    help="Use a new database on the server that DATABASE_URL names, and drop it on exit.",
)
def run_server(host: str, port: int, smtp_port: int, should_seed: bool, is_throwaway: bool) -> None:
    """Run the API with development settings, and an SMTP sink that prints sign-in codes."""
    stop_event = register_stop_signals()
    with ExitStack() as resources:
        database_url = (
            resources.enter_context(create_throwaway_database())
            if is_throwaway
            else create_missing_database()
        )
        click.echo(f"Using database {make_url(database_url).database}")
        code_log = SignInCodeLog()
        app = create_dev_app(database_url, start_mail_sink(code_log, smtp_port), code_log)
        with app.app_context():
            flask_migrate.upgrade()
        if should_seed:
            seed_accounts(app)
        serve_app(app, host, port, stop_event)
