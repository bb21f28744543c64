{% from "macros/components.html" import render_banner %}
{% from "admin/macros/lists.html" import render_badge %}

{% macro render_gateway_warning() %}
  {{ render_banner("warning", translate(
    en="Pay by phone is offered nowhere, because the server has no payment gateway. An administrator names one in the PAYMENT_GATEWAY setting.",
    it="Il pagamento da telefono non è offerto in nessuna città, perché il server non ha un gateway di pagamento. Un amministratore lo indica nell’impostazione PAYMENT_GATEWAY.")) }}
{% endmacro %}

{% macro render_city_state(city) %}
  {% if city.enabled %}
    {{ render_badge("success", translate(en="On", it="Attiva")) }}
  {% else %}
    {{ render_badge("neutral", translate(en="Off", it="Non attiva")) }}
  {% endif %}
{% endmacro %}

{% macro render_zone_name(zone) %}
  {% if zone.code and zone.code != zone.name %}<span class="code">{{ zone.code }}</span>{% endif %}
  <strong>{{ zone.name }}</strong>
{% endmacro %}

{% macro render_tariff_cells(zone) %}
  <td class="number">{{ zone.rate_per_hour_cents | format_euros }}</td>
  <td>
    {{ zone.paid_hours | format_weekdays or translate(en="Always", it="Sempre") }}
    {% if zone.holidays_free %}<p class="detail">{{ "holidays_free" | format_label }}</p>{% endif %}
  </td>
  <td class="number">{{ zone.max_stay_minutes ~ " min" if zone.max_stay_minutes else "—" }}</td>
{% endmacro %}
