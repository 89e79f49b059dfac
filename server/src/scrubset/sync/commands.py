from uuid import uuid4

import click
from flask.cli import with_appcontext
from sqlalchemy import update

from scrubset.database import db
from scrubset.sync.models import SyncEpoch


@click.command("reset-epoch")
@with_appcontext
def reset_epoch() -> None:
    """Invalidate all cursors. Run it after restoring a backup, before starting the server."""
    db.session.execute(update(SyncEpoch).values(epoch=uuid4()))
    db.session.commit()
    click.echo("Epoch reset. Each device uploads its records again at its next sync.")
