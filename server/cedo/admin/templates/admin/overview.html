{% extends "admin/layout.html" %}
{% from "macros/icons.html" import render_icon %}
{% from "admin/macros/graphics.html" import render_bar_chart %}
{% set section = "overview" %}

{% block title %}{{ translate(en="Overview", it="Panoramica") }}{% endblock %}
{% block subtitle %}{{ days[-1] | format_date }}{% endblock %}
{% block page %}
  <h2 class="section-label">{{ translate(en="Awaiting action", it="Da gestire") }}</h2>
  <div class="tiles">
    {% for name, endpoint, icon, tone, label in [
      ("requests", "admin.requests.list_requests", "mail", "", translate(en="Coupon requests", it="Richieste di coupon")),
      ("flags", "admin.flags.list_flags", "flag", "warning", translate(en="Open abuse flags", it="Segnalazioni aperte")),
      ("payments", "admin.payments.list_failed_payments", "card", "danger", translate(en="Failed payments", it="Pagamenti falliti")),
    ] %}
      {% set count = awaiting_counts[name] %}
      <a class="card tile" href="{{ url_for(endpoint) }}">
        <span class="icon-disc {{ tone if count else 'success' }}">{{ render_icon(icon if count else "check") }}</span>
        <span><span class="figure">{{ count | format_count }}</span> {{ label }}</span>
        {{ render_icon("chevron-right") }}
      </a>
    {% endfor %}
  </div>

  <div class="toolbar section-heading">
    <h2 class="section-label">{{ translate(en="Activity per day", it="Andamento giornaliero") }}</h2>
    <nav class="tabs" aria-label="{{ translate(en='Period', it='Periodo') }}">
      {% for day_count in day_counts %}
        <a href="?days={{ day_count }}" aria-current="{{ (day_count == days | length) | lower }}">{{ translate(en="{count} days", it="{count} giorni", count=day_count) }}</a>
      {% endfor %}
    </nav>
  </div>
  <div class="tiles">
    {% for metric, daily_counts in counts.items() %}
      <section class="card metric" aria-labelledby="{{ metric }}">
        <h3 id="{{ metric }}">{{ metric | format_label }}</h3>
        <p>
          <span class="figure">{{ daily_counts | sum | format_count }}</span>
          <span class="badge {{ 'neutral' if not daily_counts[-1] }}">{{ translate(en="{count} today", it="{count} oggi", count=daily_counts[-1] | format_count) }}</span>
        </p>
        {{ render_bar_chart(days, daily_counts, metric | format_label) }}
      </section>
    {% endfor %}
  </div>

  <details class="card table-card">
    <summary>{{ translate(en="The figures, day by day", it="I numeri, giorno per giorno") }}</summary>
    <div class="table-scroll">
      <table>
        <thead>
          <tr>
            <th scope="col">{{ translate(en="Day", it="Giorno") }}</th>
            {% for metric in counts %}<th scope="col" class="number">{{ metric | format_label }}</th>{% endfor %}
          </tr>
        </thead>
        <tbody>
          {% for index in range(days | length) | reverse %}
            <tr>
              <td class="single-line">{{ days[index] | format_short_date }}</td>
              {% for daily_counts in counts.values() %}<td class="number">{{ daily_counts[index] | format_count }}</td>{% endfor %}
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  </details>
{% endblock %}
