"""openapi.yaml, and a valid request for each of its operations. Tests that walk it cover a new route at once."""

from pathlib import Path

import yaml

SCHEMA = yaml.load((Path(__file__).parents[2] / "openapi.yaml").read_bytes(), yaml.CSafeLoader)
PATHS = SCHEMA["paths"]
# Django's test client does not reach /events, which test_event_stream.py covers.
OPERATIONS = [(method, path) for path in PATHS if path != "/events" for method in PATHS[path]]

# The populated account has one object of each kind, and all of them have this id.
OBJECT_ID = "7f3a0000-0000-4000-8000-000000000001"
PATH_PARAMETERS = {"id": OBJECT_ID, "shop_id": "shop-1", "listing_id": "1"}
# Strings for which the server has stricter rules than the schema can state, by their name or format.
VALID_STRINGS = {
    "code": "ABC234",
    "currency": "EUR",
    "cursor": "",
    "date-time": "2026-01-01T12:00:00Z",
    "decimal": "12.50",
    "email": "seller@example.com",
    "language": "fr",
    "listingLanguage": "fr",
    "receipt": "pro:year:1",
    "sellerLanguage": "fr",
    "timeZone": "Europe/Paris",
    "token": "link-token",
    "uuid": OBJECT_ID,
}


def is_extension_path(path):
    return path.startswith("/extension/")


def build_valid_fields(method, path):
    """Return every field of the operation's body, or else of its query."""
    operation = PATHS[path][method]
    if "requestBody" in operation:
        [content] = operation["requestBody"]["content"].values()
        return build_valid_value(content["schema"])
    query = {value["name"]: value["schema"] for value in operation.get("parameters", []) if value["in"] == "query"}
    return build_valid_value({"properties": query})


def build_valid_value(schema, name=None):
    match schema:
        case {"$ref": reference} | {"allOf": [{"$ref": reference}]}:
            return build_valid_value(SCHEMA["components"]["schemas"][reference.rpartition("/")[2]])
        case {"properties": properties}:
            return {key: build_valid_value(value, key) for key, value in properties.items() if key != "file"}
        case {"items": item_schema}:
            return [build_valid_value(item_schema)]
        case {"enum": [first_value, *_]}:
            return first_value
        case {"type": "boolean"}:
            return True
        case {"type": "integer"}:
            return schema.get("minimum", 1)
        case _:
            return VALID_STRINGS.get(name, VALID_STRINGS.get(schema.get("format"), "1"))
