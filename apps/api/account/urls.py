from django.urls import path

from account.views import passkeys
from account.views.profile import ProfileView
from account.views.sign_in import CodeRequestView, CodeVerificationView, SignOutView
from account.views.subscriptions import ReceiptVerificationView

urlpatterns = [
    path("auth/code/request", CodeRequestView.as_view()),
    path("auth/code/verify", CodeVerificationView.as_view()),
    path("auth/passkey/register/options", passkeys.RegistrationOptionsView.as_view()),
    path("auth/passkey/register", passkeys.RegistrationView.as_view()),
    path("auth/passkey/login/options", passkeys.LoginOptionsView.as_view()),
    path("auth/passkey/login", passkeys.LoginView.as_view()),
    path("auth/signout", SignOutView.as_view()),
    path("me", ProfileView.as_view()),
    path("me/passkeys", passkeys.PasskeyListView.as_view()),
    path("me/passkeys/<uuid:id>", passkeys.PasskeyView.as_view()),
    path("subscriptions/verify", ReceiptVerificationView.as_view()),
    path(".well-known/apple-app-site-association", passkeys.serve_apple_association),
    path(".well-known/assetlinks.json", passkeys.serve_android_association),
]
