from django.urls import path

from plans.views import PlanListView

urlpatterns = [
    path("plans", PlanListView.as_view()),
]
