{% extends "admin/base.html" %}
{% from "macros/forms.html" import render_field, render_form_start %}
{% from "macros/icons.html" import render_icon %}

{% block title %}{{ translate(en="Staff console", it="Console dello staff") }}{% endblock %}
{% block content %}
  <form class="card stack sign-in" method="post">
    <span class="halo">{{ render_icon("shield") }}</span>
    <h1>{{ self.title() }}</h1>
    <p class="secondary">{{ translate(en="We’ll e-mail you a code. There is no password.", it="Ti inviamo un codice via e-mail. Non serve una password.") }}</p>
    {{ render_form_start(form) }}
    {{ render_field(form.email, translate(en="Work e-mail", it="E-mail di lavoro"), autocomplete="email", autofocus=true) }}
    <button class="button">{{ translate(en="Send me a code", it="Inviami un codice") }}</button>
  </form>
{% endblock %}
