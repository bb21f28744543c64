import os

import pytest

from cedo.core.settings import load_settings


def test_missing_settings_stop_the_start_with_their_names(monkeypatch):
    monkeypatch.setattr(os, "environ", {})

    with pytest.raises(SystemExit, match=r"DATABASE_URL .* REDIS_URL .* SECRET_KEY "):
        load_settings()


def test_short_secret_key_is_refused(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short")

    with pytest.raises(SystemExit, match=r"SECRET_KEY \([^)]*at least 32"):
        load_settings()
