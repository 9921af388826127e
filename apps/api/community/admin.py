from django.contrib import admin

from community.models import ModerationDecision
from users.admin_base import ReadOnlyAdmin


@admin.register(ModerationDecision)
class ModerationDecisionAdmin(ReadOnlyAdmin):
    list_display = ("created_at", "entry", "status", "moderator", "reason")
    list_filter = ("status",)
    list_select_related = ("entry", "moderator")
