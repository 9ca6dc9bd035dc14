from datetime import timedelta

from rooflight.alerts.delivery import DELIVER_PUSHES_TASK, deliver_pushes
from rooflight.task_definition import TaskDefinition

TASK_DEFINITIONS = [TaskDefinition(DELIVER_PUSHES_TASK, deliver_pushes, timedelta(minutes=1))]
