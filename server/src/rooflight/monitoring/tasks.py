from datetime import timedelta

from celery.schedules import crontab

from rooflight.monitoring.baselines import RETRY_BASELINES_TASK, retry_baselines
from rooflight.monitoring.daily_run import CHECK_BATCH_TASK, check_batch, dispatch_daily_run
from rooflight.monitoring.retention import delete_expired_data
from rooflight.monitoring.summary import log_run_summary
from rooflight.task_definition import TaskDefinition

TASK_DEFINITIONS = [
    TaskDefinition("monitoring.dispatch_daily_run", dispatch_daily_run, timedelta(minutes=1)),
    TaskDefinition(CHECK_BATCH_TASK, check_batch),
    TaskDefinition(RETRY_BASELINES_TASK, retry_baselines, timedelta(minutes=2)),
    TaskDefinition("monitoring.log_run_summary", log_run_summary, crontab(hour=7, minute=5)),
    TaskDefinition(
        "monitoring.delete_expired_data", delete_expired_data, crontab(hour=4, minute=0)
    ),
]
