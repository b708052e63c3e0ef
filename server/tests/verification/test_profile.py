from datetime import timedelta
from functools import partial

import pytest
from dateutil.relativedelta import relativedelta

from tests.support import run_concurrently
from tests.verification.support import (
    PDF,
    PROFILE,
    approve_file,
    get_statuses,
    put_profile,
    reject_file,
    submit_file,
)
from tickwire.core.database import get_utc_now
from tickwire.verification.review import get_submitted_document
from tickwire.verification.steps import get_missing_steps
from tickwire.verification.storage import delete_due_files, read_file
from tickwire_dev.verification.clients import create_verified_user


def test_new_user_has_an_empty_profile(client, other_client):
    put_profile(other_client)

    profile = client.get("/profile").json

    assert (profile["firstName"], profile["dob"], profile["complete"]) == ("", None, False)


def test_saved_profile_is_complete(client):
    put_profile(client)

    assert client.get("/profile").json == PROFILE | {"complete": True, "identityLocked": False}


def test_simultaneous_first_saves_all_succeed(app, client):
    responses = run_concurrently(app, [partial(put_profile, client)] * 4)

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    "name",
    [
        "李",
        "محمد",
        "สมศักดิ์",
        "김민준",
        "Anne-Marie",
        "O\u2019Brien",
        "علی\u200cرضا",
        "Raj a/l Muthu",
        "O\u00b4Brien",
        "Anne\u2011Marie",
        "\u05d2\u05f3\u05d5\u05e8\u05d2\u05f3",
        "\u05d1\u05df\u05be\u05d3\u05d5\u05d3",
        "阿里•买买提",
    ],
)
def test_name_in_any_script_is_kept(client, name):
    assert put_profile(client, firstName=name).json["firstName"] == name


def test_single_name_and_address_without_postcode_are_complete(client):
    assert put_profile(client, lastName="", postcode="").json["complete"] is True


@pytest.mark.parametrize(
    ("field", "typed", "expected"),
    [
        ("firstName", " Jir\u030ci\u0301 \n Jan\u202e", "Jiří Jan"),
        ("country", "gb", "GB"),
        ("phone", "020 7946 0000", "+442079460000"),
        ("phone", "+44 (0)20 7946-0000", "+442079460000"),
        ("phone", "+52 1 55 1234 5678", "+525512345678"),
        ("phone", "\u202a+44 7400\u2011123456\u202c", "+447400123456"),
        ("phone", "00420 601 123 456", "+420601123456"),
        ("phone", "+٩٧١٥٠١٢٣٤٥٦٧", "+971501234567"),
    ],
)
def test_typed_value_is_normalized(client, field, typed, expected):
    assert put_profile(client, **{field: typed}).json[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("firstName", "  "),
        ("firstName", "--"),
        ("firstName", "R2D2"),
        ("lastName", "<b>"),
        ("lastName", "a" * 101),
        ("dob", "1990-02-30"),
        ("country", "XX"),
        ("addressLine", "\u200b"),
        ("city", None),
    ],
)
def test_invalid_value_is_refused_at_its_field(client, field, value):
    assert list(put_profile(client, **{field: value}).json["details"]["fields"]) == [field]


@pytest.mark.parametrize("phone", ["12345", "phone", "+999 123456789"])
def test_invalid_phone_is_refused(client, phone):
    assert put_profile(client, phone=phone).json["reason"] == "invalid_phone"


def test_client_is_accepted_from_their_eighteenth_birthday(client):
    dob = get_utc_now().date() - relativedelta(years=18)

    assert put_profile(client, dob=str(dob + timedelta(days=1))).json["reason"] == "underage"
    assert put_profile(client, dob=str(dob)).status_code == 200


@pytest.mark.parametrize("dob", ["2533-01-15", "1410-06-18"], ids=["buddhist", "hijri"])
def test_year_of_another_calendar_is_refused(client, dob):
    assert put_profile(client, dob=dob).json["reason"] == "invalid_dob"


@pytest.mark.parametrize("change", [{"firstName": "A"}, {"lastName": "B"}, {"dob": "1980-01-01"}])
def test_identity_under_review_locks_name_and_date_of_birth(client, change):
    submit_file(client, "identity")

    assert put_profile(client, **change).json["reason"] == "identity_locked"


def test_approved_identity_locks_the_name(client):
    approve_file(client, submit_file(client, "identity"))

    assert put_profile(client, firstName="Other").json["reason"] == "identity_locked"


def test_rejected_identity_unlocks_the_name(client):
    reject_file(client, submit_file(client, "identity"))

    assert put_profile(client, firstName="Other").json["firstName"] == "Other"


def test_changed_phone_keeps_the_verification(client):
    create_verified_user(client.user.email)

    assert put_profile(client, phone="020 7946 0001").status_code == 200
    assert get_missing_steps(client.user.id) == []


@pytest.mark.parametrize(
    "change", [{"addressLine": "2 Road"}, {"city": "Leeds"}, {"postcode": "N1"}, {"country": "IE"}]
)
def test_changed_address_needs_a_new_proof(client, change):
    create_verified_user(client.user.email)

    put_profile(client, **change)

    assert get_missing_steps(client.user.id) == ["address"]


@pytest.mark.parametrize(
    "change",
    [{"postcode": "ec1a 1aa"}, {"postcode": "EC1A1AA"}, {"city": "LONDON"}, {"lastName": "CLIENT"}],
)
def test_other_letter_case_or_postcode_spacing_keeps_the_proofs(client, change):
    create_verified_user(client.user.email)

    assert put_profile(client, **change).json.items() >= change.items()
    assert get_missing_steps(client.user.id) == []


def test_changed_name_needs_a_new_proof_of_address(client):
    approve_file(client, submit_file(client))

    put_profile(client, lastName="Other")

    assert get_statuses(client) == {}


def test_changed_address_withdraws_a_proof_under_review(client):
    submit_file(client)

    put_profile(client, city="Leeds")

    assert get_statuses(client) == {}


def test_superseded_proof_is_kept_with_the_address_that_it_proved(client):
    document_id = approve_file(client, submit_file(client)).id

    put_profile(client, city="Leeds")
    delete_due_files()

    document = get_submitted_document(document_id)
    assert (document.approved_profile["city"], read_file(document_id)) == ("London", PDF)
