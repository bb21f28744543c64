"""The operations of openapi.json, for tests that must cover every route."""

import json
from dataclasses import dataclass

from dev.openapi import OPENAPI_PATH

DOCUMENT = json.loads(OPENAPI_PATH.read_bytes())


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method.upper()} {self.path}"

    def list_inputs(self):
        """Return the (location, name, schema) of each parameter and body property."""
        parameters = self.definition.get("parameters", [])
        inputs = [(item["in"], item["name"], item["schema"]) for item in parameters]
        if request_body := self.definition.get("requestBody"):
            reference = request_body["content"]["application/json"]["schema"]["$ref"]
            properties = DOCUMENT["components"]["schemas"][reference.split("/")[-1]]["properties"]
            inputs += [("body", name, schema) for name, schema in properties.items()]
        return inputs

    def list_id_names(self):
        return [
            name
            for location, name, schema in self.list_inputs()
            if location == "path" or '"uuid"' in json.dumps(schema)
        ]

    def send_request(self, client, values, **options):
        """Send those `values` that are inputs of the operation, each in its location."""
        values_by_location = {"path": {}, "query": {}, "body": {}}
        for location, name, _ in self.list_inputs():
            if name in values:
                values_by_location[location][name] = values[name]
        return client.open(
            self.path.format(**values_by_location["path"]),
            method=self.method,
            query_string=values_by_location["query"],
            json=values_by_location["body"],
            **options,
        )


OPERATIONS = [
    Operation(method, path, definition)
    for path, path_item in DOCUMENT["paths"].items()
    for method, definition in path_item.items()
]
