"""What a store reports about a subscription, in the same terms for both stores."""

from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from core.errors import ApiError, ErrorCode
from plans.models import Store, SubscriptionStatus


@dataclass(frozen=True)
class Purchase:
    store: Store
    purchase_id: str
    product_id: str
    status: SubscriptionStatus
    expires_at: datetime
    will_renew: bool
    # These two order the reports about one `purchase_id`, which can arrive in any order.
    purchased_at: datetime
    reported_at: datetime
    # The profile id that the app attached to the purchase.
    account_token: str = ""
    replaced_purchase_id: str = ""
    needs_acknowledgement: bool = False

    @property
    def is_in_force(self) -> bool:
        return self.status != SubscriptionStatus.EXPIRED and self.expires_at > timezone.now()


def create_receipt_error(detail: str) -> ApiError:
    return ApiError(ErrorCode.INVALID_RECEIPT, detail)
