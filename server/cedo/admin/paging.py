"""Search, tabs and page numbers, read from a list page's query string."""

from enum import StrEnum
from typing import Any, TypeVar
from urllib.parse import urlencode

import sqlalchemy as sa
from flask import request
from flask_sqlalchemy.pagination import Pagination

from cedo.core.database import db
from cedo.core.web_forms import CONTROL_CHARACTERS

PAGE_SIZE = 25
MAX_PAGE_NUMBER = 1_000_000
MAX_SEARCH_LENGTH = 100

TabT = TypeVar("TabT", bound=StrEnum)


def get_search_text() -> str:
    return CONTROL_CHARACTERS.sub(" ", request.args.get("q", ""))[:MAX_SEARCH_LENGTH].strip()


def match_search(*columns: sa.SQLColumnExpression[Any]) -> sa.ColumnElement[bool]:
    """Return the condition that each word of the search occurs in one of `columns`."""
    text = sa.func.concat_ws(" ", *columns, type_=sa.Text)
    words = get_search_text().split()
    return sa.and_(sa.true(), *(text.icontains(word, autoescape=True) for word in words))


def get_selected_tab(tabs: type[TabT]) -> TabT:
    """Return the member that the `tab` parameter names, or else the first."""
    return request.args.get("tab", next(iter(tabs)), type=tabs)


def fetch_numbered_page(query: sa.Select[Any]) -> Pagination:
    page_number = min(request.args.get("page", 1, type=int), MAX_PAGE_NUMBER)
    return db.paginate(query, page=page_number, per_page=PAGE_SIZE, error_out=False)


def build_list_url(**changed_parameters: object) -> str:
    """Return the URL of the current list, on its first page unless `page` is given."""
    parameters = {"q": get_search_text(), "tab": request.args.get("tab"), **changed_parameters}
    query_string = urlencode({name: value for name, value in parameters.items() if value})
    return f"{request.path}?{query_string}"
