from http import HTTPStatus
from uuid import UUID

from sqlalchemy import exists, select

from scrubset.accounts.models import User
from scrubset.accounts.service import require_paid_plan
from scrubset.card_templates.card_copy import build_card_record, build_downloaded_card
from scrubset.card_templates.models import Template, TemplateDownload
from scrubset.card_templates.queries import lock_published_template, read_template
from scrubset.clock import get_current_time
from scrubset.database import db
from scrubset.errors import ApiError
from scrubset.sync.feed import append_sync_entries
from scrubset.sync.locks import lock_records, lock_user
from scrubset.sync.records import FeedEntry
from scrubset.sync.schemas import CardRecord
from scrubset.sync.tables import CARD_TABLE


def download_template(user: User, template_id: UUID, card_id: UUID) -> CardRecord:
    """Creates a private card with id `card_id`. A retry returns that card and changes nothing."""
    require_paid_plan(user)
    lock_user(user.id)
    lock_records([card_id])
    if stored_card := CARD_TABLE.read_states([card_id]).get(card_id):
        download = db.session.get(TemplateDownload, (template_id, user.id, card_id))
        if download is None or stored_card.owner_id != user.id:
            message = f"cardId {card_id} belongs to another card"
            raise ApiError(HTTPStatus.CONFLICT, "id_conflict", message)
        return build_card_record(stored_card)

    _record_download(lock_published_template(template_id), user.id, card_id)
    template = read_template(user.id, template_id)
    card = build_downloaded_card(template, card_id, user.id, get_current_time())
    CARD_TABLE.write_states([card])
    append_sync_entries([FeedEntry(user.id, "card", card_id)])
    db.session.commit()
    return build_card_record(card)


def _record_download(template: Template, user_id: UUID, card_id: UUID) -> None:
    """Counts each user once, so that nobody can raise a template's rank alone."""
    has_earlier_download = exists().where(
        TemplateDownload.template_id == template.id, TemplateDownload.user_id == user_id
    )
    if not db.session.scalar(select(has_earlier_download)):
        template.downloads += 1
    db.session.merge(TemplateDownload(template_id=template.id, user_id=user_id, card_id=card_id))
