from apiflask import APIBlueprint

blueprint = APIBlueprint("stay_payments", __name__)
