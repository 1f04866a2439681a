import logging

from ai.local import LocalListingAI
from ai.studio import matting
from listings.services import warm_up


def test_worker_warm_up_completes_with_the_real_models(monkeypatch, caplog):
    monkeypatch.setattr(warm_up, "get_listing_ai", LocalListingAI)

    with caplog.at_level(logging.INFO):
        warm_up.warm_up_worker()

    assert "The models are loaded" in caplog.messages


def test_worker_warm_up_loads_the_matting_network(monkeypatch):
    monkeypatch.setattr(warm_up, "get_listing_ai", LocalListingAI)
    matting.load_session.cache_clear()

    warm_up.warm_up_worker()

    assert matting.load_session.cache_info().currsize == 1
