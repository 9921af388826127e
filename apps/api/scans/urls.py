from django.urls import path

from scans.views import ScanDeletionListView, ScanListView, ScanView

urlpatterns = [
    path("scans", ScanListView.as_view()),
    path("scans/deletions", ScanDeletionListView.as_view()),
    path("scans/<uuid:id>", ScanView.as_view()),
]
