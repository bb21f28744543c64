<!doctype html>
<html lang="{{ get_page_locale() }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#512da8" />
    <title>{% block title %}{% endblock %} · Cedo</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='css/tokens.css') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='css/layout.css') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='css/components.css') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='css/forms.css') }}" />
    {% block head %}{% endblock %}
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <header class="site-header">
      <div class="container site-header-bar">
        <a class="brand" href="{% block home_url %}/{% endblock %}">
          <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="36" height="36" />
          Cedo
        </a>
        {% block header_actions %}{% endblock %}
        <nav class="language-switch" aria-label="{{ translate(en='Language', it='Lingua') }}">
          {% for locale, name in [("it", "Italiano"), ("en", "English")] %}
            <a href="{{ build_language_url(locale) }}" lang="{{ locale }}" aria-label="{{ name }}"
               aria-current="{{ (locale == get_page_locale()) | lower }}">{{ locale | upper }}</a>
          {% endfor %}
        </nav>
      </div>
      {% block header_content %}{% endblock %}
    </header>
    <main class="container stack">
      {% block content %}{% endblock %}
    </main>
    <footer class="container site-footer">
      <span>{{ translate(en="Free, with no advertising.", it="Gratis e senza pubblicità.") }}</span>
      <a href="/business">{{ translate(en="For businesses", it="Per le attività") }}</a>
      <a href="/privacy">Privacy</a>
    </footer>
  </body>
</html>
