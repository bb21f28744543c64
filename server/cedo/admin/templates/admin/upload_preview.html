{% extends "admin/layout.html" %}
{% from "macros/components.html" import render_banner %}
{% from "macros/forms.html" import render_checkbox, render_field, render_form_start %}
{% from "admin/macros/actions.html" import render_action %}
{% from "admin/macros/fields.html" import render_named_field %}
{% from "admin/macros/graphics.html" import render_drawing %}
{% set section = "cities" if upload.kind == "payment-zones" else "map_data" %}
{% set attribute_label = {"payment-zones": "code_field", "car-parks": "capacity_field", "restricted-zones": "type_field"}[upload.kind] %}

{% block title %}{{ upload.kind | format_label }} · {{ upload.city }}{% endblock %}
{% block subtitle %}{{ translate(en="Preview of {name}. Nothing is saved until you confirm.", it="Anteprima di {name}. Non viene salvato nulla finché non confermi.", name=upload.file_name) }}{% endblock %}
{% block actions %}
  {{ render_action(url_for(".discard_upload", upload_id=upload.id), translate(en="Discard", it="Scarta")) }}
  {{ render_action(url_for(".confirm_upload", upload_id=upload.id), translate(en="Confirm the import", it="Conferma l’importazione"), style="") if summary }}
{% endblock %}
{% block page %}
  {% if summary %}
    {% if summary.counts.removed_count %}
      {{ render_banner("warning", translate(en="Current entries that this file removes: {count}.", it="Voci attuali che questo file rimuove: {count}.", count=summary.counts.removed_count | format_count)) }}
    {% endif %}
    <div class="split wide-split">
      {{ render_drawing(drawing) }}
      <section class="card stack">
        <h2>{{ translate(en="What changes", it="Cosa cambia") }}</h2>
        <dl class="totals">
          {% for name, count in summary.counts.items() %}
            <div class="{{ 'secondary' if not count }}"><dt>{{ name | format_label }}</dt><dd>{{ count | format_count }}</dd></div>
          {% endfor %}
          {% for name, column in summary.field_names.items() %}
            <div class="secondary"><dt>{{ (name ~ "_field") | format_label }}</dt><dd>{{ column or "—" }}</dd></div>
          {% endfor %}
        </dl>
      </section>
    </div>
  {% else %}
    {{ render_banner("danger", translate(en="The file can’t be imported: {reason}.", it="Il file non si può importare: {reason}.", reason=file_error)) }}
  {% endif %}

  <details class="card table-card" {{ "open" if file_error or form.errors }}>
    <summary>{{ translate(en="Reading options", it="Opzioni di lettura") }}</summary>
    <form class="stack" method="post">
      {{ render_form_start(form) }}
      {% set automatic = translate(en="Automatic", it="Automatico") %}
      <div class="columns">
        {{ render_named_field(form.name_field, placeholder=automatic) }}
        {{ render_field(form.attribute_field, attribute_label | format_label, placeholder=automatic) }}
        {{ render_named_field(form.encoding) }}
        {{ render_named_field(form.crs, translate(en="An EPSG code, such as EPSG:32632.", it="Un codice EPSG, ad esempio EPSG:32632."), placeholder=automatic) }}
        {{ render_named_field(form.excluded_types, translate(en="Separated by commas.", it="Separati da virgole.")) if upload.kind == "restricted-zones" }}
      </div>
      <div class="toolbar">
        {{ render_checkbox(form.swap_axes, "swap_axes" | format_label) }}
        <button class="button small outline">{{ translate(en="Read the file again", it="Rileggi il file") }}</button>
      </div>
    </form>
  </details>
{% endblock %}
