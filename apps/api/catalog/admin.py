"""Lets operators add, credit and remove reference photos."""

from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from PIL import Image

from catalog.loader import get_catalog
from core.errors import ApiError
from media.images import decode_image
from media.models import ReferencePhoto
from media.reference_photos import store_reference_image
from media.store import delete_images


def list_taxon_choices() -> list[tuple[str, str]]:
    names = sorted(monograph.scientific_name for monograph in get_catalog().monographs.values())
    return [("", "Choose a taxon"), *((name, name) for name in names)]


class CreditForm(forms.ModelForm[ReferencePhoto]):
    scientific_name = forms.ChoiceField(choices=list_taxon_choices)

    class Meta:
        model = ReferencePhoto
        fields = ("scientific_name", "author", "licence", "source_page", "position")


class NewPhotoForm(CreditForm):
    photo = forms.FileField(help_text="JPEG, PNG or WebP. Its metadata is removed.")

    def clean_photo(self) -> Image.Image:
        try:
            return decode_image(self.cleaned_data["photo"])
        except ApiError as error:
            raise forms.ValidationError(str(error)) from error


@admin.register(ReferencePhoto)
class ReferencePhotoAdmin(admin.ModelAdmin[ReferencePhoto]):
    list_display = ("scientific_name", "author", "licence", "source_page", "position")
    search_fields = ("scientific_name", "author")

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **options: Any
    ) -> type[forms.ModelForm[ReferencePhoto]]:
        # Phones keep an image by its key, so a saved photo is replaced by adding a new one.
        options["form"] = NewPhotoForm if obj is None else CreditForm
        return super().get_form(request, obj, change, **options)

    def save_model(
        self, request: HttpRequest, obj: ReferencePhoto, form: Any, change: bool
    ) -> None:
        if not change:
            obj.image = store_reference_image(form.cleaned_data["photo"])
        obj.save()

    def delete_model(self, request: HttpRequest, obj: ReferencePhoto) -> None:
        delete_images([obj.image])

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[ReferencePhoto]) -> None:
        delete_images(photo.image for photo in queryset)
