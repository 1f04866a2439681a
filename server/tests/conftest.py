import pytest

from accounts.models import User
from api.rate_limits import get_rate_limiter
from listings.services.listing_ai import get_listing_ai
from tests.support.clients import create_client, create_session_client
from tests.support.flows import create_ready_items, pair_extension


@pytest.fixture
def server(db, settings, tmp_path):
    """An empty database, media directory and rate limiter."""
    settings.MEDIA_ROOT = tmp_path / "media"
    get_rate_limiter().storage.reset()


@pytest.fixture
def user(server):
    return User.objects.create(email="seller@example.com")


@pytest.fixture
def anonymous_client(server):
    return create_client()


@pytest.fixture
def api_client(user):
    return create_session_client(user)


@pytest.fixture
def other_client(server):
    return create_session_client(User.objects.create(email="other@example.com"))


@pytest.fixture
def extension_client(api_client):
    return pair_extension(api_client)


@pytest.fixture
def ready_item(api_client):
    """A generated item with a whole view and a label photo."""
    return create_ready_items(api_client)[0]


@pytest.fixture
def fake_ai():
    return get_listing_ai()
