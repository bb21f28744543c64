{#- A page sets `section`, the name of its navigation item, and fills `title` and `page`. -#}
{% extends "admin/base.html" %}
{% from "macros/components.html" import render_banner %}
{% from "macros/icons.html" import render_icon %}
{% from "admin/macros/actions.html" import render_action %}

{% set awaiting_counts = count_awaiting_action() %}
{% set navigation = [
  (None, [
    ("overview", "admin.overview.show_overview", "chart", translate(en="Overview", it="Panoramica")),
  ]),
  ("Store", [
    ("requests", "admin.requests.list_requests", "mail", translate(en="Requests", it="Richieste")),
    ("businesses", "admin.businesses.list_businesses", "shop", translate(en="Businesses", it="Attività")),
    ("coupons", "admin.coupons.list_coupons", "ticket", translate(en="Coupons", it="Coupon")),
  ]),
  (translate(en="Parking", it="Sosta"), [
    ("cities", "admin.cities.list_cities", "city", translate(en="Payment cities", it="Città")),
    ("payments", "admin.payments.list_failed_payments", "card", translate(en="Failed payments", it="Pagamenti falliti")),
    ("map_data", "admin.map_data.list_data_sets", "map", translate(en="Map data", it="Dati della mappa")),
  ]),
  (translate(en="Oversight", it="Controllo"), [
    ("flags", "admin.flags.list_flags", "flag", translate(en="Abuse flags", it="Segnalazioni")),
    ("drivers", "admin.drivers.list_drivers", "person", translate(en="Drivers", it="Utenti")),
    ("audit_log", "admin.audit_log.list_entries", "history", translate(en="Audit log", it="Registro")),
  ]),
] %}

{% block header_actions %}
  <a class="skip-link" href="#page">{{ translate(en="Skip to the content", it="Vai al contenuto") }}</a>
  <span class="staff-email">{{ g.staff_member.email }}</span>
  {{ render_action(url_for("admin.access.sign_out"), translate(en="Sign out", it="Esci")) }}
{% endblock %}

{% block content %}
  <div class="console-frame">
    <nav class="console-navigation" aria-label="{{ translate(en='Sections', it='Sezioni') }}">
      {% for heading, items in navigation %}
        {% if heading %}<p class="section-label">{{ heading }}</p>{% endif %}
        {% for name, endpoint, icon, label in items %}
          <a href="{{ url_for(endpoint) }}" aria-current="{{ 'page' if name == section else 'false' }}">
            {{ render_icon(icon) }} {{ label }}
            {% if awaiting_counts.get(name) %}
              <span class="count">{{ awaiting_counts[name] if awaiting_counts[name] < 100 else "99+" }}</span>
            {% endif %}
          </a>
        {% endfor %}
      {% endfor %}
    </nav>
    <div id="page" class="stack console-page">
      {% if parent_link %}
        <a class="parent-link" href="{{ parent_link[0] }}">{{ render_icon("chevron-left") }} {{ parent_link[1] }}</a>
      {% endif %}
      <header class="page-header">
        <div>
          <h1>{{ self.title() }}</h1>
          <div class="cluster secondary">{% block subtitle %}{% endblock %}</div>
        </div>
        <div class="cluster">{% block actions %}{% endblock %}</div>
      </header>
      {% for tone, message in get_flashed_messages(with_categories=true, category_filter=["success", "warning"]) %}
        {{ render_banner(tone, message) }}
      {% endfor %}
      {% block page %}{% endblock %}
    </div>
  </div>
{% endblock %}
