import pytest

from rooflight.support.schemas import MAX_DETAILS_BYTES, MAX_MESSAGE_LENGTH


async def test_report_at_both_size_limits_is_accepted(post_report, count_reports):
    response = await post_report("🚕" * MAX_MESSAGE_LENGTH, b"x" * MAX_DETAILS_BYTES)

    assert response.status_code == 202
    assert await count_reports() == 1


async def test_crlf_line_ending_counts_as_one_character(post_report):
    response = await post_report("x\r\n" * (MAX_MESSAGE_LENGTH // 2))

    assert response.status_code == 202


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("message", ""),
        ("message", " \n "),
        pytest.param("message", "x" * (MAX_MESSAGE_LENGTH + 1), id="message-too-long"),
        ("replyAddress", "maria"),
        ("replyAddress", "maria@example.com\r\nBcc: other@example.com"),
        ("topic", "billing\r\nBcc: other@example.com"),
        ("details", b"\xff\xd8\xff\xe0"),
    ],
)
async def test_invalid_field_is_refused_by_name(post_report, count_reports, field, value):
    response = await post_report(**{field: value})

    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")
    assert field in response.json()["message"]
    assert await count_reports() == 0


async def test_oversized_details_file_is_refused_and_not_stored(post_report, list_stored_files):
    response = await post_report(details=b"x" * (MAX_DETAILS_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "payloadTooLarge")
    assert list_stored_files() == []


async def test_blank_reply_address_is_accepted(post_report):
    assert (await post_report(replyAddress=" ")).status_code == 202


async def test_message_with_a_nul_character_is_accepted(post_report):
    assert (await post_report("before\0after")).status_code == 202


async def test_uploaded_filename_does_not_affect_the_path(post_report, settings, list_stored_files):
    response = await post_report(details=("../outside.txt", b"details"))

    expected_path = settings.attachment_directory / f"{response.json()['id']}.report.txt"
    assert list_stored_files() == [expected_path]


@pytest.mark.parametrize("mailer", [None])
async def test_report_is_refused_without_smtp_settings(post_report, count_reports, mailer):
    response = await post_report()

    assert (response.status_code, response.json()["code"]) == (503, "notConfigured")
    assert await count_reports() == 0
