{% extends "layout.html" %}
{% from "macros/components.html" import render_empty_state %}

{% if status == 404 %}
  {% set heading = translate(en="Page not found", it="Pagina non trovata") %}
{% elif status == 429 %}
  {% set heading = translate(en="Please wait a little", it="Aspetta un momento") %}
{% else %}
  {% set heading = translate(en="That didn’t work", it="Qualcosa non ha funzionato") %}
{% endif %}

{% block title %}{{ heading }}{% endblock %}
{% block body_class %}narrow{% endblock %}
{% block content %}
  {% call render_empty_state("search" if status == 404 else "warning", heading, message, level=1) %}
    <a class="button" href="/">{{ translate(en="Go to the home page", it="Vai alla pagina iniziale") }}</a>
  {% endcall %}
{% endblock %}
