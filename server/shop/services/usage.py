"""Daily limits. Callers that change a counter hold the account's lock."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import F
from django.utils import timezone

from accounts.models import User
from api.errors import ApiError, ErrorCode
from shop.choices import ShopTool
from shop.models import UsageCounter, WritePermit

ONE_DAY = timedelta(days=1)


class DailyLimitError(ApiError):
    def __init__(self, counter: UsageCounter) -> None:
        super().__init__(ErrorCode.DAILY_LIMIT_REACHED, f"{counter.tool} is limited to {counter.limit} a day.")


def get_current_counter(user: User, tool: ShopTool) -> UsageCounter:
    """Return today's counter, which is unsaved until its first use."""
    now = timezone.now()
    latest_counter = UsageCounter.objects.filter(user=user, tool=tool).order_by("date").last()
    if latest_counter and now < latest_counter.resets_at:
        return latest_counter

    time_zone = ZoneInfo(user.time_zone)
    date = now.astimezone(time_zone).date()
    if latest_counter:
        # After a move to the west, the local date can be one whose limit is already spent.
        date = max(date, latest_counter.date + ONE_DAY)
    return UsageCounter(user=user, tool=tool, date=date, resets_at=datetime.combine(date + ONE_DAY, time(), time_zone))


def increment_counter(counter: UsageCounter) -> None:
    if counter.count >= counter.limit:
        raise DailyLimitError(counter)
    counter.count += 1
    counter.save()


def acquire_permit(user: User, tool: ShopTool, key: UUID) -> None:
    """Count the write `key` against today's limit, unless it already counts. Raise DailyLimitError at the limit."""
    counter = get_current_counter(user, tool)
    if counter.pk and WritePermit.objects.filter(counter=counter, key=key).exists():
        return
    increment_counter(counter)
    WritePermit.objects.create(counter=counter, key=key)


def release_permit(user: User, tool: ShopTool, key: UUID) -> None:
    """Stop counting the write `key`, which the marketplace did not store."""
    permits = WritePermit.objects.filter(counter__user=user, counter__tool=tool, key=key)
    UsageCounter.objects.filter(id__in=permits.values("counter")).update(count=F("count") - 1)
    permits.delete()
