"""These pages use no session cookie, so a forged request gains nothing and CSRF is off."""

from wtforms import RadioField, SelectChoice
from wtforms.validators import DataRequired, Length, ValidationError

from cedo.core.codes import normalize_code
from cedo.core.web_forms import EmailAddressField, LineField, PageForm, ParagraphField
from cedo.core.web_locale import translate_text
from cedo.coupons import models


class CouponRequestForm(PageForm):
    class Meta:
        csrf = False

    business_name = LineField(validators=[DataRequired(), Length(max=models.MAX_NAME_LENGTH)])
    category = RadioField(
        validators=[DataRequired()],
        choices=[SelectChoice(category) for category in models.BusinessCategory],
        coerce=models.BusinessCategory,
    )
    address = LineField(validators=[DataRequired(), Length(max=models.MAX_ADDRESS_LENGTH)])
    offer_title = LineField(validators=[DataRequired(), Length(max=models.MAX_TITLE_LENGTH)])
    offer_terms = ParagraphField(validators=[Length(max=models.MAX_TERMS_LENGTH)])
    contact_name = LineField(validators=[DataRequired(), Length(max=models.MAX_NAME_LENGTH)])
    contact_email = EmailAddressField(validators=[DataRequired()])
    contact_phone = LineField(validators=[Length(max=models.MAX_PHONE_LENGTH)])


class CodeForm(PageForm):
    class Meta:
        csrf = False

    code = LineField(validators=[DataRequired()])

    def validate_code(self, field: LineField) -> None:
        if len(normalize_code(field.data or "")) != models.REDEMPTION_CODE_LENGTH:
            message = translate_text(
                en="A code has {length} letters and digits.",
                it="Il codice ha {length} caratteri, tra lettere e cifre.",
                length=models.REDEMPTION_CODE_LENGTH,
            )
            raise ValidationError(message)
