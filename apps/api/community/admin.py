from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from community.models import ModerationDecision
from users.admin import ChangeOnlyAdmin


@admin.register(ModerationDecision)
class ModerationDecisionAdmin(ChangeOnlyAdmin):
    list_display = ("created_at", "entry", "status", "moderator", "reason")
    list_filter = ("status",)
    list_select_related = ("entry", "moderator")

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
