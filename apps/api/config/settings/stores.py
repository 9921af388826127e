"""Settings of the App Store and Google Play. `docs/billing.md` describes the variables."""

from config.settings.environment import env

# The iOS bundle identifier and the Android package name.
APPLICATION_ID = env.str("APPLICATION_ID", default="app.mizizi")

# A store without its file refuses every receipt.
APPLE_ROOT_CERTIFICATE_PATH = env.str("APPLE_ROOT_CERTIFICATE_PATH", default="")
GOOGLE_SERVICE_ACCOUNT_PATH = env.str("GOOGLE_SERVICE_ACCOUNT_PATH", default="")
GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"

# Apple's sandbox and Google's licence testers, who pay nothing.
ACCEPT_TEST_PURCHASES = env.bool("ACCEPT_TEST_PURCHASES", default=False)

# Dotted paths of functions. They are not read from the environment, so production cannot select
# a fake.
RECEIPT_VERIFIERS = {
    "apple": "plans.stores.apple.verify_receipt",
    "google": "plans.stores.google.verify_receipt",
}
