"""Settings of passkeys. `docs/accounts.md` describes the variables."""

from config.settings.environment import env

# The domain that passkeys belong to. It serves the two association files of this API.
PASSKEY_RP_ID = env.str("PASSKEY_RP_ID", default="")
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", default="")
# SHA-256 fingerprints of the Android signing certificates, in hexadecimal with colons.
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
PASSKEY_BROWSER_ORIGINS: list[str] = []
