from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from users.models import Profile, User

admin.site.site_header = "Mizizi"


class ChangeOnlyAdmin(admin.ModelAdmin[Any]):
    """Accounts are created by signing in, and erased by their owner's request."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


@admin.register(User)
class UserAdmin(ChangeOnlyAdmin):
    fields = ("email", "is_active")
    readonly_fields = ("email",)
    list_display = ("email", "is_active", "is_staff")
    search_fields = ("email",)
    ordering = ("email",)


@admin.register(Profile)
class ProfileAdmin(ChangeOnlyAdmin):
    """Operators appoint a moderator by changing `role`."""

    fields = ("user", "display_name", "role", "plan", "plan_expires_at", "created_at")
    readonly_fields = ("user", "plan", "plan_expires_at", "created_at")
    list_display = ("user", "display_name", "role", "plan")
    list_filter = ("role", "plan")
    search_fields = ("user__email", "display_name")
    ordering = ("user__email",)
