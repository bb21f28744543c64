{% extends "layout.html" %}

{% block head %}
  <meta name="robots" content="noindex" />
  {% for name in ["console", "console-tables", "console-graphics"] %}
    <link rel="stylesheet" href="{{ url_for('static', filename='css/' ~ name ~ '.css') }}" />
  {% endfor %}
  <script type="module" src="{{ url_for('static', filename='js/console.js') }}"></script>
{% endblock %}
{% block body_class %}console{% endblock %}
{% block home_url %}{{ url_for("admin.overview.show_overview") }}{% endblock %}
