import pytest
from pydantic import ValidationError

from tickwire.broker.settings import BrokerSettings
from tickwire.core.context import get_settings


def test_legal_links_hold_only_the_three_urls(guest):
    assert guest.get("/legal-links").json == {
        "termsUrl": "https://broker.example/terms",
        "privacyUrl": "https://broker.example/privacy",
        "riskDisclosureUrl": "https://broker.example/risk",
    }


def test_support_contacts_are_the_configured_ones(guest):
    assert guest.get("/support-contacts").json == {
        "email": "support@broker.example",
        "phone": "+44 20 7946 0000",
        "url": "https://broker.example/help",
    }


def test_support_contact_defaults_to_the_site_of_the_terms(guest, monkeypatch):
    for name in ("support_email", "support_phone", "support_url"):
        monkeypatch.setattr(get_settings(BrokerSettings), name, None)

    contacts = guest.get("/support-contacts").json

    assert contacts == {"email": None, "phone": None, "url": "https://broker.example/"}


@pytest.mark.parametrize("name", ["support_email", "support_phone", "support_url"])
def test_malformed_contact_is_refused(name):
    urls = dict.fromkeys(["terms_url", "privacy_url", "risk_disclosure_url"], "https://b.example")

    with pytest.raises(ValidationError, match=name):
        BrokerSettings(**urls, **{name: "call us"})
