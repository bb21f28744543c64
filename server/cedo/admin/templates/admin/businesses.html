{% extends "admin/layout.html" %}
{% from "admin/macros/actions.html" import render_link_button %}
{% from "admin/macros/lists.html" import render_badge, render_row_link, render_table, render_toolbar %}
{% from "admin/macros/store.html" import render_business_state, render_thumbnail %}
{% set section = "businesses" %}

{% block title %}{{ translate(en="Businesses", it="Attività") }}{% endblock %}
{% block subtitle %}{{ translate(en="Where drivers spend their credits.", it="Dove gli utenti spendono i crediti.") }}{% endblock %}
{% block actions %}{{ render_link_button(url_for(".create_business"), translate(en="New business", it="Nuova attività"), "plus") }}{% endblock %}
{% block page %}
  {{ render_toolbar(translate(en="Name, address or e-mail", it="Nome, indirizzo o e-mail"), tab) }}
  {% set headings = [
    translate(en="Business", it="Attività"),
    (translate(en="Coupons", it="Coupon"), "number"),
    (translate(en="Redeemed", it="Riscattati"), "number"),
    translate(en="Counter link", it="Link per la cassa"),
    translate(en="Status", it="Stato"),
  ] %}
  {% set empty_state = ("shop", translate(en="No businesses", it="Nessuna attività"), translate(en="Add one, or accept a coupon request.", it="Aggiungine una, o accetta una richiesta di coupon.")) %}
  {% call(business) render_table(page, headings, empty_state, self.actions()) %}
    {% set totals = totals_by_id.get(business.id) %}
    <td><div class="with-thumbnail">{{ render_thumbnail(business) }} {{ render_row_link(url_for(".show_business", business_id=business.id), business.name, business.address) }}</div></td>
    <td class="number">{{ totals.coupon_count | format_count if totals else 0 }}</td>
    <td class="number">{{ totals.redeemed_count | format_count if totals else 0 }}</td>
    <td class="single-line">{{ business.counter_link_issued_at | format_short_time if business.counter_link_issued_at else render_badge("warning", translate(en="None", it="Nessuno")) }}</td>
    <td>{{ render_business_state(business) }}</td>
  {% endcall %}
{% endblock %}
