"""The operator's commands for moderating the public library."""

from itertools import groupby
from uuid import UUID

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from scrubset.card_templates.models import Template, TemplateReport
from scrubset.database import db


@click.command("list-reports")
@with_appcontext
def list_reports() -> None:
    """List the reports about templates that are still published."""
    rows = db.session.execute(
        select(Template, TemplateReport)
        .join(TemplateReport)
        .where(Template.status == "published")
        .order_by(Template.sequence_number, TemplateReport.reported_at)
    ).all()
    if not rows:
        click.echo("No published template has a report.")
    # `!r` escapes the control characters with which users' text could drive the terminal.
    for template, template_rows in groupby(rows, key=lambda row: row.Template):
        click.echo(f"{template.id}  {template.title!r}  downloads: {template.downloads}")
        for _, report in template_rows:
            click.echo(f"  {report.reported_at:%Y-%m-%d}  {report.reason!r}")


@click.command("remove")
@click.argument("template_id", metavar="ID", type=click.UUID)
@with_appcontext
def remove_template(template_id: UUID) -> None:
    """Remove the template with ID from the library. Downloaded copies remain."""
    template = db.session.get(Template, template_id)
    if template is None:
        raise click.ClickException(f"No template has id {template_id}")
    template.status = "removed"
    db.session.commit()
    click.echo(f"Removed {template.title!r}")
