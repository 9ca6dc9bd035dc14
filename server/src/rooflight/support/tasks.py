from datetime import timedelta

from rooflight.support.service import (
    MAIL_REPORT_TASK,
    delete_orphaned_attachments,
    enqueue_due_reports,
    mail_report,
)
from rooflight.task_definition import TaskDefinition

TASK_DEFINITIONS = [
    TaskDefinition(MAIL_REPORT_TASK, mail_report),
    TaskDefinition("support.enqueue_due_reports", enqueue_due_reports, timedelta(minutes=2)),
    TaskDefinition(
        "support.delete_orphaned_attachments", delete_orphaned_attachments, timedelta(minutes=10)
    ),
]
