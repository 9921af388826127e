from uuid import uuid4

from django.db import models

from users.models import Plan, Profile


class Resource(models.TextChoices):
    SCANS = "scans"
    QUERIES = "queries"


class Usage(models.Model):
    """A profile's counters. Trial counters never reset; the others belong to one paid period."""

    profile = models.OneToOneField(
        Profile, on_delete=models.CASCADE, primary_key=True, related_name="usage"
    )
    trial_scans_used = models.PositiveIntegerField(default=0)
    trial_queries_used = models.PositiveIntegerField(default=0)
    scans_used = models.PositiveIntegerField(default=0)
    queries_used = models.PositiveIntegerField(default=0)
    period_start = models.DateField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Usage of {self.profile_id}"


class Reservation(models.Model):
    """One unit of quota held for a running job. It stops counting at `expires_at`."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="+")
    resource = models.CharField(max_length=16, choices=Resource)
    idempotency_key = models.UUIDField()
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["profile", "resource", "idempotency_key"], name="one_reservation_per_key"
            )
        ]

    def __str__(self) -> str:
        return str(self.id)


class Store(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class SubscriptionStatus(models.TextChoices):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class Subscription(models.Model):
    """The latest that a store has reported about one subscription."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="subscriptions")
    store = models.CharField(max_length=16, choices=Store)
    # Apple's `originalTransactionId`, or Google's purchase token.
    purchase_id = models.TextField()
    # Google's `linkedPurchaseToken`: the purchase that a change of plan replaced.
    replaced_purchase_id = models.TextField(blank=True, db_index=True)
    product_id = models.CharField(max_length=100)
    status = models.CharField(max_length=16, choices=SubscriptionStatus)
    expires_at = models.DateTimeField()
    will_renew = models.BooleanField()
    needs_acknowledgement = models.BooleanField(default=False)
    purchased_at = models.DateTimeField()
    reported_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "purchase_id"], name="one_row_per_purchase")
        ]

    def __str__(self) -> str:
        return f"{self.product_id} ({self.store})"


class PlanGrant(models.Model):
    """A paid plan that an operator gives without a store, such as for an invoice."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    profile = models.ForeignKey(Profile, on_delete=models.CASCADE, related_name="plan_grants")
    plan = models.CharField(
        max_length=16, choices=[(plan.value, plan.label) for plan in Plan if plan != Plan.TRIAL]
    )
    last_day = models.DateField(help_text="The plan applies until the end of this day, in UTC.")
    note = models.CharField(max_length=200, blank=True, help_text="For example, an invoice number.")

    def __str__(self) -> str:
        return f"{self.get_plan_display()} until {self.last_day}"


class AppleNotification(models.Model):
    """The `notificationUUID` of a processed notification."""

    id = models.UUIDField(primary_key=True)
    received_at = models.DateTimeField(auto_now_add=True, db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class RevokedTransaction(models.Model):
    """A refunded Apple transaction, whose earlier signed copy would still verify.

    It names no account, so the refund holds after the buyer's account is deleted.
    """

    transaction_digest = models.CharField(max_length=64, primary_key=True)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.transaction_digest
