from django.urls import path

from plans.views import AppleNotificationView, PlanListView

urlpatterns = [
    path("plans", PlanListView.as_view()),
    path("subscriptions/apple/notifications", AppleNotificationView.as_view()),
]
