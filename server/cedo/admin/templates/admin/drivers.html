{% extends "admin/layout.html" %}
{% from "admin/macros/flags.html" import render_redeeming_state %}
{% from "admin/macros/lists.html" import render_row_link, render_table, render_toolbar %}
{% set section = "drivers" %}

{% block title %}{{ translate(en="Drivers", it="Utenti") }}{% endblock %}
{% block subtitle %}{{ translate(en="Suspended drivers are listed here. Find anyone else by the whole invitation code in their Wallet.", it="Qui trovi gli utenti sospesi. Gli altri si cercano con il codice invito completo che vedono nell’app.") }}{% endblock %}
{% block page %}
  {{ render_toolbar(translate(en="Invitation code", it="Codice invito")) }}
  {% set headings = [translate(en="Driver", it="Utente"), (translate(en="Balance", it="Saldo"), "number"), translate(en="Redeeming", it="Riscatti"), translate(en="Joined", it="Iscrizione")] %}
  {% set empty_state = ("person", translate(en="Nobody is suspended", it="Nessun utente sospeso"), translate(en="Every driver can redeem coupons.", it="Tutti possono riscattare i coupon.")) %}
  {% call(driver) render_table(page, headings, empty_state) %}
    <td>{{ render_row_link(url_for(".show_driver", user_id=driver.id), driver.invite_code) }}</td>
    <td class="number">{{ driver.credit_balance | format_count }}</td>
    <td>{{ render_redeeming_state(driver) }}</td>
    <td class="single-line">{{ driver.created_at | format_short_time }}</td>
  {% endcall %}
{% endblock %}
