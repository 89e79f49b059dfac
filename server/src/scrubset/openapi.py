"""`flask --app scrubset.openapi export`: an app with routes only, so it needs no settings."""

import json
from pathlib import Path

import click
from flask import Flask
from flask.cli import with_appcontext

from scrubset.api import api_spec
from scrubset.blueprints import register_blueprints

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


@click.command("export")
@click.option("--check", "is_check", is_flag=True, help="Fail if the file is out of date.")
@with_appcontext
def export_document(is_check: bool) -> None:
    """Write openapi.json."""
    document = json.dumps(api_spec.spec, indent=2, sort_keys=True) + "\n"
    if not is_check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise click.ClickException("openapi.json is out of date; run `npm run generate:api`")


def create_app() -> Flask:
    app = Flask(__name__, static_folder=None)
    register_blueprints(app)
    app.cli.add_command(export_document)
    return app
