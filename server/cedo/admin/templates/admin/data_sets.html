{% extends "admin/layout.html" %}
{% from "admin/macros/actions.html" import render_link_button %}
{% from "admin/macros/lists.html" import render_badge, render_row_link, render_table, render_toolbar %}
{% set section = "map_data" %}

{% block title %}{{ translate(en="Map data", it="Dati della mappa") }}{% endblock %}
{% block subtitle %}{{ translate(en="Public car parks, and the restricted zones that drivers are warned about.", it="I parcheggi pubblici e le ZTL di cui l’app avvisa.") }}{% endblock %}
{% block actions %}
  {{ render_link_button(url_for("admin.uploads.upload_file", kind="restricted-zones"), translate(en="Upload restricted zones", it="Carica le ZTL"), "upload", "outline") }}
  {{ render_link_button(url_for("admin.uploads.upload_file", kind="car-parks"), translate(en="Upload car parks", it="Carica i parcheggi"), "upload") }}
{% endblock %}
{% block page %}
  {{ render_toolbar(translate(en="City or data set", it="Città o nome dei dati")) }}
  {% set headings = ["city" | format_label, translate(en="Data set", it="Nome dei dati"), translate(en="Content", it="Contenuto"), (translate(en="Entries", it="Voci"), "number")] %}
  {% set empty_state = ("map", translate(en="No map data", it="Nessun dato"), translate(en="Upload a GeoJSON or CSV file from a city’s open data portal.", it="Carica un file GeoJSON o CSV dal portale open data di un Comune.")) %}
  {% call(source) render_table(page, headings, empty_state) %}
    <td>{{ render_row_link(url_for(".show_data_set", source_id=source.id), source.city) }}</td>
    <td>{{ source.name }}</td>
    <td>{{ render_badge("" if source.kind == "car-parks" else "warning", source.kind | format_label) }}</td>
    <td class="number">{{ row_counts.get(source.id, 0) | format_count }}</td>
  {% endcall %}
{% endblock %}
