from apiflask import APIBlueprint

blueprint = APIBlueprint("payments", __name__)
