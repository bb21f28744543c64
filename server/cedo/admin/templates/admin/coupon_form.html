{% extends "admin/layout.html" %}
{% from "macros/forms.html" import render_form_start %}
{% from "admin/macros/actions.html" import render_action, render_confirmed_action, render_form_actions %}
{% from "admin/macros/fields.html" import render_conflicts, render_coupon_fields %}
{% from "admin/macros/store.html" import render_coupon_state %}
{% set section = "coupons" %}
{% set parent_link = (url_for("admin.businesses.show_business", business_id=business.id), business.name) %}

{% block title %}{{ coupon.title if coupon else translate(en="New coupon", it="Nuovo coupon") }}{% endblock %}
{% block subtitle %}
  {% if coupon %}
    {{ render_coupon_state(coupon) }}
    {{ translate(en="Redeemed: {redeemed} · Used at the counter: {used}", it="Riscattati: {redeemed} · Usati in cassa: {used}", redeemed=coupon.redeemed_count | format_count, used=coupon.used_count | format_count) }}
  {% endif %}
{% endblock %}
{% block actions %}
  {% if coupon and coupon.active %}
    {{ render_confirmed_action("deactivate", url_for(".deactivate_coupon", coupon_id=coupon.id), translate(en="Deactivate", it="Disattiva"),
      translate(en="Deactivate this coupon?", it="Disattivare questo coupon?"),
      translate(en="It leaves the store. Codes that drivers already have still work.", it="Esce dallo store. I codici già riscattati restano validi.")) }}
  {% elif coupon %}
    {{ render_action(url_for(".activate_coupon", coupon_id=coupon.id), translate(en="Activate", it="Riattiva")) }}
  {% endif %}
{% endblock %}
{% block page %}
  <form class="stack form-page" method="post">
    {{ render_form_start(form) }}
    {{ render_conflicts(conflicts) }}
    <section class="card stack">
      {{ render_coupon_fields(form) }}
      {% if coupon and coupon.redeemed_count > coupon.used_count %}
        <p class="detail">{{ translate(en="Codes that drivers already have keep their title and terms, but expire on the date above.", it="I codici già riscattati mantengono titolo e condizioni, ma scadono alla data qui sopra.") }}</p>
      {% endif %}
    </section>
    {{ render_form_actions(translate(en="Save", it="Salva"), parent_link[0]) }}
  </form>
{% endblock %}
