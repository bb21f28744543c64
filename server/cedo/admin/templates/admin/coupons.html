{% extends "admin/layout.html" %}
{% from "admin/macros/actions.html" import render_link_button %}
{% from "admin/macros/lists.html" import render_toolbar %}
{% from "admin/macros/store.html" import render_coupon_table %}
{% set section = "coupons" %}

{% block title %}{{ translate(en="Coupons", it="Coupon") }}{% endblock %}
{% block subtitle %}{{ translate(en="Newest first. Create a coupon from its business’s page.", it="Dai più recenti. Un coupon si crea dalla pagina della sua attività.") }}{% endblock %}
{% block page %}
  {{ render_toolbar(translate(en="Title or business", it="Titolo o attività"), tab) }}
  {{ render_coupon_table(page, translate(en="Every coupon belongs to a business.", it="Ogni coupon appartiene a un’attività."),
    render_link_button(url_for("admin.businesses.list_businesses"), translate(en="Choose a business", it="Scegli un’attività")), names_business=true) }}
{% endblock %}
