{% extends "business_portal/layout.html" %}
{% from "macros/components.html" import render_empty_state %}

{% set heading = translate(en="Request sent", it="Richiesta inviata") %}

{% block title %}{{ heading }}{% endblock %}
{% block body_class %}narrow success{% endblock %}
{% block content %}
  {% call render_empty_state("check", heading, translate(
    en="Thank you. We’ll answer by e-mail, and if we go ahead you’ll get a private link for checking codes at your counter.",
    it="Grazie. Ti risponderemo per e-mail e, se procediamo, riceverai un link privato per controllare i codici in cassa."), level=1) %}
    <a class="button" href="{{ url_for('.show_home') }}">{{ translate(en="Go to the home page", it="Vai alla pagina iniziale") }}</a>
  {% endcall %}
{% endblock %}
