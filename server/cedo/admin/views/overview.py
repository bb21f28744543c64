from flask import Blueprint, render_template, request

from cedo.admin.totals import MAX_DAY_COUNT, get_daily_counts, list_days

DEFAULT_DAY_COUNT = 30
DAY_COUNTS = (7, DEFAULT_DAY_COUNT, MAX_DAY_COUNT)

blueprint = Blueprint("overview", __name__)


@blueprint.get("/")
def show_overview() -> str:
    day_count = request.args.get("days", DEFAULT_DAY_COUNT, type=int)
    days = list_days(day_count if day_count in DAY_COUNTS else DEFAULT_DAY_COUNT)
    return render_template(
        "admin/overview.html", days=days, day_counts=DAY_COUNTS, counts=get_daily_counts(days)
    )
