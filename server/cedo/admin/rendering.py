"""Responses that every view of the console builds."""

from typing import Any, TypeVar

from flask import make_response, redirect, render_template, url_for
from werkzeug import Response

from cedo.core.database import Model, db
from cedo.core.errors import NotFoundError
from cedo.core.web_forms import PageForm

ModelT = TypeVar("ModelT", bound=Model)


def get_row(model: type[ModelT], row_id: object, **options: Any) -> ModelT:
    row = db.session.get(model, row_id, **options)
    if row is None:
        raise NotFoundError(f"{model.__name__} has no row with that id")
    return row


def render_form(template_name: str, form: PageForm, **context: Any) -> Response:
    """Render a form. A refused one answers 422, which also rolls the transaction back."""
    page = render_template(template_name, form=form, **context)
    return make_response(page, 422 if form.errors else 200)


def redirect_to(endpoint: str, **values: Any) -> Response:
    return redirect(url_for(endpoint, **values), 303)
