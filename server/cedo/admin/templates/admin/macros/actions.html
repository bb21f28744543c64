{% from "macros/icons.html" import render_icon %}

{% macro render_csrf_token() %}
  <input type="hidden" name="csrf_token" value="{{ generate_csrf() }}" />
{% endmacro %}

{% macro render_link_button(url, label, icon=None, style="") %}
  <a class="button small {{ style }}" href="{{ url }}">{{ render_icon(icon) if icon }} {{ label }}</a>
{% endmacro %}

{% macro render_action(url, label, style="outline") %}
  <form method="post" action="{{ url }}">
    {{ render_csrf_token() }}
    <button class="button small {{ style }}">{{ label }}</button>
  </form>
{% endmacro %}

{#- An action that asks first. The body of a `call` block adds fields. -#}
{% macro render_confirmed_action(id, url, label, question, consequence, tone="danger", style="outline") %}
  <button type="button" class="button small {{ style }} {{ tone }}" data-open-dialog="{{ id }}">{{ label }}</button>
  <dialog id="{{ id }}" class="card" aria-labelledby="{{ id }}-question" closedby="any">
    <form class="stack" method="post" action="{{ url }}">
      {{ render_csrf_token() }}
      <h2 id="{{ id }}-question">{{ question }}</h2>
      <p class="secondary">{{ consequence }}</p>
      {{ caller() if caller }}
      <div class="dialog-actions">
        <button type="button" class="button small outline" data-close-dialog>{{ translate(en="Cancel", it="Annulla") }}</button>
        <button class="button small {{ tone }}">{{ label }}</button>
      </div>
    </form>
  </dialog>
{% endmacro %}

{% macro render_form_actions(label, cancel_url) %}
  <div class="cluster">
    <button class="button">{{ label }}</button>
    <a class="button outline" href="{{ cancel_url }}">{{ translate(en="Cancel", it="Annulla") }}</a>
  </div>
{% endmacro %}
