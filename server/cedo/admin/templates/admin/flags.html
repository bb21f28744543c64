{% extends "admin/layout.html" %}
{% from "admin/macros/flags.html" import describe_evidence, render_redeeming_state %}
{% from "admin/macros/lists.html" import render_row_link, render_table, render_toolbar %}
{% set section = "flags" %}

{% block title %}{{ translate(en="Abuse flags", it="Segnalazioni") }}{% endblock %}
{% block subtitle %}{{ translate(en="Patterns that look like credit farming. A flag changes nothing until you act.", it="Comportamenti che fanno pensare a crediti gonfiati. Finché non intervieni non cambia nulla.") }}{% endblock %}
{% block page %}
  {{ render_toolbar(translate(en="Invitation code", it="Codice invito"), tab) }}
  {% set headings = [translate(en="Flag", it="Segnalazione"), translate(en="Driver", it="Utente"), (translate(en="Balance", it="Saldo"), "number"), translate(en="Redeeming", it="Riscatti"), translate(en="Raised", it="Aperta")] %}
  {% set empty_state = ("shield", translate(en="No flags", it="Nessuna segnalazione"), translate(en="Cedo checks each driver shortly after they earn credits.", it="Cedo controlla ogni utente poco dopo che ha guadagnato crediti.")) %}
  {% call(flag) render_table(page, headings, empty_state) %}
    <td>{{ render_row_link(url_for("admin.drivers.show_driver", user_id=flag.user_id), flag.kind | format_label, describe_evidence(flag)) }}</td>
    <td><span class="code">{{ flag.user.invite_code }}</span></td>
    <td class="number">{{ flag.user.credit_balance | format_count }}</td>
    <td>{{ render_redeeming_state(flag.user) }}</td>
    <td class="single-line">{{ flag.created_at | format_short_time }}</td>
  {% endcall %}
{% endblock %}
