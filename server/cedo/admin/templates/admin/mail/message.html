{% extends "mail/layout.html" %}
{% block content %}
{% for paragraph in paragraphs %}
<p style="white-space: pre-line">{{ paragraph }}</p>
{% endfor %}
{% if counter_url %}
<p><a href="{{ counter_url }}" style="display: block; padding: 14px; border-radius: 25px; background: #512da8; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ button_label }}</a></p>
<p style="color: #66627a; font-size: 13px; word-break: break-all">{{ counter_url }}</p>
{% endif %}
{% endblock %}
