from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from plans.entitlements import refresh_plan
from plans.models import PlanGrant, Subscription
from users.admin_base import ReadOnlyAdmin
from users.models import Profile


class NewGrantForm(forms.ModelForm[PlanGrant]):
    """Selects the account by address, because display names are not unique."""

    email = forms.EmailField(
        label="E-mail address", help_text="Its owner must have signed in once."
    )

    class Meta:
        model = PlanGrant
        fields = ("email", "plan", "last_day", "note")

    def clean_email(self) -> str:
        email: str = self.cleaned_data["email"].lower()
        profile = Profile.objects.filter(user__email=email).first()
        if profile is None:
            raise forms.ValidationError(f"No account has the address {email}.")
        self.instance.profile = profile
        return email


@admin.register(PlanGrant)
class PlanGrantAdmin(admin.ModelAdmin[PlanGrant]):
    list_display = ("profile__user__email", "plan", "last_day", "note")
    list_select_related = ("profile__user",)
    search_fields = ("profile__user__email", "note")
    ordering = ("-last_day",)

    def get_form(
        self,
        request: HttpRequest,
        obj: PlanGrant | None = None,
        change: bool = False,
        **kwargs: Any,
    ) -> type[forms.ModelForm[PlanGrant]]:
        if obj is None:
            kwargs["form"] = NewGrantForm
        return super().get_form(request, obj, change, **kwargs)

    def get_readonly_fields(self, request: HttpRequest, obj: PlanGrant | None = None) -> list[str]:
        return [] if obj is None else ["profile"]

    def save_model(self, request: HttpRequest, obj: PlanGrant, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        refresh_plan(obj.profile, is_new_payment=not change)

    def delete_model(self, request: HttpRequest, obj: PlanGrant) -> None:
        super().delete_model(request, obj)
        refresh_plan(obj.profile)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[PlanGrant]) -> None:
        for grant in queryset:
            self.delete_model(request, grant)


@admin.register(Subscription)
class SubscriptionAdmin(ReadOnlyAdmin):
    """Read-only: the stores decide a subscription's state."""

    fields = ("profile", "store", "product_id", "status", "expires_at", "will_renew", "reported_at")
    list_display = ("profile__user__email", "store", "product_id", "status", "expires_at")
    list_select_related = ("profile__user",)
    list_filter = ("store", "status")
    search_fields = ("profile__user__email",)
    ordering = ("-expires_at",)
