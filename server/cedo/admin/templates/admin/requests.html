{% extends "admin/layout.html" %}
{% from "admin/macros/actions.html" import render_link_button %}
{% from "admin/macros/lists.html" import render_row_link, render_table, render_toolbar %}
{% from "admin/macros/store.html" import render_thumbnail %}
{% set section = "requests" %}

{% block title %}{{ translate(en="Coupon requests", it="Richieste di coupon") }}{% endblock %}
{% block subtitle %}{{ translate(en="Businesses that ask to be in the store. The longest wait comes first.", it="Le attività che chiedono di entrare nello store. Prima chi aspetta da più tempo.") }}{% endblock %}
{% block page %}
  {{ render_toolbar(translate(en="Business, offer or e-mail", it="Attività, offerta o e-mail"), tab) }}
  {% set headings = [translate(en="Business", it="Attività"), translate(en="Offer", it="Offerta"), translate(en="Contact", it="Contatto"), translate(en="Received", it="Ricevuta")] %}
  {% set empty_state = (
    "mail",
    translate(en="No requests are waiting", it="Nessuna richiesta in attesa") if tab == "pending" else translate(en="No requests", it="Nessuna richiesta"),
    translate(en="Businesses send them from the public form.", it="Le attività le inviano dal modulo pubblico."),
  ) %}
  {% call(row) render_table(page, headings, empty_state, render_link_button("/business", translate(en="Open the public form", it="Apri il modulo pubblico"), style="outline")) %}
    <td><div class="with-thumbnail">{{ render_thumbnail(row) }} {{ render_row_link(url_for(".show_or_decline_request", request_id=row.id), row.business_name, row.address) }}</div></td>
    <td>{{ row.offer_title }}</td>
    <td>{{ row.contact_name }}<p class="detail">{{ row.contact_email }}</p></td>
    <td class="single-line">{{ row.created_at | format_short_time }}</td>
  {% endcall %}
{% endblock %}
