import asyncio

import pytest
from sqlalchemy import delete

from rooflight.devices.models import Device
from rooflight.support.service import (
    ORPHAN_MINIMUM_AGE,
    RETRY_INTERVAL,
    delete_orphaned_attachments,
    enqueue_due_reports,
    mail_report,
)


@pytest.fixture
def send_report(post_report, task_queue, resources):
    async def send_report(*arguments, **fields):
        (await post_report(*arguments, **fields)).raise_for_status()
        await task_queue.run_tasks(resources)

    return send_report


@pytest.fixture
def mail_due_reports(task_queue, resources):
    async def mail_due_reports():
        await enqueue_due_reports(resources)
        await task_queue.run_tasks(resources)

    return mail_due_reports


async def test_support_receives_the_message_and_details(send_report, smtp_handler):
    await send_report("La multa no es mía.", "versión 1".encode(), topic="checkResult")

    [message] = smtp_handler.messages
    assert smtp_handler.recipients == ["support@example.com"]
    assert "checkResult" in message["Subject"]
    assert "La multa no es mía." in message.get_body().get_content()
    assert [part.get_content() for part in message.iter_attachments()] == ["versión 1"]


async def test_reply_address_becomes_reply_to(send_report, smtp_handler):
    await send_report(replyAddress=" maria@Example.com ")

    assert smtp_handler.messages[0]["Reply-To"] == "maria@example.com"


@pytest.mark.parametrize(
    "reply_address", ["=?utf-8?q?a=0D=0ABcc=3A_other?=@example.com", "maría@example.com"]
)
async def test_address_that_is_unsafe_in_a_header_is_only_in_the_body(
    send_report, smtp_handler, reply_address
):
    await send_report(replyAddress=reply_address)

    [message] = smtp_handler.messages
    assert "Reply-To" not in message
    assert reply_address in message.get_content()


async def test_message_cannot_add_a_header_or_recipient(send_report, smtp_handler):
    await send_report("Bcc: other@example.com\r\n\r\n.\r\nRCPT TO:<other@example.com>")

    [message] = smtp_handler.messages
    assert smtp_handler.recipients == ["support@example.com"]
    assert "other@example.com" not in "".join(message.values())
    assert "RCPT TO:<other@example.com>" in message.get_content()


async def test_mailed_report_and_file_are_deleted(send_report, count_reports, list_stored_files):
    await send_report(details=b"details")

    assert (await count_reports(), list_stored_files()) == (0, [])


async def test_report_is_kept_while_smtp_is_unreachable(
    send_report, smtp_server, count_reports, list_stored_files
):
    smtp_server.close()

    await send_report(details=b"details")

    assert (await count_reports(), len(list_stored_files())) == (1, 1)


@pytest.mark.parametrize("smtp_security", ["starttls"])
async def test_report_is_not_sent_when_the_server_lacks_starttls(
    send_report, smtp_handler, count_reports, smtp_security
):
    await send_report()

    assert (smtp_handler.messages, await count_reports()) == ([], 1)


@pytest.mark.parametrize(
    ("elapsed_time", "expected_count"), [(RETRY_INTERVAL / 2, 0), (RETRY_INTERVAL, 1)]
)
async def test_refused_mail_is_retried_after_the_interval(
    send_report, mail_due_reports, smtp_handler, clock, elapsed_time, expected_count
):
    smtp_handler.reply = "451 Try again later"
    await send_report()
    smtp_handler.reply = "250 OK"
    clock.advance_time(elapsed_time)

    await mail_due_reports()

    assert len(smtp_handler.messages) == expected_count


async def test_report_is_mailed_after_its_task_is_lost(
    post_report, mail_due_reports, smtp_handler, task_queue
):
    await post_report()
    task_queue.tasks.clear()

    await mail_due_reports()

    assert len(smtp_handler.messages) == 1


async def test_concurrent_workers_mail_a_report_once(post_report, resources, smtp_handler):
    report_id = (await post_report()).json()["id"]

    await asyncio.gather(mail_report(resources, report_id), mail_report(resources, report_id))

    assert len(smtp_handler.messages) == 1


async def test_report_whose_file_is_missing_is_mailed_with_a_note(
    post_report, mail_due_reports, smtp_handler, list_stored_files
):
    await post_report(details=b"details")
    list_stored_files()[0].unlink()

    await mail_due_reports()

    assert "details file was not found" in smtp_handler.messages[0].get_content()


@pytest.mark.parametrize(
    ("file_age", "expected_count"), [(ORPHAN_MINIMUM_AGE / 2, 1), (ORPHAN_MINIMUM_AGE * 2, 0)]
)
async def test_file_of_a_deleted_device_is_removed_after_the_minimum_age(
    post_report, resources, clock, list_stored_files, file_age, expected_count
):
    await post_report(details=b"details")
    async with resources.session_factory.begin() as session:
        await session.execute(delete(Device))
    clock.advance_time(file_age)

    await delete_orphaned_attachments(resources)

    assert len(list_stored_files()) == expected_count


async def test_orphan_deletion_keeps_pending_and_unrelated_files(
    post_report, resources, settings, clock, list_stored_files
):
    await post_report(details=b"details")
    (settings.attachment_directory / "notes.txt").touch()
    clock.advance_time(ORPHAN_MINIMUM_AGE * 2)

    await delete_orphaned_attachments(resources)

    assert len(list_stored_files()) == 2
