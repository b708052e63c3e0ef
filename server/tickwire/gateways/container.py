"""The outside services that an entry point hands to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from tickwire.gateways.document_store import (
    DocumentStore,
    DocumentStoreSettings,
    create_document_store,
)
from tickwire.gateways.fix.quote_source import FixQuoteSource
from tickwire.gateways.fix.settings import FixSettings
from tickwire.gateways.identity_verifier import (
    GoogleIdentityVerifier,
    GoogleSettings,
    IdentityVerifier,
)
from tickwire.gateways.mailer import Mailer, MailSettings, SmtpMailer
from tickwire.gateways.payment_provider import (
    HttpPaymentProvider,
    PaymentProvider,
    PaymentProviderSettings,
)
from tickwire.gateways.push_service import GorushPushService, PushService, PushSettings
from tickwire.gateways.quote_source import QuoteSource
from tickwire.gateways.trading_platform import (
    HttpTradingPlatform,
    TradingPlatform,
    TradingPlatformSettings,
)


class GatewaySettings(
    DocumentStoreSettings,
    FixSettings,
    GoogleSettings,
    MailSettings,
    PaymentProviderSettings,
    PushSettings,
    TradingPlatformSettings,
):
    """The addresses and credentials of every outside service."""


@dataclass
class Gateways:
    quote_source: QuoteSource
    identity_verifier: IdentityVerifier
    push_service: PushService
    mailer: Mailer
    payment_provider: PaymentProvider
    trading_platform: TradingPlatform
    document_store: DocumentStore


def create_gateways(settings: GatewaySettings) -> Gateways:
    """Build the real client of every service from its settings."""
    return Gateways(
        quote_source=FixQuoteSource(settings),
        identity_verifier=GoogleIdentityVerifier(settings.google_client_id),
        push_service=GorushPushService(settings),
        mailer=SmtpMailer(settings),
        payment_provider=HttpPaymentProvider(settings),
        trading_platform=HttpTradingPlatform(settings),
        document_store=create_document_store(settings.document_storage_url),
    )


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])
