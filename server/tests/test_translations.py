from pathlib import Path

import pytest
from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.mofile import read_mo
from babel.messages.pofile import read_po
from flask_babel import lazy_gettext

import tickwire
from tickwire.core.database import db
from tickwire.core.languages import Language
from tickwire.notifications.models import Channel, Notification
from tickwire.notifications.outbox import Message, queue_messages

PACKAGE_DIRECTORY = Path(tickwire.__file__).parent
KEYWORDS = DEFAULT_KEYWORDS | {"lazy_gettext": None, "lazy_ngettext": (1, 2)}

for_each_language = pytest.mark.parametrize("language", sorted(set(Language) - {Language.ENGLISH}))


def read_catalog(language, extension="po"):
    path = PACKAGE_DIRECTORY / "translations" / language / "LC_MESSAGES" / f"messages.{extension}"
    with path.open("rb") as file:
        return read_po(file) if extension == "po" else read_mo(file)


def convert_to_tuple(value):
    return (value,) if isinstance(value, str) else tuple(value)


def get_translations(catalog):
    return {
        convert_to_tuple(message.id): convert_to_tuple(message.string)
        for message in catalog
        if message.id
    }


@pytest.fixture(scope="module")
def source_messages():
    entries = extract_from_dir(PACKAGE_DIRECTORY, keywords=KEYWORDS)
    return {convert_to_tuple(message) for _, _, message, _, _ in entries}


@for_each_language
def test_catalog_translates_exactly_the_source_messages(language, source_messages):
    translations = get_translations(read_catalog(language))

    assert {key for key, forms in translations.items() if all(forms)} == source_messages


@for_each_language
def test_placeholders_and_plural_forms_are_valid(language):
    assert list(read_catalog(language).check()) == []


@for_each_language
def test_compiled_catalog_is_current(language):
    compiled_translations = get_translations(read_catalog(language, "mo"))

    assert compiled_translations == get_translations(read_catalog(language))


def test_message_is_queued_in_the_language_of_its_recipient(client):
    client.patch("/me", json={"language": "pl"})
    message = Message(client.user.id, lazy_gettext("Deposit completed"), "", "/funds")

    queue_messages([message], [Channel.PUSH])

    expected_title = read_catalog("pl")["Deposit completed"].string
    assert db.session.query(Notification).one().title == expected_title
