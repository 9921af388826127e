from django.urls import path

from account.views.profile import ProfileView
from account.views.sign_in import CodeRequestView, CodeVerificationView, SignOutView

urlpatterns = [
    path("auth/code/request", CodeRequestView.as_view()),
    path("auth/code/verify", CodeVerificationView.as_view()),
    path("auth/signout", SignOutView.as_view()),
    path("me", ProfileView.as_view()),
]
