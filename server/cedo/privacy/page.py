"""The public privacy page. A test keeps notice.json equal to the text of the app's screen."""

import json
from pathlib import Path

from flask import render_template

from cedo.core.web import create_page_blueprint
from cedo.core.web_locale import get_page_locale

NOTICES_BY_LOCALE = json.loads(Path(__file__).with_name("notice.json").read_bytes())

blueprint = create_page_blueprint("page", __name__)


@blueprint.get("/privacy")
def show_notice() -> str:
    return render_template("privacy/notice.html", notice=NOTICES_BY_LOCALE[get_page_locale()])
