"""Accounts are created by signing in, and erased at their owner's request."""

from django.contrib import admin

from users.admin_base import ChangeOnlyAdmin
from users.admin_login import RateLimitedLoginForm
from users.models import Profile, User

admin.site.site_header = "Mizizi"
admin.site.login_form = RateLimitedLoginForm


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
