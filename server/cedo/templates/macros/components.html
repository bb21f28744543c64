{% from "macros/icons.html" import render_icon %}

{#- tone is "info", "success", "warning" or "danger". -#}
{% macro render_banner(tone, message) %}
  <div class="banner {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ render_icon({"info": "info", "success": "check"}.get(tone, "warning")) }}
    <p>{{ message }}</p>
  </div>
{% endmacro %}

{#- The body of a `call` block is the action. -#}
{% macro render_empty_state(icon, heading, message, level=2) %}
  <section class="empty-state">
    <span class="halo">{{ render_icon(icon) }}</span>
    <h{{ level }}>{{ heading }}</h{{ level }}>
    <p class="secondary">{{ message }}</p>
    {% if caller %}{{ caller() }}{% endif %}
  </section>
{% endmacro %}

{% macro render_row(icon, heading, message) %}
  <li class="row">
    <span class="icon-disc">{{ render_icon(icon) }}</span>
    <div>
      <strong>{{ heading }}</strong>
      <p class="secondary">{{ message }}</p>
    </div>
  </li>
{% endmacro %}
