"""The two uses of SECRET_KEY: account keys and token encryption."""

import base64
import hmac

from cryptography.fernet import Fernet
from pydantic import SecretStr


def derive_account_key(secret_key: SecretStr, provider_name: str, account_id: str) -> str:
    return _compute_hmac(secret_key, f"account:{provider_name}:{account_id}").hex()


def create_token_cipher(secret_key: SecretStr) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(_compute_hmac(secret_key, "token-encryption")))


def _compute_hmac(secret_key: SecretStr, message: str) -> bytes:
    return hmac.digest(secret_key.get_secret_value().encode(), message.encode(), "sha256")
