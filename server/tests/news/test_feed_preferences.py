import pytest

from tests.support import capture_room_events

PREFERENCES = {"categories": ["metals"], "symbols": ["USD/JPY"]}
EMPTY_PREFERENCES = {"categories": [], "symbols": []}


def test_saving_replaces_the_preferences(client):
    client.put("/feed-preferences", json={"categories": ["forex"], "symbols": ["EUR/USD"]})
    client.put("/feed-preferences", json={"categories": ["metals"] * 2, "symbols": ["USD/JPY"] * 2})

    assert client.get("/feed-preferences").json == PREFERENCES


def test_another_user_starts_empty(client, other_client):
    client.put("/feed-preferences", json=PREFERENCES)

    assert other_client.get("/feed-preferences").json == EMPTY_PREFERENCES


def test_saving_notifies_the_users_other_devices(client):
    with capture_room_events() as events:
        client.put("/feed-preferences", json=PREFERENCES)

    assert [event.payload for event in events] == [{"resource": "feed-preferences"}]


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [
        ({"symbols": ["ABC/DEF"]}, "unknown_symbol"),
        ({"symbols": ["EUR/USD"] * 31}, "invalid_input"),
        ({"categories": ["sport"]}, "invalid_input"),
    ],
)
def test_invalid_preferences_are_refused(client, changes, expected_reason):
    response = client.put("/feed-preferences", json=PREFERENCES | changes)

    assert response.json["reason"] == expected_reason


def test_guest_is_refused(guest):
    assert guest.get("/feed-preferences").status_code == 401
