{% extends "admin/layout.html" %}
{% from "macros/components.html" import render_banner %}
{% from "macros/forms.html" import render_field %}
{% from "admin/macros/actions.html" import render_confirmed_action, render_link_button %}
{% from "admin/macros/lists.html" import render_badge, render_fact %}
{% set section = "requests" %}
{% set parent_link = (url_for(".list_requests"), translate(en="Coupon requests", it="Richieste di coupon")) %}

{% block title %}{{ coupon_request.business_name }}{% endblock %}
{% block subtitle %}
  {{ {
    "pending": render_badge("warning", "pending" | format_label),
    "accepted": render_badge("success", translate(en="Accepted", it="Accettata")),
    "declined": render_badge("neutral", translate(en="Declined", it="Rifiutata")),
  }[coupon_request.state] }}
  {{ translate(en="Received on {time}", it="Ricevuta: {time}", time=coupon_request.created_at | format_date_time) }}
{% endblock %}
{% block actions %}
  {% if coupon_request.state == "pending" %}
    {% call render_confirmed_action("decline", "", translate(en="Decline", it="Rifiuta"),
      translate(en="Decline this request?", it="Rifiutare la richiesta?"),
      translate(en="We’ll tell {email}.", it="Avviseremo {email}.", email=coupon_request.contact_email)) %}
      {{ render_field(form.reason, translate(en="Reason (optional)", it="Motivo (facoltativo)"),
        translate(en="It goes in the e-mail, whose language is {language}.", it="Sarà inserito nell’e-mail. Lingua: {language}.", language=coupon_request.locale | format_label), rows=3) }}
    {% endcall %}
    {{ render_link_button(url_for(".accept_request", request_id=coupon_request.id), translate(en="Accept", it="Accetta"), "check") }}
  {% elif coupon_request.business_id %}
    {{ render_link_button(url_for("admin.businesses.show_business", business_id=coupon_request.business_id), translate(en="Open the business", it="Apri l’attività")) }}
  {% endif %}
{% endblock %}
{% block page %}
  {{ render_banner("danger", form.reason.errors[0]) if form.reason.errors }}
  {% if existing_business and coupon_request.state == "pending" %}
    <section class="card toolbar">
      <p>
        <strong>{{ translate(en="{name} has the same contact e-mail.", it="{name} ha la stessa e-mail di contatto.", name=existing_business.name) }}</strong><br />
        <span class="secondary">{{ existing_business.address }}</span>
      </p>
      {{ render_link_button(url_for(".accept_request", request_id=coupon_request.id, business_id=existing_business.id), translate(en="Add the offer to that business", it="Aggiungi l’offerta a quell’attività"), style="outline") }}
    </section>
  {% endif %}
  <div class="columns">
    <section class="card stack">
      <h2>{{ translate(en="Offer", it="Offerta") }}</h2>
      <dl class="facts">
        {{ render_fact("title" | format_label, coupon_request.offer_title) }}
        {{ render_fact("terms" | format_label, coupon_request.offer_terms) }}
        {{ render_fact("category" | format_label, coupon_request.category | format_label) }}
        {{ render_fact("address" | format_label, coupon_request.address) }}
      </dl>
    </section>
    <section class="card stack">
      <h2>{{ translate(en="Contact", it="Contatto") }}</h2>
      <dl class="facts">
        {{ render_fact("name" | format_label, coupon_request.contact_name) }}
        {{ render_fact("E-mail", coupon_request.contact_email) }}
        {{ render_fact(translate(en="Phone", it="Telefono"), coupon_request.contact_phone) }}
        {{ render_fact(translate(en="Language", it="Lingua"), coupon_request.locale | format_label) }}
      </dl>
    </section>
  </div>
{% endblock %}
