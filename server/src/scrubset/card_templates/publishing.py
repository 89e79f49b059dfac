from http import HTTPStatus
from uuid import UUID

from scrubset.accounts.models import User
from scrubset.accounts.service import require_paid_plan
from scrubset.card_templates.models import Template, TemplateContent
from scrubset.card_templates.queries import TemplateNotFoundError, read_template
from scrubset.card_templates.schemas import PublishTemplateRequest, TemplateResponse
from scrubset.card_templates.search_words import build_specialty_key, get_indexed_words
from scrubset.cards.models import Card
from scrubset.database import db
from scrubset.errors import ApiError
from scrubset.sync.locks import lock_records, lock_user
from scrubset.teams.models import TeamMember


def publish_template(user: User, request: PublishTemplateRequest) -> TemplateResponse:
    """Repeating `request.id` replaces the author's template until its first download.

    An author who edits the text and retries after a lost response must not leave the earlier text
    public. Later the content is immutable, so that `downloads` counts what the library shows.
    """
    require_paid_plan(user)
    lock_user(user.id)
    lock_records([request.id])
    stored = db.session.get(Template, request.id, with_for_update=True)
    if stored is not None and not _can_replace_template(user, stored, request):
        message = f"id {request.id} belongs to another template"
        raise ApiError(HTTPStatus.CONFLICT, "id_conflict", message)
    _require_publishable_card(user, request.source_card_id)

    db.session.merge(Template(**build_template_row(user.id, request)))
    db.session.merge(TemplateContent(template_id=request.id, payload=request.payload.model_dump()))
    template = read_template(user.id, request.id)
    db.session.commit()
    return template


def withdraw_template(user: User, template_id: UUID) -> None:
    """Needs no paid plan, and can be repeated."""
    template = db.session.get(Template, template_id, with_for_update=True)
    if template is None:
        raise TemplateNotFoundError(template_id)
    if template.author_id != user.id:
        message = f"Only the author may withdraw template {template_id}"
        raise ApiError(HTTPStatus.FORBIDDEN, "not_template_author", message)
    template.status = "removed"
    db.session.commit()


def build_template_row(author_id: UUID, request: PublishTemplateRequest) -> dict[str, object]:
    return {
        "id": request.id,
        "author_id": author_id,
        "source_card_id": request.source_card_id,
        "title": request.title,
        "specialty": request.specialty,
        "specialty_key": build_specialty_key(request.specialty),
        "search_words": " ".join(get_indexed_words(request)),
        "item_count": len(request.payload.items),
        "step_count": len(request.payload.steps),
    }


def _can_replace_template(user: User, stored: Template, request: PublishTemplateRequest) -> bool:
    if stored.author_id != user.id or stored.status != "published":
        return False
    stored_content = (stored.title, stored.specialty, read_template(user.id, stored.id).payload)
    is_identical = stored_content == (request.title, request.specialty, request.payload)
    return is_identical or stored.downloads == 0


def _require_publishable_card(user: User, card_id: UUID) -> None:
    """A card is published by its owner or by the owner of its team."""
    card = db.session.get(Card, card_id)
    if card and card.deleted_at is None:
        member = db.session.get(TeamMember, (card.team_id, user.id)) if card.team_id else None
        if card.owner_id == user.id or (member and member.role == "owner"):
            return
        if member:
            message = f"Only the owner of card {card_id} or of its team may publish it"
            raise ApiError(HTTPStatus.FORBIDDEN, "not_card_owner", message)
    message = f"sourceCardId {card_id} is not a synced card of the user"
    raise ApiError(HTTPStatus.NOT_FOUND, "card_not_found", message)
