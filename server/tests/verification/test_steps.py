from tickwire.verification.models import DocumentKind
from tickwire.verification.steps import get_missing_steps
from tickwire_dev.verification.clients import create_verified_user, submit_specimen


def test_new_user_misses_every_step(client):
    assert get_missing_steps(client.user.id) == ["profile", "identity", "address"]


def test_document_under_review_is_still_missing(client):
    submit_specimen(client.user.id, DocumentKind.IDENTITY)

    assert get_missing_steps(client.user.id) == ["identity", "address"]


def test_verified_user_misses_nothing(app):
    assert get_missing_steps(create_verified_user("verified@example.test").id) == []
