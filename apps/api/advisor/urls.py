from django.urls import path

from advisor.views import MessageListView, ThreadListView, ThreadView

urlpatterns = [
    path("threads", ThreadListView.as_view()),
    path("threads/<uuid:id>", ThreadView.as_view()),
    path("threads/<uuid:id>/messages", MessageListView.as_view()),
]
