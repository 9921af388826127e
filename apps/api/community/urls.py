from django.urls import path

from community.views import entries, moderation, reports

urlpatterns = [
    path("community", entries.EntryListView.as_view()),
    path("community/mine", entries.OwnEntryListView.as_view()),
    path("community/<uuid:id>", entries.EntryView.as_view()),
    path("community/<uuid:id>/report", reports.ReportView.as_view()),
    path("community/<uuid:id>/hide-author", reports.HideAuthorView.as_view()),
    path("community/hidden-authors", reports.HiddenAuthorListView.as_view()),
    path("community/hidden-authors/<uuid:id>", reports.HiddenAuthorView.as_view()),
    path("moderation", moderation.QueueView.as_view()),
    path("moderation/<uuid:id>/approve", moderation.ApprovalView.as_view()),
    path("moderation/<uuid:id>/reject", moderation.RejectionView.as_view()),
    path("moderation/<uuid:id>/remove", moderation.RemovalView.as_view()),
]
