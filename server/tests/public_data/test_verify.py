import asyncio

import pytest

from rooflight.public_data.soda.datasets import DATASETS, FHV_DRIVERS, MEDALLIONS, TICKETS
from rooflight.public_data.verify import main


@pytest.fixture
def run_command(source_url, monkeypatch, capsys):
    monkeypatch.setenv("NYC_OPEN_DATA_URL", source_url)
    monkeypatch.setenv("NYS_OPEN_DATA_URL", source_url)

    def run_main():
        with pytest.raises(SystemExit) as raised:
            main()
        return raised.value.code, capsys.readouterr().out

    return lambda: asyncio.to_thread(run_main)


async def test_healthy_portals_pass(run_command):
    exit_code, output = await run_command()

    assert exit_code == 0
    assert [line.split()[0] for line in output.splitlines()] == ["ok"] * len(DATASETS)


async def test_missing_column_is_named(source, run_command):
    source.tables[TICKETS].columns.remove("amount_due")

    exit_code, output = await run_command()

    assert exit_code == 1
    assert "nc67-uf89: cannot select amount_due" in output


async def test_stale_list_fails(source, run_command):
    source.tables[FHV_DRIVERS].age_days = 9

    exit_code, output = await run_command()

    assert exit_code == 1
    assert "more than 5 days old" in output


async def test_date_column_with_another_meaning_fails(source, run_command):
    source.tables[MEDALLIONS].update_rows({"type": "MEDALLION"})

    exit_code, output = await run_command()

    assert exit_code == 1
    assert "rhe8-mgbb: column type holds no dates" in output
