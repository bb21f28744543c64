{% from "macros/components.html" import render_banner %}
{% from "macros/icons.html" import render_icon %}

{#- An input, text area, select or file field. Other keywords become attributes of the control. -#}
{% macro render_field(field, label, hint=None) %}
  <div class="field">
    <label for="{{ field.id }}">{{ label }}</label>
    {{ field(aria_describedby=field.id ~ "-notes", aria_invalid=(field.errors | length > 0) | lower, **kwargs) }}
    {{ render_notes(field, hint) }}
  </div>
{% endmacro %}

{#- A radio field as pills. `options` holds (value, label, icon or None) tuples. -#}
{% macro render_choices(field, legend, options) %}
  <fieldset class="field" aria-describedby="{{ field.id }}-notes">
    <legend>{{ legend }}</legend>
    <div class="choices">
      {% for value, label, icon in options %}
        <label class="choice">
          <input type="radio" name="{{ field.name }}" value="{{ value }}" required {{ "checked" if field.data == value }} />
          {{ render_icon(icon) if icon }} {{ label }}
        </label>
      {% endfor %}
    </div>
    {{ render_notes(field) }}
  </fieldset>
{% endmacro %}

{% macro render_checkbox(field, label) %}
  <label class="checkbox">{{ field(**kwargs) }} {{ label }}</label>
{% endmacro %}

{% macro render_notes(field, hint=None) %}
  <div id="{{ field.id }}-notes" class="field-notes">
    {%- if field.errors %}<p class="field-error">{{ field.errors[0] }}</p>{% endif -%}
    {%- if hint %}<p>{{ hint }}</p>{% endif -%}
  </div>
{% endmacro %}

{#- The CSRF token, the hidden fields, and a banner if the form was refused. -#}
{% macro render_form_start(form) %}
  {{ form.hidden_tag() }}
  {% if form.form_errors %}
    {{ render_banner("danger", form.form_errors[0]) }}
  {% elif "csrf_token" in form.errors %}
    {{ render_banner("danger", translate(en="This page was open for too long. Send it again.", it="La pagina è rimasta aperta troppo a lungo. Inviala di nuovo.")) }}
  {% elif form.errors %}
    {{ render_banner("danger", translate(en="Some details need another look.", it="Alcuni dati sono da ricontrollare.")) }}
  {% endif %}
{% endmacro %}
