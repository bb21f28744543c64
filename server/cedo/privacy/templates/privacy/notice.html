{% extends "layout.html" %}
{% from "macros/icons.html" import render_icon %}

{% set ICONS_BY_SECTION = {
  "others": "map", "stored": "history", "location": "pin", "phone": "pencil",
  "payments": "card", "staff": "shop", "deletion": "close",
} %}

{% block title %}{{ notice.title }}{% endblock %}
{% block head %}
  <link rel="stylesheet" href="{{ url_for('static', filename='css/privacy.css') }}" />
{% endblock %}
{% block body_class %}narrow{% endblock %}
{% block content %}
  <h1>{{ notice.title }}</h1>
  <p class="secondary">{{ notice.introduction }}</p>
  {% for name, section in notice.sections.items() %}
    <section class="card prose" id="{{ name }}">
      <div class="notice-heading">
        <span class="icon-disc">{{ render_icon(ICONS_BY_SECTION[name]) }}</span>
        <h2>{{ section.title }}</h2>
      </div>
      <p>{{ section.text }}</p>
    </section>
  {% endfor %}
{% endblock %}
