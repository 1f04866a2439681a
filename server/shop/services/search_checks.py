"""A check has three steps: a device claims the due searches, runs them on the marketplace, and reports the results."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from django.db.models import F
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.locking import lock_account
from accounts.models import User
from shop.choices import ShopTool
from shop.limits import MAX_MATCHES_PER_SEARCH, MAX_SEEN_LISTINGS_PER_SEARCH, SEARCH_CHECK_INTERVAL
from shop.models import SavedSearch, SearchMatch
from shop.services.usage import get_current_counter, increment_counter

# A listing reaches the marketplace's search index some time after its publication, and the two clocks can differ.
INDEXING_DELAY = timedelta(minutes=5)


def claim_due_searches(user: User) -> list[SavedSearch]:
    """Return the enabled searches that no device has claimed within SEARCH_CHECK_INTERVAL, longest unchecked first."""
    with lock_account(user.id) as account:
        now = timezone.now()
        counter = get_current_counter(account, ShopTool.ALERT_CHECK)
        due_searches = (
            SavedSearch.objects.filter(user=account, enabled=True)
            .exclude(claimed_at__gt=now - SEARCH_CHECK_INTERVAL)
            .order_by(F("last_checked_at").asc(nulls_first=True))
        )
        claimed_searches = list(due_searches[: counter.limit - counter.count])
        for search in claimed_searches:
            increment_counter(counter)
            search.claimed_at = now
            search.check_id = uuid4()
            search.save(update_fields=["claimed_at", "check_id"])
    return claimed_searches


def record_search_results(
    user: User, search_id: UUID, *, check_id: UUID, listings: list[SearchMatch]
) -> list[SearchMatch]:
    """Return the listings to notify, newest first. A first check returns none, and so does a repeated or stale one."""
    with lock_account(user.id):
        search = get_object_or_404(SavedSearch, user=user, id=search_id)
        if search.check_id != check_id or not search.enabled:
            return []

        is_first_check = search.baseline_at is None
        new_matches = _select_new_matches(search, listings)
        search.check_id = None
        search.last_checked_at = timezone.now()
        search.baseline_at = search.baseline_at or search.last_checked_at - INDEXING_DELAY
        if new_matches:
            _mark_as_seen(search, new_matches)
            _store_matches(search, new_matches)
        search.save()
    return [] if is_first_check else new_matches


def _select_new_matches(search: SavedSearch, listings: list[SearchMatch]) -> list[SearchMatch]:
    new_matches = {
        listing.listing_id: listing
        for listing in listings
        if listing.listing_id not in search.seen_listings
        and (search.baseline_at is None or listing.listed_at > search.baseline_at)
    }
    return sorted(new_matches.values(), key=lambda match: match.listed_at, reverse=True)


def _mark_as_seen(search: SavedSearch, new_matches: list[SearchMatch]) -> None:
    """Keep the newest ids. The baseline moves past the evicted ones, so that they never count as new again."""
    search.last_seen_item_id = new_matches[0].listing_id
    timestamps = search.seen_listings | {match.listing_id: match.listed_at.timestamp() for match in new_matches}
    entries = sorted(timestamps.items(), key=lambda entry: entry[1], reverse=True)
    search.seen_listings = dict(entries[:MAX_SEEN_LISTINGS_PER_SEARCH])
    if search.baseline_at and len(entries) > MAX_SEEN_LISTINGS_PER_SEARCH:
        _, evicted_timestamp = entries[MAX_SEEN_LISTINGS_PER_SEARCH]
        search.baseline_at = max(search.baseline_at, datetime.fromtimestamp(evicted_timestamp, UTC))


def _store_matches(search: SavedSearch, new_matches: list[SearchMatch]) -> None:
    search.matches.add(*new_matches[:MAX_MATCHES_PER_SEARCH], bulk=False)
    SearchMatch.objects.filter(id__in=search.matches.all()[MAX_MATCHES_PER_SEARCH:]).delete()
