{% extends "admin/layout.html" %}
{% from "macros/forms.html" import render_form_start %}
{% from "admin/macros/actions.html" import render_confirmed_action, render_link_button %}
{% from "admin/macros/fields.html" import render_named_field %}
{% from "admin/macros/graphics.html" import render_drawing %}
{% from "admin/macros/lists.html" import render_badge, render_table, render_toolbar %}
{% from "admin/macros/payments.html" import render_city_state, render_gateway_warning, render_tariff_cells, render_zone_name %}
{% set section = "cities" %}
{% set parent_link = (url_for(".list_cities"), translate(en="Payment cities", it="Città")) %}

{% block title %}{{ city.name }}{% endblock %}
{% block subtitle %}{{ render_city_state(city) }} {{ translate(en="Zones: {count}", it="Zone: {count}", count=(drawing.total_count if drawing else 0) | format_count) }}{% endblock %}
{% block actions %}
  {{ render_link_button(url_for("admin.uploads.upload_file", kind="payment-zones", city=city.name), translate(en="Replace zones", it="Sostituisci le zone"), "upload", "outline") }}
  {% if city.enabled %}
    {{ render_confirmed_action("switch", url_for(".disable_city", city_id=city.id), translate(en="Turn off", it="Disattiva"),
      translate(en="Turn {name} off?", it="Disattivare {name}?", name=city.name),
      translate(en="Drivers can’t start paying here. Payments that are running continue.", it="Non si potranno avviare nuovi pagamenti. Quelli in corso proseguono.")) }}
  {% else %}
    {{ render_confirmed_action("switch", url_for(".enable_city", city_id=city.id), translate(en="Turn on", it="Attiva"),
      translate(en="Turn {name} on?", it="Attivare {name}?", name=city.name),
      translate(en="Drivers can pay here at once, at the tariffs listed. Go on only if the city has agreed: otherwise they may be fined although they paid.", it="Si potrà pagare da subito, alle tariffe indicate. Procedi solo se c’è l’accordo con il Comune: altrimenti chi paga rischia comunque la multa."), tone="", style="") }}
  {% endif %}
{% endblock %}
{% block page %}
  {{ render_gateway_warning() if not find_payment_gateway() }}
  <div class="split wide-split">
    {{ render_drawing(drawing) if drawing }}
    <form class="card stack" method="post">
      <h2>{{ translate(en="Holidays", it="Festivi") }}</h2>
      {{ render_form_start(form) }}
      {{ render_named_field(form.patron_day, translate(en="Day and month, such as 7/12. It counts as a holiday in zones where holidays are free.", it="Giorno e mese, ad esempio 7/12. Vale come festivo nelle zone gratuite nei festivi.")) }}
      <button class="button small outline">{{ translate(en="Save", it="Salva") }}</button>
    </form>
  </div>

  {% set tariffs_url = url_for("admin.tariffs.edit_zone_tariffs", city_id=city.id) %}
  <div class="toolbar section-heading">
    {{ render_toolbar(translate(en="Zone name or code", it="Nome o codice della zona")) }}
    {% if page.total %}
      <form id="selection" class="cluster" action="{{ tariffs_url }}">
        {{ render_link_button(url_for("admin.tariffs.edit_zone_tariffs", city_id=city.id, all=1, q=get_search_text() or None), translate(en="Edit all ({count})", it="Modifica tutte ({count})", count=page.total | format_count), style="outline") }}
        <button class="button small">{{ translate(en="Edit selected", it="Modifica le selezionate") }}</button>
      </form>
    {% endif %}
  </div>
  {% set select_all %}<input type="checkbox" data-select-all="zone" aria-label="{{ translate(en='Select this page', it='Seleziona la pagina') }}" />{% endset %}
  {% set headings = [
    (select_all, "selection"),
    translate(en="Zone", it="Zona"),
    ("rate_per_hour_cents" | format_label, "number"),
    "paid_hours" | format_label,
    (translate(en="Maximum stay", it="Sosta massima"), "number"),
    translate(en="Tariff", it="Tariffa"),
  ] %}
  {% call(zone) render_table(page, headings, ("map", translate(en="No zones", it="Nessuna zona"), translate(en="Upload the city’s file.", it="Carica il file della città."))) %}
    <td class="selection"><input type="checkbox" name="zone" value="{{ zone.id }}" form="selection" aria-label="{{ zone.name }}" /></td>
    <td><a class="row-link" href="{{ tariffs_url }}?zone={{ zone.id }}">{{ render_zone_name(zone) }}</a></td>
    {{ render_tariff_cells(zone) }}
    <td>{{ render_badge("", translate(en="Edited", it="Modificata")) if zone.tariff_edited else render_badge("neutral", translate(en="Imported", it="Importata")) }}</td>
  {% endcall %}
{% endblock %}
