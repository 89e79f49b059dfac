from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from scrubset.accounts.models import User
from scrubset.card_templates.models import TemplateReport
from scrubset.card_templates.queries import lock_published_template
from scrubset.clock import get_current_time
from scrubset.database import db
from scrubset.sync.locks import lock_user


def report_template(user: User, template_id: UUID, reason: str) -> None:
    """A user has one report per template; a later one replaces it."""
    lock_user(user.id)
    lock_published_template(template_id)
    details = {"reason": reason, "reported_at": get_current_time()}
    db.session.execute(
        insert(TemplateReport)
        .values(template_id=template_id, reporter_id=user.id, **details)
        .on_conflict_do_update(
            index_elements=[TemplateReport.template_id, TemplateReport.reporter_id], set_=details
        )
    )
    db.session.commit()
