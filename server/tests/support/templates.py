from tests.support.changes import build_item, build_step, generate_id


def build_publish_request(source_card_id, **fields):
    return {
        "id": generate_id(),
        "sourceCardId": source_card_id,
        "title": "Gallbladder, four ports",
        "specialty": "General",
        "payload": build_payload(),
        **fields,
    }


def build_payload(**fields):
    return {
        "procedure": "Laparoscopic cholecystectomy",
        "items": [build_item()],
        "steps": [build_step()],
        **fields,
    }


def publish_template(client, **fields):
    request = build_publish_request(client.create_card()["id"], **fields)
    response = client.post("/templates", json=request)
    assert response.status_code == 200, response.json
    return response.json


def download_template(client, template, card_id=None):
    body = {"cardId": card_id or generate_id()}
    return client.post(f"/templates/{template['id']}/download", json=body)


def search_titles(client, **query):
    response = client.get("/templates", query_string=query)
    assert response.status_code == 200, response.json
    return [template["title"] for template in response.json["templates"]]
