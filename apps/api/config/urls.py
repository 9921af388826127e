from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("core.urls")),
    path("", include("account.urls")),
    path("", include("plans.urls")),
    path("", include("media.urls")),
    path("", include("catalog.urls")),
    path("", include("scans.urls")),
    path("", include("advisor.urls")),
    path("", include("community.urls")),
]

handler400 = "core.exception_handler.handle_bad_request"
handler404 = "core.exception_handler.handle_not_found"
handler500 = "core.exception_handler.handle_server_error"
