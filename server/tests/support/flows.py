"""The steps that a seller takes, through the API. run_jobs() stands in for the workers."""

from pathlib import Path
from uuid import uuid4

from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile

from ai.taxonomy import View
from listings.models import Job
from listings.services.job_runner import run_job
from tests.support.clients import create_client, get_json
from tests.support.fake_ai import encode_test_photo

WHOLE_AND_LABEL = (View.WHOLE, View.LABEL)


def run_jobs():
    while job := Job.objects.filter(started_at=None).order_by("id").first():
        run_job(job.id, task_id=str(uuid4()))


def run_before(monkeypatch, target, method_name, action):
    """Run `action` at the start of the next call of a method, as a concurrent request would."""
    method = getattr(target, method_name)

    def call_method(*args):
        monkeypatch.setattr(target, method_name, method)
        action()
        return method(*args)

    monkeypatch.setattr(target, method_name, call_method)


def list_stored_files():
    return list(Path(settings.MEDIA_ROOT).rglob("*.jpg"))


def list_ids(objects):
    return [value["id"] for value in objects]


def create_batch(client):
    return get_json(client.post("/batches", {"id": uuid4()}))["id"]


def upload_photo(client, batch_id, content=None, photo_id=None, **fields):
    file = SimpleUploadedFile("photo.jpg", encode_test_photo() if content is None else content)
    body = {"file": file, "batchId": batch_id, "order": 0, **fields}
    return client.put(f"/photos/{photo_id or uuid4()}", body, format="multipart")


def upload_garments(client, garment_count=1, views=WHOLE_AND_LABEL):
    batch_id = create_batch(client)
    contents = [encode_test_photo(garment_index, view) for garment_index in range(garment_count) for view in views]
    for order, content in enumerate(contents):
        get_json(upload_photo(client, batch_id, content, order=order))
    return batch_id


def get_batch(client, batch_id):
    return get_json(client.get(f"/batches/{batch_id}"))


def group_batch(client, batch_id):
    get_json(client.post(f"/batches/{batch_id}/group"))
    run_jobs()
    return get_batch(client, batch_id)


def create_grouped_batch(client, garment_count=1, views=WHOLE_AND_LABEL):
    return group_batch(client, upload_garments(client, garment_count, views))


def request_generation(client, batch, **fields):
    return client.post(f"/batches/{batch['id']}/generate", {"itemIds": list_ids(batch["items"]), **fields})


def create_generating_item(client):
    return get_json(request_generation(client, create_grouped_batch(client)))["items"][0]


def create_ready_items(client, item_count=1, views=WHOLE_AND_LABEL):
    batch = create_grouped_batch(client, item_count, views)
    get_json(request_generation(client, batch))
    run_jobs()
    return get_batch(client, batch["id"])["items"]


def reload_item(client, item):
    return get_json(client.get(f"/items/{item['id']}"))


def edit_item(client, item, **fields):
    return get_json(client.patch(f"/items/{item['id']}", fields))


def reserve_push(client, item, prefix="", **fields):
    return client.post(f"{prefix}/items/{item['id']}/push", {"pushId": uuid4(), "currency": "EUR", **fields})


def report_push(client, reserved_item, outcome, prefix="", **fields):
    body = {"pushId": reserved_item["push"]["id"], "outcome": outcome, **fields}
    return client.post(f"{prefix}/items/{reserved_item['id']}/push/result", body)


def push_item(client, item, prefix=""):
    reserved_item = get_json(reserve_push(client, item, prefix))
    return get_json(report_push(client, reserved_item, "pushed", prefix, marketplaceDraftId="draft-1"))


def get_quota(client):
    return get_json(client.get("/quota"))


def purchase_plan(client, plan="starter", period="month"):
    return get_json(client.post("/purchases", {"receipt": f"{plan}:{period}:{uuid4()}"}))


def redeem_pairing_code(code):
    return create_client().post("/extension/pair", {"code": code, "name": "Chrome"})


def pair_extension(client):
    code = get_json(client.post("/pairing/code"))["code"]
    return create_client(get_json(redeem_pairing_code(code))["token"])
