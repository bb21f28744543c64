from cedo.core.tasks import PeriodicTask

PERIODIC_TASKS: list[PeriodicTask] = []
