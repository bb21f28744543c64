from typing import Any

from wtforms import Field

from cedo.core.errors import ApiError
from cedo.core.web import get_error_message
from cedo.core.web_forms import PageForm


def report_refusal(form: PageForm, error: ApiError) -> None:
    form.form_errors.append(get_error_message(error))


def replace_value(field: Field, value: Any) -> None:
    """Make the field show `value` instead of the text that was submitted."""
    field.data, field.raw_data = value, None
