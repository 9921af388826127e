from django.urls import path

from media.views import ImageUploadView, ImageView

urlpatterns = [
    path("media", ImageUploadView.as_view()),
    path("media/<uuid:key>", ImageView.as_view()),
]
