{% extends "admin/base.html" %}
{% from "macros/forms.html" import render_field, render_form_start %}
{% from "macros/icons.html" import render_icon %}

{% block title %}{{ translate(en="Check your e-mail", it="Controlla la posta") }}{% endblock %}
{% block content %}
  <form class="card stack sign-in" method="post">
    <span class="halo">{{ render_icon("mail") }}</span>
    <h1>{{ self.title() }}</h1>
    <p class="secondary">{{ translate(en="If {email} belongs to the staff, a 6-digit code is on its way.", it="Se {email} fa parte dello staff, sta arrivando un codice di 6 cifre.", email=email) }}</p>
    {{ render_form_start(form) }}
    {{ render_field(form.code, translate(en="Code", it="Codice"), autocomplete="one-time-code", inputmode="numeric", autofocus=true) }}
    <button class="button">{{ translate(en="Sign in", it="Accedi") }}</button>
    <a href="{{ url_for('.request_code') }}">{{ translate(en="Get a new code, or change the address", it="Chiedi un nuovo codice o cambia indirizzo") }}</a>
  </form>
{% endblock %}
