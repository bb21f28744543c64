from datetime import date
from typing import cast

from wtforms import DateField, IntegerField
from wtforms.validators import (
    DataRequired,
    InputRequired,
    Length,
    NumberRange,
    Optional,
    ValidationError,
)
from wtforms.widgets import HiddenInput

from cedo.admin.forms.businesses import BusinessForm
from cedo.core.clock import get_today
from cedo.core.web_forms import LineField, PageForm, ParagraphField
from cedo.core.web_locale import translate_text
from cedo.coupons.coupons import CouponFields
from cedo.coupons.models import MAX_CREDIT_COST, MAX_STOCK, MAX_TERMS_LENGTH, MAX_TITLE_LENGTH

MAX_VALIDITY_YEARS = 10


class CouponForm(PageForm):
    title = LineField(validators=[DataRequired(), Length(max=MAX_TITLE_LENGTH)])
    terms = ParagraphField(validators=[Length(max=MAX_TERMS_LENGTH)])
    credit_cost = IntegerField(validators=[InputRequired(), NumberRange(1, MAX_CREDIT_COST)])
    valid_until = DateField(validators=[InputRequired()])
    stock = IntegerField(validators=[Optional(), NumberRange(0, MAX_STOCK)])

    def validate_valid_until(self, field: DateField) -> None:
        today = get_today()
        # An expired coupon can be edited without a new date.
        if field.data is None or field.data == field.object_data:
            return
        if field.data < today or field.data.year > today.year + MAX_VALIDITY_YEARS:
            raise ValidationError(
                translate_text(
                    en="Choose today or a later day, up to {year}.",
                    it="Scegli oggi o un giorno successivo, fino al {year}.",
                    year=today.year + MAX_VALIDITY_YEARS,
                )
            )

    def build_coupon_fields(self) -> CouponFields:
        return CouponFields(
            title=str(self.title.data),
            terms=self.terms.data or "",
            credit_cost=cast(int, self.credit_cost.data),
            valid_until=cast(date, self.valid_until.data),
            stock=self.stock.data,
        )


class CouponEditForm(CouponForm):
    version = IntegerField(widget=HiddenInput(), validators=[InputRequired()])
    displayed_stock = IntegerField(widget=HiddenInput(), validators=[Optional()])


class AcceptanceForm(BusinessForm, CouponForm):
    """A request's business and its first coupon, which are saved together."""
