{% extends "admin/layout.html" %}
{% from "admin/macros/flags.html" import render_driver_link %}
{% from "admin/macros/lists.html" import render_table, render_toolbar %}
{% set section = "audit_log" %}

{% block title %}{{ translate(en="Audit log", it="Registro") }}{% endblock %}
{% block subtitle %}{{ translate(en="Every sign-in and every change made here, newest first.", it="Tutti gli accessi e le modifiche fatte qui, dai più recenti.") }}{% endblock %}
{% block page %}
  {{ render_toolbar(translate(en="Staff, name or driver", it="Staff, nome o utente")) }}
  {% set headings = [translate(en="When", it="Quando"), translate(en="Action", it="Azione"), translate(en="Changes", it="Modifiche"), translate(en="By", it="Di")] %}
  {% set empty_state = ("history", translate(en="Nothing yet", it="Ancora niente"), translate(en="Changes appear here as staff make them.", it="Le modifiche dello staff compariranno qui.")) %}
  {% call(entry) render_table(page, headings, empty_state) %}
    <td class="single-line">{{ entry.created_at | format_short_time }}</td>
    <td>
      <strong>{{ entry.action | format_label }}</strong>
      <p class="detail">
        {% if entry.user %}
          {{ render_driver_link(entry.user) }}
        {% elif entry.action != "signed_in" %}
          {{ entry.subject or translate(en="A deleted account", it="Un account eliminato") }}
        {% endif %}
      </p>
    </td>
    <td>
      {% for name, old_value, new_value in entry.changes %}
        <p class="detail">
          {{ name | format_label }}:
          {% if old_value is not none %}<del>{{ old_value | format_field_value(name) }}</del> →{% endif %}
          <ins>{{ new_value | format_field_value(name) }}</ins>
        </p>
      {% endfor %}
    </td>
    <td class="detail single-line">{{ entry.staff_email or translate(en="Command line", it="Riga di comando") }}</td>
  {% endcall %}
{% endblock %}
