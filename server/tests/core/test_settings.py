import os
import re
import subprocess
import sys

import pytest

from cedo.core.settings import load_settings
from dev.services import SERVER_DIRECTORY


def test_missing_settings_stop_gunicorn_with_their_names():
    result = subprocess.run(
        [sys.executable, "-m", "gunicorn", "--bind=127.0.0.1:0"],
        cwd=SERVER_DIRECTORY,
        env={"PATH": os.environ["PATH"]},
        capture_output=True,
        text=True,
        timeout=120,
    )

    assert result.returncode == 3
    assert re.search(r"DATABASE_URL .* REDIS_URL .* SECRET_KEY ", result.stderr)


@pytest.mark.parametrize(
    ("name", "value", "expected_problem"),
    [
        ("SECRET_KEY", "short", "SECRET_KEY (Value should have at least 32"),
        ("PUBLIC_URL", "cedo.example.com", "PUBLIC_URL (String should match"),
        (
            "DATABASE_URL",
            "mysql://cedo:password@database/cedo",
            "DATABASE_URL (String should match",
        ),
    ],
)
def test_invalid_setting_is_named_without_its_value(
    monkeypatch, capsys, name, value, expected_problem
):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit):
        load_settings()

    message = capsys.readouterr().err
    assert expected_problem in message
    assert value not in message
