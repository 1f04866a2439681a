import pytest
from urllib3 import Retry

from dev.harness.client import ApiClient
from dev.harness.seller import Seller
from dev.harness.stack import open_stack
from tests.faults.fakes import FaultPoint

# The app repeats a request after a network error or a 5xx status, with the same ids.
RETRY_POLICY = Retry(total=120, allowed_methods=None, status_forcelist=[500, 503], backoff_factor=0.1, backoff_max=1)


@pytest.fixture(scope="session")
def stack():
    with open_stack("tests.faults.settings") as stack:
        stack.start_api()
        stack.start_worker(concurrency=2)
        stack.start_scheduler()
        yield stack


@pytest.fixture
def seller(stack):
    stack.wait_until_ready()
    return Seller(ApiClient(stack.api_urls, retry=RETRY_POLICY))


@pytest.fixture
def enable_fault(stack):
    return lambda name: FaultPoint(stack.directory, name).enable()
