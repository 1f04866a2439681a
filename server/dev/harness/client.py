import time
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import cycle
from typing import Any

import requests
from requests.adapters import HTTPAdapter
from urllib3 import Retry

REQUEST_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class RequestRecord:
    method: str
    route: str
    milliseconds: float
    error: Exception | None


class ApiClient:
    """Sends requests to `api_urls` in turn, as a load balancer does, and raises for every failure."""

    def __init__(
        self,
        api_urls: Sequence[str],
        on_request: Callable[[RequestRecord], None] = lambda record: None,
        retry: Retry | int = 0,
    ) -> None:
        self._api_urls = cycle(api_urls)
        self.on_request = on_request
        self._session = requests.Session()
        self._session.trust_env = False
        self._session.mount("http://", HTTPAdapter(max_retries=retry))
        self.token: str | None = None

    def send_request(
        self, method: str, route: str, path: dict[str, Any] | None = None, **options: Any
    ) -> requests.Response:
        """`route` is a path of openapi.yaml, and `path` holds its parameters. `options` go to Requests."""
        url = next(self._api_urls) + route.format_map(path or {})
        headers = {"Authorization": f"Token {self.token}"} if self.token else {}
        request_error = None
        start = time.perf_counter()
        try:
            response = self._session.request(method, url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS, **options)
            if not response.ok:
                raise requests.HTTPError(f"{method} {route}: {response.status_code} {response.text}", response=response)
        except requests.RequestException as error:
            request_error = error
            raise
        finally:
            self.on_request(RequestRecord(method, route, (time.perf_counter() - start) * 1000, request_error))
        return response

    def fetch_json(self, route: str, path: dict[str, Any] | None = None, **query: Any) -> Any:
        return self.send_request("GET", route, path, params=query).json()
