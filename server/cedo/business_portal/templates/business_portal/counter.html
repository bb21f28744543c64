{% extends "business_portal/layout.html" %}
{% from "macros/forms.html" import render_field %}
{% from "macros/components.html" import render_banner %}

{% block title %}{{ translate(en="Counter", it="Cassa") }} · {{ business.name }}{% endblock %}
{% block head %}{{ super() }}<meta name="robots" content="noindex" />{% endblock %}
{% block body_class %}narrow{% endblock %}
{% block home_url %}{{ request.path }}{% endblock %}

{% block header_content %}
  <div class="container counter-heading">
    <p class="section-label">{{ translate(en="Counter", it="Cassa") }}</p>
    <h1>{{ business.name }}</h1>
  </div>
{% endblock %}

{% block content %}
  {% if check %}{% include "business_portal/code_check.html" %}{% endif %}
  {% if form.form_errors %}{{ render_banner("danger", form.form_errors[0]) }}{% endif %}

  {% if check and check.redemption %}
    <a class="button {{ 'outline' if check.status == 'valid' }}" href="{{ request.path }}">
      {{ translate(en="Check another code", it="Controlla un altro codice") }}
    </a>
  {% else %}
    <form method="post" class="card stack">
      {{ render_field(form.code, translate(en="Coupon code", it="Codice del coupon"),
        translate(en="The 6 characters on the customer’s phone.", it="I 6 caratteri sul telefono del cliente."),
        class="code-input", maxlength=20, autofocus=true, autocomplete="off", autocapitalize="characters",
        autocorrect="off", spellcheck="false", enterkeyhint="go") }}
      <button class="button">{{ translate(en="Check code", it="Controlla il codice") }}</button>
    </form>
    <p class="secondary note">{{ translate(
      en="Bookmark this page, and share its link only with your staff.",
      it="Salva questa pagina nei preferiti e dai il link solo a chi lavora con te.") }}</p>
  {% endif %}
{% endblock %}
