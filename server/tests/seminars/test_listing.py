from datetime import timedelta

import pytest
import time_machine

from tests.seminars.support import (
    IN_PRAGUE,
    JOINING_URL,
    add_seminar,
    fetch_seminar,
    list_titles,
    post_registration,
)
from tickwire.core.languages import Language
from tickwire.seminars.editing import cancel_seminar
from tickwire_dev.seminars.seed import SAMPLES, seed_data


def test_guest_is_refused(guest):
    assert guest.get("/seminars").status_code == 401


def test_pages_run_from_the_soonest_seminar(client):
    add_seminar(9, title="Later")
    add_seminar(2, title="Sooner")

    cursor = client.get("/seminars?limit=1").json["nextCursor"]

    assert list_titles(client, "limit=1") == ["Sooner"]
    assert list_titles(client, f"cursor={cursor}") == ["Later"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("online=true", ["Webinar"]),
        ("online=false", ["Workshop"]),
        ("language=cs", ["Workshop"]),
        ("language=cs&language=en", ["Webinar", "Workshop"]),
        ("city=prague", ["Workshop"]),
        ("city=Brno&city=Prague", ["Workshop"]),
        ("registered=false", ["Workshop"]),
        ("registered=true", ["Webinar"]),
    ],
)
def test_filter_selects_the_matching_seminars(client, query, expected_titles):
    post_registration(client, add_seminar(1, title="Webinar"))
    add_seminar(2, title="Workshop", language=Language.CZECH, **IN_PRAGUE)

    assert list_titles(client, query) == expected_titles


def test_filter_options_are_the_distinct_values_of_listed_seminars(client):
    add_seminar()
    add_seminar(language=Language.CZECH, **IN_PRAGUE)
    add_seminar(online=False, city="prague")
    cancel_seminar(add_seminar(online=False, city="Madrid", language=Language.SPANISH).id)

    assert client.get("/seminars/filter-options").json == {
        "languages": ["cs", "en"],
        "cities": ["Prague"],
    }


def test_joining_link_is_only_for_registered_clients(client, other_client):
    seminar = add_seminar()
    post_registration(client, seminar)

    assert fetch_seminar(client, seminar)["joiningUrl"] == JOINING_URL
    assert fetch_seminar(other_client, seminar)["joiningUrl"] is None
    assert JOINING_URL not in other_client.get("/seminars").text


def test_running_seminar_is_listed_only_for_its_registrants(client, other_client):
    seminar = add_seminar()
    post_registration(client, seminar)

    with time_machine.travel(seminar.starts_at + timedelta(minutes=5)):
        assert list_titles(client) == [seminar.title]
        assert list_titles(other_client) == []


def test_ended_seminar_is_not_listed(client):
    seminar = add_seminar()
    post_registration(client, seminar)

    with time_machine.travel(seminar.ends_at + timedelta(seconds=1)):
        assert list_titles(client) == []


def test_cancelled_seminar_is_listed_only_for_its_registrants(client, other_client):
    seminar = add_seminar()
    post_registration(client, seminar)

    cancel_seminar(seminar.id)

    (item,) = client.get("/seminars").json["items"]
    assert (item["cancelled"], item["joiningUrl"]) == (True, None)
    assert list_titles(other_client) == []


def test_repeated_seed_holds_one_full_seminar(client, environment):
    seed_data(environment)
    seed_data(environment)

    items = client.get("/seminars").json["items"]
    assert len(items) == len(SAMPLES)
    assert sum(item["taken"] == item["seats"] for item in items) == 1
