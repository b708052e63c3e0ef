"""Encrypts documents' files into the document store, each under its document's id."""

import uuid
from contextlib import suppress

import sqlalchemy as sa
from cryptography.fernet import Fernet, InvalidToken, MultiFernet

from tickwire.core.context import get_settings
from tickwire.core.database import atomic, db
from tickwire.core.errors import GatewayUnavailableError
from tickwire.core.sweeps import Sweep
from tickwire.gateways.container import get_gateways
from tickwire.verification.models import Document, FileDeletion
from tickwire.verification.settings import DocumentSettings

FILE_DELETION_SWEEP = Sweep(FileDeletion)


def create_ciphers() -> list[Fernet]:
    keys = get_settings(DocumentSettings).document_encryption_keys
    return [Fernet(key.get_secret_value()) for key in keys]


def decrypt_file(document_id: uuid.UUID, ciphertext: bytes) -> bytes:
    try:
        return MultiFernet(create_ciphers()).decrypt(ciphertext)
    except InvalidToken:
        raise GatewayUnavailableError(
            f"No key in DOCUMENT_ENCRYPTION_KEYS decrypts document {document_id}."
        ) from None


def write_file(document_id: uuid.UUID, content: bytes) -> None:
    ciphertext = create_ciphers()[0].encrypt(content)
    get_gateways().document_store.write_file(str(document_id), ciphertext)


def read_file(document_id: uuid.UUID) -> bytes:
    return decrypt_file(document_id, get_gateways().document_store.read_file(str(document_id)))


@atomic()
def list_document_ids() -> list[uuid.UUID]:
    return list(db.session.scalars(sa.select(Document.id).order_by(Document.created_at)))


@atomic()
def is_discarded(document_id: uuid.UUID) -> bool:
    return not db.session.scalar(sa.select(sa.exists().where(Document.id == document_id)))


def reencrypt_file(document_id: uuid.UUID) -> bool:
    """Encrypt the file with the first key. Return False if that was unnecessary."""
    if is_discarded(document_id):
        return False
    store = get_gateways().document_store
    ciphertext = store.read_file(str(document_id))
    with suppress(InvalidToken):
        create_ciphers()[0].decrypt(ciphertext)
        return False
    write_file(document_id, decrypt_file(document_id, ciphertext))
    if is_discarded(document_id):
        # The sweep may have deleted the file between the read and the write.
        store.delete_file(str(document_id))
    return True


def complete_deletion(deletion: FileDeletion) -> None:
    get_gateways().document_store.delete_file(str(deletion.document_id))
    with atomic():
        db.session.delete(deletion)


def delete_due_files() -> None:
    FILE_DELETION_SWEEP.handle_rows(complete_deletion)
