{% extends "admin/layout.html" %}
{% from "macros/forms.html" import render_form_start %}
{% from "admin/macros/actions.html" import render_form_actions %}
{% from "admin/macros/fields.html" import render_business_fields, render_coupon_fields %}
{% set section = "requests" %}
{% set parent_link = (url_for(".show_or_decline_request", request_id=coupon_request.id), coupon_request.business_name) %}

{% block title %}{{ translate(en="Accept the request", it="Accetta la richiesta") }}{% endblock %}
{% block subtitle %}
  {% if business and business.counter_link_issued_at %}
    {{ translate(en="Saving publishes the coupon and tells the business. Its counter link stays the same.", it="Salvando, il coupon viene pubblicato e l’attività avvisata. Il link per la cassa non cambia.") }}
  {% else %}
    {{ translate(en="Saving publishes the coupon and e-mails the business its counter link.", it="Salvando, il coupon viene pubblicato e l’attività riceve il link per la cassa.") }}
  {% endif %}
{% endblock %}
{% block page %}
  <form class="stack form-page" method="post" enctype="multipart/form-data">
    {{ render_form_start(form) }}
    <section class="card stack">
      <h2>{{ translate(en="Business", it="Attività") }}</h2>
      {% if business %}
        <p><strong>{{ business.name }}</strong><br /><span class="secondary">{{ business.address }}</span></p>
      {% else %}
        {{ render_business_fields(form, MAX_IMAGE_BYTES) }}
      {% endif %}
    </section>
    <section class="card stack">
      <h2>Coupon</h2>
      {{ render_coupon_fields(form) }}
    </section>
    {{ render_form_actions(translate(en="Publish and send the e-mail", it="Pubblica e invia l’e-mail"), parent_link[0]) }}
  </form>
{% endblock %}
