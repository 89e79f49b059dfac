from uuid import UUID

from flask import Blueprint

from dev.fake_api.senders import get_user, require_paid_sender
from dev.fake_api.store import StoredTemplate, get_store
from scrubset.api import NO_CONTENT, NoContent, api_operation
from scrubset.card_templates.card_copy import build_card_record, build_downloaded_card
from scrubset.card_templates.queries import TemplateNotFoundError
from scrubset.card_templates.schemas import (
    DownloadTemplateRequest,
    PublishTemplateRequest,
    TemplateListResponse,
    TemplateQuery,
    TemplateResponse,
    TemplateSummary,
)
from scrubset.card_templates.search_words import (
    build_specialty_key,
    get_indexed_words,
    split_search_words,
)
from scrubset.cards.permissions import can_manage_card
from scrubset.clock import get_current_time
from scrubset.errors import ApiError
from scrubset.sync.schemas import CardRecord

blueprint = Blueprint("templates", __name__, url_prefix="/templates")


@blueprint.get("")
@api_operation({200: TemplateListResponse})
def list_templates(query: TemplateQuery) -> TemplateListResponse:
    newest_first = reversed(get_store().templates.values())
    templates: list[TemplateSummary] = [
        _build_response(template) for template in newest_first if _is_match(template, query)
    ]
    templates.sort(key=lambda template: template.downloads, reverse=True)
    return TemplateListResponse(templates=templates, cursor=None, has_more=False)


@blueprint.post("")
@api_operation({200: TemplateResponse})
def publish_template(json: PublishTemplateRequest) -> TemplateResponse:
    store, sender = get_store(), require_paid_sender()
    card = store.cards.get(json.source_card_id)
    if card is None or not can_manage_card(sender, card):
        raise ApiError(404, "card_not_found", "sourceCardId is not a synced card of the user")
    response = TemplateResponse(
        id=json.id,
        title=json.title,
        specialty=json.specialty,
        item_count=len(json.payload.items),
        step_count=len(json.payload.steps),
        downloads=0,
        published_at=get_current_time(),
        is_mine=True,
        payload=json.payload,
    )
    new_template = StoredTemplate(sender.id, response, get_indexed_words(json))
    return _build_response(store.templates.setdefault(json.id, new_template))


@blueprint.get("/<uuid:template_id>")
@api_operation({200: TemplateResponse})
def get_template(template_id: UUID) -> TemplateResponse:
    return _build_response(_require_template(template_id))


@blueprint.delete("/<uuid:template_id>")
@api_operation({204: None})
def withdraw_template(template_id: UUID) -> NoContent:
    if _require_template(template_id).author_id != get_user().id:
        raise ApiError(403, "not_template_author", f"Only the author may withdraw {template_id}")
    del get_store().templates[template_id]
    return NO_CONTENT


@blueprint.post("/<uuid:template_id>/download")
@api_operation({200: CardRecord})
def download_template(template_id: UUID, json: DownloadTemplateRequest) -> CardRecord:
    store, user_id = get_store(), require_paid_sender().id
    if json.card_id not in store.cards:
        template = _require_template(template_id)
        template.downloader_ids.add(user_id)
        store.put_card(
            build_downloaded_card(template.response, json.card_id, user_id, get_current_time())
        )
    if store.cards[json.card_id].owner_id != user_id:
        raise ApiError(409, "id_conflict", f"cardId {json.card_id} belongs to another card")
    return build_card_record(store.cards[json.card_id])


def _require_template(template_id: UUID) -> StoredTemplate:
    if template_id not in get_store().templates:
        raise TemplateNotFoundError(template_id)
    return get_store().templates[template_id]


def _is_match(template: StoredTemplate, query: TemplateQuery) -> bool:
    specialty_key = build_specialty_key(template.response.specialty)
    if query.specialty and build_specialty_key(query.specialty) != specialty_key:
        return False
    if query.mine and template.author_id != get_user().id:
        return False
    return all(
        any(word.startswith(prefix) for word in template.search_words)
        for prefix in split_search_words(query.q)
    )


def _build_response(template: StoredTemplate) -> TemplateResponse:
    is_mine = template.author_id == get_user().id
    return template.response.model_copy(
        update={"downloads": len(template.downloader_ids), "is_mine": is_mine}
    )
