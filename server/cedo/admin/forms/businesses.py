from flask_wtf.file import FileField
from werkzeug.utils import secure_filename
from wtforms import BooleanField, IntegerField, RadioField, SelectChoice
from wtforms.validators import DataRequired, InputRequired, Length, ValidationError
from wtforms.widgets import HiddenInput

from cedo.admin.forms.fields import PositionField
from cedo.core.locales import Locale
from cedo.core.web import get_error_message
from cedo.core.web_forms import EmailAddressField, LineField, PageForm, ParagraphField
from cedo.coupons.businesses import BusinessFields
from cedo.coupons.errors import InvalidImageError
from cedo.coupons.images import encode_image
from cedo.coupons.models import MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, BusinessCategory

MAX_DECLINE_REASON_LENGTH = 500


class BusinessForm(PageForm):
    name = LineField(validators=[DataRequired(), Length(max=MAX_NAME_LENGTH)])
    category = RadioField(choices=[SelectChoice(category) for category in BusinessCategory])
    address = LineField(validators=[DataRequired(), Length(max=MAX_ADDRESS_LENGTH)])
    coordinates = PositionField(validators=[DataRequired()])
    contact_email = EmailAddressField(validators=[DataRequired()])
    locale = RadioField(choices=[SelectChoice(locale) for locale in Locale], default=Locale.IT)
    image = FileField()

    jpeg_content: bytes | None = None

    def validate_image(self, field: FileField) -> None:
        if field.data:
            try:
                self.jpeg_content = encode_image(field.data.stream)
            except InvalidImageError as error:
                raise ValidationError(get_error_message(error)) from error

    def get_image_name(self) -> str:
        return secure_filename(self.image.data.filename)

    def build_business_fields(self) -> BusinessFields:
        return BusinessFields(
            name=str(self.name.data),
            category=BusinessCategory(self.category.data),
            address=str(self.address.data),
            lat=self.coordinates.position.lat,
            lng=self.coordinates.position.lng,
            contact_email=str(self.contact_email.data),
            locale=Locale(self.locale.data),
        )


class BusinessEditForm(BusinessForm):
    version = IntegerField(widget=HiddenInput(), validators=[InputRequired()])
    remove_image = BooleanField()


class DeclineForm(PageForm):
    reason = ParagraphField(validators=[Length(max=MAX_DECLINE_REASON_LENGTH)])
