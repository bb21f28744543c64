{% extends "admin/layout.html" %}
{% from "macros/forms.html" import render_form_start %}
{% from "admin/macros/actions.html" import render_form_actions %}
{% from "admin/macros/fields.html" import render_tariff_fields %}
{% from "admin/macros/payments.html" import render_tariff_cells, render_zone_name %}
{% set section = "cities" %}
{% set parent_link = (url_for("admin.cities.show_city", city_id=city.id), city.name) %}
{% set MAX_LISTED_ZONE_COUNT = 25 %}

{% block title %}{{ zones[0].name if zones | length == 1 else translate(en="Tariff of {count} zones", it="Tariffa di {count} zone", count=zones | length | format_count) }}{% endblock %}
{% block subtitle %}{{ translate(en="It applies to new payments, and later uploads keep it.", it="Vale per i nuovi pagamenti e resta anche dopo un nuovo caricamento.") }}{% endblock %}
{% block page %}
  <form class="stack form-page" method="post">
    {{ render_form_start(form) }}
    <section class="card stack">{{ render_tariff_fields(form, mixed_names) }}</section>
    {{ render_form_actions(translate(en="Save", it="Salva"), parent_link[0]) }}
    <section class="card table-card">
      <div class="table-scroll">
        <table>
          <caption>{{ translate(en="Saved now", it="Valori salvati") }}</caption>
          <tbody>
            {% for zone in zones[:MAX_LISTED_ZONE_COUNT] %}
              <tr><td>{{ render_zone_name(zone) }}</td>{{ render_tariff_cells(zone) }}</tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
      {% if zones | length > MAX_LISTED_ZONE_COUNT %}
        <p class="pager secondary">{{ translate(en="and {count} more", it="e altre {count}", count=(zones | length - MAX_LISTED_ZONE_COUNT) | format_count) }}</p>
      {% endif %}
    </section>
  </form>
{% endblock %}
