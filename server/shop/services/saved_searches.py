from typing import Any
from uuid import UUID

from django.http import Http404
from django.utils import timezone

from accounts.locking import lock_account
from accounts.models import User
from api.errors import ApiError, ErrorCode
from shop.limits import MAX_SAVED_SEARCHES_PER_ACCOUNT
from shop.models import SavedSearch

CRITERIA_NAMES = ("keywords", "brand", "size", "max_price")


def save_search(user: User, search_id: UUID, *, enabled: bool, **criteria: Any) -> SavedSearch:
    """Create or replace a search. An omitted criterion is null."""
    with lock_account(user.id):
        search, is_new = SavedSearch.objects.get_or_create(id=search_id, defaults={"user": user})
        if search.user_id != user.id:
            raise Http404
        if is_new and SavedSearch.objects.filter(user=user).count() > MAX_SAVED_SEARCHES_PER_ACCOUNT:
            message = f"An account has at most {MAX_SAVED_SEARCHES_PER_ACCOUNT} saved searches."
            raise ApiError(ErrorCode.SAVED_SEARCH_LIMIT_REACHED, message)

        if any(getattr(search, name) != criteria.get(name) for name in CRITERIA_NAMES):
            _replace_criteria(search, criteria)
        elif enabled and not search.enabled and search.baseline_at:
            # What was listed while the search was off raises no notification.
            search.baseline_at = timezone.now()
        search.enabled = enabled
        search.save()
    return search


def delete_search(user: User, search_id: UUID) -> None:
    with lock_account(user.id):
        SavedSearch.objects.filter(user=user, id=search_id).delete()


def _replace_criteria(search: SavedSearch, criteria: dict[str, Any]) -> None:
    """Start again like a new search: it is due at once, and its next check sets the baseline."""
    for name in CRITERIA_NAMES:
        setattr(search, name, criteria.get(name))
    search.claimed_at = search.last_checked_at = search.baseline_at = None
    search.check_id = search.last_seen_item_id = None
    search.seen_listings = {}
    search.matches.all().delete()
