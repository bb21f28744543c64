"""Corrections to the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any

from apiflask import APIFlask

from cedo.core.schemas import ErrorResponse

ERROR_RESPONSE = {
    "description": "A refusal or a failure",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        AUTO_OPERATION_ID=True,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_SERVERS=False,
    )
    app.spec_processor(_correct_document)


def _correct_document(generated_document: Any) -> dict[str, Any]:
    # APIFlask repeats a nested schema under each parent, with the name `Parent.Nested`.
    text = re.sub(r'(#/components/schemas/)\w+\.(\w+")', r"\1\2", json.dumps(generated_document))
    document: dict[str, Any] = json.loads(text)
    schemas = {
        name.split(".")[-1]: {key: value for key, value in schema.items() if key != "$defs"}
        for name, schema in document["components"]["schemas"].items()
    }
    schemas["ErrorResponse"] = ErrorResponse.model_json_schema()
    document["components"]["schemas"] = dict(sorted(schemas.items()))

    for path_item in document["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = ERROR_RESPONSE
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return document
