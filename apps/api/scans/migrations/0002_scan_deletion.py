import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("scans", "0001_initial"),
        ("users", "0002_passkey"),
    ]

    operations = [
        migrations.CreateModel(
            name="ScanDeletion",
            fields=[
                ("scan_id", models.UUIDField(primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "profile",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="scan_deletions",
                        to="users.profile",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["profile", "-created_at"], name="deletions_by_profile")
                ],
            },
        ),
    ]
