from dataclasses import dataclass
from urllib.parse import urljoin

from tickwire.broker.settings import BrokerSettings
from tickwire.core.context import get_settings


@dataclass(frozen=True)
class SupportContacts:
    email: str | None = None
    phone: str | None = None
    url: str | None = None


def get_support_contacts() -> SupportContacts:
    """Return the configured contacts or, without any, the home page of `terms_url`'s site."""
    settings = get_settings(BrokerSettings)
    url = str(settings.support_url) if settings.support_url else None
    if settings.support_email or settings.support_phone or url:
        return SupportContacts(settings.support_email, settings.support_phone, url)
    return SupportContacts(url=urljoin(str(settings.terms_url), "/"))
