"""The rules that hold for every form that edits or creates a record."""

from datetime import UTC, datetime
from functools import partial

import pytest
import sqlalchemy as sa

from tests.backoffice.html_forms import HtmlForm
from tests.backoffice.support import (
    ARTICLE_FIELDS,
    SEMINAR_FIELDS,
    get_text,
    list_staff_actions,
    list_staff_notes,
)
from tests.seminars.support import IN_PRAGUE, add_seminar, list_notifications, post_registration
from tests.support import run_concurrently
from tickwire.core.database import atomic, db
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.news import publishing
from tickwire.news.models import Article, ArticleKind, Category
from tickwire.seminars.models import Seminar

# The second 02:30:15 of the night on which Prague's clocks go back.
AMBIGUOUS_TIME = datetime(2099, 10, 25, 1, 30, 15, tzinfo=UTC)


def create_seminar_path(**overrides):
    return f"/seminars/{add_seminar(**overrides).id}"


def create_article_path(**overrides):
    values = {
        "kind": ArticleKind.COMPANY,
        "category": Category.METALS,
        "headline": 'Gold & "silver"',
        "body": "First <b>level</b>.\nSecond level.",
        "author_role": "Analyst",
        "symbols": ["XAU/USD", "EUR/USD"],
    }
    article = publishing.create_article(publishing.ArticleContent(**values | overrides))
    return f"/articles/{article.id}/edit"


def create_event_path(**overrides):
    event = EconomicEvent(time=AMBIGUOUS_TIME, country="GB", title="CPI", impact=2, **overrides)
    with atomic():
        db.session.add(event)
    return f"/events/{event.id}"


def read_rows(model):
    return db.session.execute(sa.select(model.__table__)).all()


RECORDS = {
    "online seminar": (Seminar, partial(create_seminar_path, description="One\n\nTwo"), "title"),
    "on-site seminar": (
        Seminar,
        partial(
            create_seminar_path, starts_at=AMBIGUOUS_TIME, time_zone="Europe/Prague", **IN_PRAGUE
        ),
        "title",
    ),
    "article": (Article, create_article_path, "headline"),
    "article with summary": (Article, partial(create_article_path, summary="Own"), "headline"),
    "event": (EconomicEvent, partial(create_event_path, actual="0.2%"), "title"),
    "cancelled all-day event": (
        EconomicEvent,
        partial(create_event_path, all_day=True, cancelled=True),
        "title",
    ),
}
for_each_record = pytest.mark.parametrize(
    ("model", "create_path", "text_field"), RECORDS.values(), ids=RECORDS
)
for_each_creating_form = pytest.mark.parametrize(
    ("model", "path", "fields", "text_field"),
    [
        (Seminar, "/seminars/new", SEMINAR_FIELDS, "title"),
        (Article, "/articles/new", ARTICLE_FIELDS, "headline"),
    ],
    ids=["seminar", "article"],
)


def read_texts(model, text_field):
    return [getattr(row, text_field) for row in read_rows(model)]


@for_each_record
def test_saving_an_unedited_form_changes_nothing(console, model, create_path, text_field):
    form = console.open_form(create_path())
    expected_rows = read_rows(model)

    assert form.submit().status_code == 303

    assert (read_rows(model), list_staff_actions()) == (expected_rows, [])


@pytest.mark.parametrize("name", list(RECORDS)[:-1])
def test_entry_names_only_the_edited_field(console, name):
    _, create_path, text_field = RECORDS[name]
    form = console.open_form(create_path())

    form.submit(**{text_field: "Edited"})

    assert list_staff_notes() == [f"{text_field.title()}: {form.get_value(text_field)} → Edited"]


@for_each_record
def test_stale_save_is_refused_and_keeps_the_text(console, model, create_path, text_field):
    form = console.open_form(create_path())
    form.submit(**{text_field: "Colleague's"})

    response = form.submit(**{text_field: "Mine"})

    assert read_texts(model, text_field) == ["Colleague's"]
    assert HtmlForm(console, response).get_value(text_field) == "Mine"
    assert "Saving again replaces: Colleague's" in get_text(response)


def test_save_after_a_refusal_keeps_both_changes(console, client):
    seminar = add_seminar(starts_at=datetime(2099, 1, 20, 18, tzinfo=UTC))
    form = console.open_form(f"/seminars/{seminar.id}")
    form.submit(starts_at="2099-01-20T19:00")

    HtmlForm(console, form.submit(seats="50")).submit()

    (row,) = read_rows(Seminar)
    assert (row.starts_at, row.seats) == (datetime(2099, 1, 20, 19, tzinfo=UTC), 50)


def test_stale_save_does_not_announce_the_old_date(console, client):
    seminar = add_seminar(starts_at=datetime(2099, 1, 20, 18, tzinfo=UTC))
    post_registration(client, seminar)
    form = console.open_form(f"/seminars/{seminar.id}")
    form.submit(starts_at="2099-01-20T19:00")

    assert form.submit(title="Mine").status_code == 422

    assert len(list_notifications("push")) == 1


def test_edit_of_only_whitespace_changes_nothing(console):
    form = console.open_form(create_seminar_path())
    expected_rows = read_rows(Seminar)

    form.submit(title="Trading  the  news")

    assert (read_rows(Seminar), list_staff_actions()) == (expected_rows, [])


def test_registration_does_not_make_the_form_stale(console, client):
    seminar = add_seminar()
    form = console.open_form(f"/seminars/{seminar.id}")
    post_registration(client, seminar)

    assert form.submit(title="Mine").status_code == 303


def test_preview_does_not_refresh_a_stale_form(console):
    form = console.open_form(create_article_path())
    form.submit(headline="Colleague's")

    HtmlForm(console, form.submit(body="Mine", preview="")).submit()

    assert read_texts(Article, "headline") == ["Colleague's"]


def test_one_of_two_simultaneous_edits_is_refused(app, console, create_console):
    path = create_seminar_path()
    forms = [console.open_form(path), create_console("second@example.test").open_form(path)]

    responses = run_concurrently(
        app, [partial(form.submit, title=f"Title {index}") for index, form in enumerate(forms)]
    )

    assert sorted(response.status_code for response in responses) == [303, 422]


def test_entry_quotes_a_long_text_at_its_first_difference(console):
    start = "The same words. " * 30
    form = console.open_form(create_article_path(body=f"{start}Sell."))

    form.submit(body=f"{start}Buy.")

    context = "…e same words. The same words."
    assert list_staff_notes() == [f"Body: {context} Sell. → {context} Buy."]


@for_each_creating_form
def test_repeated_saves_create_one_record(app, console, model, path, fields, text_field):
    form = console.open_form(path)

    responses = run_concurrently(app, [partial(form.submit, **fields)] * 3)

    assert max(response.status_code for response in responses) < 500
    assert (len(read_rows(model)), len(list_staff_actions())) == (1, 1)


@for_each_creating_form
def test_repeat_with_other_text_edits_the_record_once_confirmed(
    console, model, path, fields, text_field
):
    form = console.open_form(path)
    form.submit(**fields)

    HtmlForm(console, form.submit(**fields | {text_field: "Corrected"})).submit()

    assert read_texts(model, text_field) == ["Corrected"]


@for_each_creating_form
def test_reopened_form_redirects_to_its_record(console, model, path, fields, text_field):
    form = console.open_form(path)
    form.submit(**fields)

    response = console.get(path, id=form.get_value("id"))

    assert response.location.endswith(str(read_rows(model)[0].id))


@for_each_creating_form
def test_second_form_creates_a_second_record(console, model, path, fields, text_field):
    console.open_form(path).submit(**fields)
    console.open_form(path).submit(**fields)

    assert len(read_rows(model)) == 2
