import pytest

from scrubset.database import db
from scrubset.sync.notifications import notify_after_commit
from tests.support.changes import build_edit, build_new_card

CHANGED_EVENT = {"name": "changed", "args": [], "namespace": "/"}


@pytest.fixture
def connect_socket(app):
    sockets = []

    def connect_with_auth(auth):
        sockets.append(app.extensions["socketio"].test_client(app, auth=auth))
        return sockets[-1]

    yield connect_with_auth
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


@pytest.fixture
def socket(connect_socket, client):
    return connect_socket({"token": client.access_token})


@pytest.fixture
def second_socket(connect_socket, client):
    return connect_socket({"token": client.create_second_device().access_token})


def test_push_sends_one_event_without_data(client, socket):
    client.push_changes(build_new_card(), build_new_card())

    assert socket.get_received() == [CHANGED_EVENT]


def test_push_does_not_notify_the_senders_socket(app, client, socket, second_socket):
    socket_id = app.extensions["socketio"].server.manager.sid_from_eio_sid(socket.eio_sid, "/")
    body = {"changes": [build_new_card()]}

    client.post("/sync/push", json=body, headers={"X-Socket-Id": socket_id})

    assert (socket.get_received(), second_socket.get_received()) == ([], [CHANGED_EVENT])


def test_shared_edit_notifies_members_only(connect_socket, owner, viewer, shared_card, socket):
    member_socket = connect_socket({"token": viewer.access_token})

    owner.push_change(build_edit(shared_card, notes="Edited"))

    assert (member_socket.get_received(), socket.get_received()) == ([CHANGED_EVENT], [])


def test_profile_change_notifies_the_users_devices(client, socket):
    client.patch("/account", json={"role": "nurse"})

    assert socket.get_received() == [CHANGED_EVENT]


def test_rolled_back_transaction_notifies_nobody(app, client, socket):
    with app.app_context():
        db.session.connection()
        notify_after_commit([client.user_id])

        db.session.rollback()
        db.session.commit()

    assert socket.get_received() == []


@pytest.mark.parametrize(
    "auth", [None, "token", {"token": 1}, {"token": "a.b.c"}, {"token": "\ud800"}]
)
def test_socket_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_socket_with_a_refresh_token_is_refused(connect_socket, client):
    assert not connect_socket({"token": client.refresh_token}).is_connected()


def test_socket_of_an_ended_session_is_refused(connect_socket, client):
    client.log_out()

    assert not connect_socket({"token": client.access_token}).is_connected()


def test_reconciliation_closes_the_socket_of_an_ended_session(app, client, socket):
    client.log_out()

    app.extensions["socket_hub"].reconcile_sockets(duration_seconds=0)

    assert not socket.is_connected()


def test_reconciliation_repeats_the_lost_event_of_a_push(app, client, socket):
    client.push_change(build_new_card())
    socket.get_received()

    app.extensions["socket_hub"].reconcile_sockets(duration_seconds=0)

    assert socket.get_received() == [CHANGED_EVENT]


def test_reconciliation_repeats_the_lost_event_of_a_plan_change(app, client, socket):
    app.test_cli_runner().invoke(args=["plans", "grant", client.email, "premium"])
    socket.get_received()

    app.extensions["socket_hub"].reconcile_sockets(duration_seconds=0)

    assert socket.get_received() == [CHANGED_EVENT]


def test_reconciliation_skips_the_device_that_has_pulled(app, client, socket, second_socket):
    client.push_change(build_new_card())
    client.pull_page()
    socket.get_received()
    second_socket.get_received()

    app.extensions["socket_hub"].reconcile_sockets(duration_seconds=0)

    assert (socket.get_received(), second_socket.get_received()) == ([], [CHANGED_EVENT])
