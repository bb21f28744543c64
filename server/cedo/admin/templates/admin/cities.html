{% extends "admin/layout.html" %}
{% from "admin/macros/actions.html" import render_link_button %}
{% from "admin/macros/lists.html" import render_row_link, render_table, render_toolbar %}
{% from "admin/macros/payments.html" import render_city_state, render_gateway_warning %}
{% set section = "cities" %}

{% block title %}{{ translate(en="Payment cities", it="Città") }}{% endblock %}
{% block subtitle %}{{ translate(en="Where drivers can pay for parking by phone.", it="Dove si può pagare la sosta dal telefono.") }}{% endblock %}
{% block actions %}{{ render_link_button(url_for("admin.uploads.upload_file", kind="payment-zones"), translate(en="Upload zones", it="Carica le zone"), "upload") }}{% endblock %}
{% block page %}
  {{ render_gateway_warning() if not find_payment_gateway() }}
  {{ render_toolbar("city" | format_label) }}
  {% set headings = ["city" | format_label, (translate(en="Zones", it="Zone"), "number"), ("rate_per_hour_cents" | format_label, "number"), translate(en="Pay by phone", it="Pagamento da telefono")] %}
  {% set empty_state = ("city", translate(en="No cities", it="Nessuna città"), translate(en="Upload a city’s zones to add it. It stays off until you turn it on.", it="Carica le zone di una città per aggiungerla. Resta non attiva finché non la attivi.")) %}
  {% call(city) render_table(page, headings, empty_state, self.actions()) %}
    {% set totals = totals_by_id.get(city.id) %}
    <td>{{ render_row_link(url_for(".show_city", city_id=city.id), city.name) }}</td>
    <td class="number">{{ totals.zone_count | format_count if totals else 0 }}</td>
    <td class="number">{{ [totals.min_rate_cents, totals.max_rate_cents] | unique | map("format_euros") | join(" – ") if totals else "—" }}</td>
    <td>{{ render_city_state(city) }}</td>
  {% endcall %}
{% endblock %}
