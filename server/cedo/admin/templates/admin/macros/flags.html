{% from "admin/macros/lists.html" import render_badge %}

{% macro describe_evidence(flag) -%}
  {% set texts = {
    "short_stays": ("{count} of {total} shared stays lasted under 5 minutes", "{count} soste condivise su {total} sono durate meno di 5 minuti"),
    "rapid_shares": ("{count} of {total} share credits came within 20 minutes of the previous one", "{count} crediti di condivisione su {total} sono arrivati entro 20 minuti dal precedente"),
    "repeated_taker": ("{count} of {total} taken spaces went to a recurring taker", "{count} posti presi su {total} sono andati a un utente ricorrente"),
    "distant_takes": ("{count} of {total} spaces were taken from over 1 km away", "{count} posti su {total} sono stati presi da oltre 1 km"),
    "impossible_travel": ("{count} of {total} shared stays were out of reach at 250 km/h", "{count} soste condivise su {total} erano irraggiungibili a 250 km/h"),
    "invitation_burst": ("{count} accounts used the invitation code within 24 hours", "{count} account hanno usato il codice invito in 24 ore"),
    "deleted_invitees": ("{count} of {total} invitees deleted their accounts", "{count} invitati su {total} hanno eliminato l’account"),
  }[flag.kind] -%}
  {{ translate(en=texts[0], it=texts[1], count=flag.suspicious_count, total=flag.examined_count) }}
{%- endmacro %}

{% macro render_redeeming_state(driver) %}
  {% if driver.redeeming_suspended %}
    {{ render_badge("danger", translate(en="Suspended", it="Sospesi")) }}
  {% else %}
    {{ render_badge("neutral", translate(en="Allowed", it="Consentiti")) }}
  {% endif %}
{% endmacro %}

{% macro render_driver_link(driver) -%}
  <a class="code" href="{{ url_for('admin.drivers.show_driver', user_id=driver.id) }}">{{ driver.invite_code }}</a>
{%- endmacro %}
