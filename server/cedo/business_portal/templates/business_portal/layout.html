{% extends "layout.html" %}
{% block head %}
  <link rel="stylesheet" href="{{ url_for('static', filename='css/business_portal.css') }}" />
{% endblock %}
