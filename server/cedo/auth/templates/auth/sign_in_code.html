{% extends "mail/layout.html" %}
{% block content %}
<p>{{ instruction }}</p>
<p style="padding: 16px; border-radius: 16px; background: #eee9f8; color: #2f276a; font-size: 36px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
<p style="color: #66627a; font-size: 14px">{{ notice }}</p>
{% endblock %}
