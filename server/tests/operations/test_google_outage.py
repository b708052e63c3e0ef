"""The production entry has Google's address built in, so these tests run the app in process."""

from contextlib import closing

import pytest

from tests.stack.proxy import Fault, FaultProxy
from tickwire.gateways import identity_verifier
from tickwire.gateways.container import get_gateways
from tickwire_dev import google


@pytest.mark.parametrize("fault", [Fault.DOWN, Fault.SLOW, Fault.GARBAGE])
def test_only_sign_in_fails_while_googles_certificates_do(
    environment, guest, client, monkeypatch, fault
):
    with closing(FaultProxy(environment.stand_in_port)) as proxy:
        monkeypatch.setattr(identity_verifier, "CERTIFICATES_TIMEOUT_SECONDS", 0.2)
        verifier = identity_verifier.GoogleIdentityVerifier(
            google.CLIENT_ID, f"{proxy.url}/google/certs"
        )
        monkeypatch.setattr(get_gateways(), "identity_verifier", verifier)
        proxy.add_fault(fault)

        body = {"idToken": google.create_id_token("new@example.test")}
        response = guest.post("/auth/google", json=body)

    assert (response.status_code, client.get("/me").status_code) == (503, 200)
