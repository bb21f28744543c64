from flask_wtf.file import FileField, FileRequired
from wtforms import BooleanField, SelectChoice, SelectField
from wtforms.validators import DataRequired, Length

from cedo.admin.forms.tariffs import TariffForm
from cedo.core.web_forms import LineField, PageForm
from cedo.geodata.command_options import MAX_CITY_LENGTH
from cedo.geodata.reader import MAX_NAME_LENGTH

ENCODINGS = ["UTF-8", "Windows-1252", "UTF-16"]
LIMIT_LENGTH = Length(max=MAX_NAME_LENGTH)


class UploadForm(PageForm):
    file = FileField(validators=[FileRequired()])
    city = LineField(validators=[DataRequired(), Length(max=MAX_CITY_LENGTH)])


class DataSetUploadForm(UploadForm):
    source_name = LineField(validators=[LIMIT_LENGTH])


class ZoneUploadForm(UploadForm, TariffForm):
    pass


class ReadOptionsForm(PageForm):
    encoding = SelectField(choices=[SelectChoice(name) for name in ENCODINGS], default="UTF-8")
    crs = LineField(validators=[LIMIT_LENGTH])
    name_field = LineField(validators=[LIMIT_LENGTH])
    # The column of a payment zone's code, a car park's capacity or a restricted zone's type.
    attribute_field = LineField(validators=[LIMIT_LENGTH])
    # Separated by commas. Only restricted zones have a type.
    excluded_types = LineField(validators=[LIMIT_LENGTH])
    swap_axes = BooleanField()
