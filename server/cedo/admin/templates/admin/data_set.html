{% extends "admin/layout.html" %}
{% from "admin/macros/actions.html" import render_confirmed_action, render_link_button %}
{% from "admin/macros/graphics.html" import render_drawing %}
{% from "admin/macros/lists.html" import render_table, render_toolbar %}
{% set section = "map_data" %}
{% set parent_link = (url_for(".list_data_sets"), translate(en="Map data", it="Dati della mappa")) %}

{% block title %}{{ source.kind | format_label }} · {{ source.city }}{% endblock %}
{% block subtitle %}{{ source.name }}{% endblock %}
{% block actions %}
  {{ render_confirmed_action("remove", url_for(".remove_data_set", source_id=source.id), translate(en="Remove", it="Rimuovi"),
    translate(en="Remove this data set?", it="Rimuovere questi dati?"),
    translate(en="Its entries leave the app. To bring them back you need the file.", it="Le voci spariscono dall’app. Per ripristinarle serve il file.")) }}
  {{ render_link_button(url_for("admin.uploads.upload_file", kind=source.kind, city=source.city, source_name=source.name), translate(en="Replace", it="Sostituisci"), "upload") }}
{% endblock %}
{% block page %}
  {{ render_drawing(drawing) if drawing }}
  {{ render_toolbar("name" | format_label) }}
  {% set is_car_parks = source.kind == "car-parks" %}
  {% set headings = ["name" | format_label, (translate(en="Spaces", it="Posti") if is_car_parks else translate(en="Type", it="Tipo"), "number")] %}
  {% call(row) render_table(page, headings, ("map", translate(en="No entries", it="Nessuna voce"), translate(en="Upload the file again.", it="Carica di nuovo il file."))) %}
    <td><strong>{{ row.name }}</strong></td>
    <td class="number">{{ (row.capacity if is_car_parks else row.type) | format_field_value("name") }}</td>
  {% endcall %}
{% endblock %}
