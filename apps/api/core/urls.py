from django.urls import path

from core.views import LivenessView, ReadinessView

urlpatterns = [
    path("health/live", LivenessView.as_view()),
    path("health/ready", ReadinessView.as_view()),
]
