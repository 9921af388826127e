from django.contrib import admin

from users.models import User

admin.site.site_header = "Mizizi"


@admin.register(User)
class UserAdmin(admin.ModelAdmin[User]):
    fields = ("email", "is_active", "is_staff", "groups")
    readonly_fields = ("email",)
    list_display = ("email", "is_active", "is_staff")
    search_fields = ("email__exact",)
