{% extends "admin/layout.html" %}
{% from "macros/components.html" import render_empty_state %}
{% from "admin/macros/actions.html" import render_link_button %}

{% block title %}{{ translate(en="Not found", it="Non trovato") if status == 404 else translate(en="Nothing was changed", it="Nessuna modifica") }}{% endblock %}
{% block page %}
  <div class="card">
    {% call render_empty_state("search" if status == 404 else "warning", message, translate(en="A colleague may have dealt with it in the meantime.", it="Forse se n’è occupato un collega nel frattempo.")) %}
      {{ render_link_button(url_for("admin.overview.show_overview"), translate(en="Go to the overview", it="Vai alla panoramica")) }}
    {% endcall %}
  </div>
{% endblock %}
