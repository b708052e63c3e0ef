from functools import partial

import pytest

from tests.support import capture_room_events, run_concurrently
from tickwire.core.database import db
from tickwire.market.models import Instrument
from tickwire.portfolios.service import MAX_PORTFOLIO_COUNT


def post_portfolio(client, name, symbols=()):
    return client.post("/portfolios", json={"name": name, "symbols": list(symbols)})


def create_portfolio(client, name="Asia", symbols=()):
    return f"/portfolios/{post_portfolio(client, name, symbols).json['id']}"


def list_values(client, field):
    return [portfolio[field] for portfolio in client.get("/portfolios").json["items"]]


def test_portfolios_are_listed_in_creation_order(client):
    create_portfolio(client, "Majors")
    create_portfolio(client, "Asia")

    assert list_values(client, "name") == ["Majors", "Asia"]


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [("Asia", " asia "), ("Far East", "far  east"), ("Été", "E\u0301TE\u0301"), ("FX", "ＦＸ")],
)
def test_name_that_differs_in_case_or_spacing_is_a_duplicate(client, first_name, second_name):
    create_portfolio(client, first_name)

    assert post_portfolio(client, second_name).json["reason"] == "duplicate_portfolio_name"


@pytest.mark.parametrize("name", ["", "   ", "x" * 31])
def test_name_outside_the_length_limits_is_refused(client, name):
    assert post_portfolio(client, name).json["reason"] == "invalid_portfolio_name"


def test_two_users_can_use_the_same_name(client, other_client):
    create_portfolio(client, "Asia")

    assert post_portfolio(other_client, "Asia").status_code == 201


def test_concurrent_requests_create_a_name_once(app, client):
    responses = run_concurrently(app, [partial(post_portfolio, client, "Asia")] * 8)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_portfolio_count_is_limited(client):
    for index in range(MAX_PORTFOLIO_COUNT):
        create_portfolio(client, f"List {index}")

    assert post_portfolio(client, "Asia").json["reason"] == "too_many_portfolios"


def test_rename_can_change_only_the_case(client):
    path = create_portfolio(client, "asia")

    assert client.patch(path, json={"name": "Asia"}).json["name"] == "Asia"


def test_rename_to_another_portfolios_name_is_refused(client):
    create_portfolio(client, "Asia")
    path = create_portfolio(client, "Metals")

    assert client.patch(path, json={"name": "ASIA"}).status_code == 409


def test_reorder_puts_omitted_portfolios_last(client):
    _, second_id, third_id = (post_portfolio(client, name).json["id"] for name in "ABC")

    client.put("/portfolios/order", json={"ids": [third_id, second_id]})

    assert list_values(client, "name") == ["C", "B", "A"]


def test_deleted_portfolio_is_not_listed(client):
    client.delete(create_portfolio(client))

    assert list_values(client, "name") == []


def test_symbol_added_twice_is_held_once(client):
    path = create_portfolio(client, symbols=["EUR/USD"])

    for _ in range(2):
        client.post(f"{path}/symbols", json={"symbol": "USD/JPY"})

    assert list_values(client, "symbols") == [["EUR/USD", "USD/JPY"]]


def test_symbol_is_removed(client):
    path = create_portfolio(client, symbols=["EUR/USD", "USD/JPY"])

    client.delete(f"{path}/symbols", query_string={"symbol": "EUR/USD"})

    assert list_values(client, "symbols") == [["USD/JPY"]]


def test_unknown_symbol_is_refused(client):
    assert post_portfolio(client, "Asia", ["ABC/XYZ"]).json["reason"] == "unknown_symbol"


def test_delisted_symbol_does_not_block_other_changes(client):
    path = create_portfolio(client, symbols=["USD/TRY"])
    db.session.get(Instrument, "USD/TRY").active = False
    db.session.commit()

    assert client.post(f"{path}/symbols", json={"symbol": "EUR/USD"}).status_code == 200


def test_concurrent_additions_stop_at_30_symbols(app, client, default_catalogue):
    symbols = [instrument["symbol"] for instrument in default_catalogue[:35]]
    path = create_portfolio(client, symbols=symbols[:25])
    requests = [partial(client.post, f"{path}/symbols", json={"symbol": s}) for s in symbols[25:]]

    responses = run_concurrently(app, requests)

    assert [response.json.get("reason") for response in responses].count("too_many_symbols") == 5
    assert len(list_values(client, "symbols")[0]) == 30


def test_another_users_portfolio_is_not_found(client, other_client):
    assert other_client.delete(create_portfolio(client)).status_code == 404


def test_change_is_published_to_the_users_room(client):
    with capture_room_events() as events:
        create_portfolio(client)

    assert (f"user:{client.user.id}", "changed", {"resource": "portfolios"}) in events
