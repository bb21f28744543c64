{% extends "admin/layout.html" %}
{% from "macros/forms.html" import render_form_start %}
{% from "admin/macros/actions.html" import render_action, render_confirmed_action %}
{% from "admin/macros/fields.html" import render_named_field %}
{% from "admin/macros/flags.html" import describe_evidence, render_driver_link %}
{% from "admin/macros/graphics.html" import render_bar_chart %}
{% from "admin/macros/lists.html" import render_badge, render_table %}
{% set section = "flags" if flags else "drivers" %}
{% set parent_link = (url_for("admin.flags.list_flags"), translate(en="Abuse flags", it="Segnalazioni")) if flags else (url_for(".list_drivers"), translate(en="Drivers", it="Utenti")) %}

{% block title %}{{ translate(en="Driver {code}", it="Utente {code}", code=driver.invite_code) }}{% endblock %}
{% block subtitle %}
  {{ render_badge("danger", "redeeming_suspended" | format_label) if driver.redeeming_suspended }}
  {{ translate(en="Joined on {time}", it="Iscrizione: {time}", time=driver.created_at | format_date_time) }}
{% endblock %}
{% block actions %}
  {% if driver.redeeming_suspended %}
    {{ render_action(url_for(".restore_redeeming", user_id=driver.id), translate(en="Restore redeeming", it="Riattiva i riscatti")) }}
  {% else %}
    {{ render_confirmed_action("suspend", url_for(".suspend_redeeming", user_id=driver.id), translate(en="Suspend redeeming", it="Sospendi i riscatti"),
      translate(en="Suspend redeeming?", it="Sospendere i riscatti?"),
      translate(en="The driver can still park, share and earn, but can’t redeem coupons until you restore it.", it="L’utente potrà ancora parcheggiare, condividere e guadagnare crediti, ma non riscattare coupon finché non li riattivi.")) }}
  {% endif %}
{% endblock %}
{% block page %}
  <div class="split wide-split">
    <div class="stack">
      {% for flag in flags %}
        {% set detector = DETECTORS[flag.kind] %}
        {% set daily_counts = daily_counts_by_flag[flag] %}
        <section class="card stack" aria-labelledby="flag-{{ flag.id }}">
          <div class="toolbar">
            <h2 id="flag-{{ flag.id }}">{{ flag.kind | format_label }}</h2>
            {% if flag.state == "open" %}
              {{ render_badge("warning", translate(en="Open since {time}", it="Aperta: {time}", time=flag.created_at | format_short_time)) }}
            {% elif flag.state == "dismissed" %}
              {{ render_badge("neutral", translate(en="Dismissed on {time}", it="Archiviata: {time}", time=flag.reviewed_at | format_short_time)) }}
            {% else %}
              {{ render_badge("success", translate(en="Resolved on {time}", it="Risolta: {time}", time=flag.reviewed_at | format_short_time)) }}
            {% endif %}
          </div>
          <div>
            <p><strong>{{ describe_evidence(flag) }}.</strong></p>
            <p class="detail">
              {{ translate(en="The threshold is {count} in {period}.", it="La soglia è {count} in {period}.", count=detector.min_count,
                period="24 h" if detector.window.days == 1 else translate(en="{count} days", it="{count} giorni", count=detector.window.days)) }}
              {% if flag.related_user %}{{ translate(en="Most often with", it="Più spesso con") }} {{ render_driver_link(flag.related_user) }}{% endif %}
            </p>
          </div>
          {{ render_bar_chart(daily_counts | list, daily_counts.values() | list, translate(en="Events per day", it="Eventi al giorno")) }}
          <details>
            <summary>{{ translate(en="Times of the last {count}", it="Orari degli ultimi {count}", count=flag.event_times | length) }}</summary>
            <ul class="times">{% for time in flag.event_times %}<li>{{ time | format_short_time }}</li>{% endfor %}</ul>
          </details>
          {% if flag.state == "open" %}
            <div class="cluster">
              {{ render_confirmed_action("resolve-" ~ flag.id, url_for("admin.flags.resolve_flag", flag_id=flag.id), translate(en="Mark as resolved", it="Segna come risolta"),
                translate(en="Have you dealt with it?", it="Hai già preso provvedimenti?"),
                translate(en="The flag closes. A new one opens as soon as the pattern repeats.", it="La segnalazione si chiude. Se il comportamento si ripete se ne apre subito un’altra."), tone="", style="") }}
              {{ render_confirmed_action("dismiss-" ~ flag.id, url_for("admin.flags.dismiss_flag", flag_id=flag.id), translate(en="Dismiss", it="Archivia"),
                translate(en="Is this harmless?", it="È un falso allarme?"),
                translate(en="The flag closes, and this driver isn’t flagged for this pattern for 30 days.", it="La segnalazione si chiude, e per 30 giorni l’utente non sarà segnalato per lo stesso motivo."), tone="") }}
            </div>
          {% endif %}
        </section>
      {% endfor %}

      {% set headings = [translate(en="Credit history", it="Movimenti"), translate(en="When", it="Quando"), ("amount" | format_label, "number")] %}
      {% call(entry) render_table(page, headings, ("sparkle", translate(en="No credits yet", it="Ancora nessun credito"), translate(en="This driver hasn’t earned or spent any.", it="Questo utente non ne ha guadagnati né spesi."))) %}
        {#- A coupon's title would tell where the driver goes. #}
        <td>{{ entry.reason | format_label }}{% if entry.reason == "admin" and entry.description %}<p class="detail">{{ entry.description }}</p>{% endif %}</td>
        <td class="single-line">{{ entry.created_at | format_short_time }}</td>
        <td class="number"><strong class="{{ 'gain' if entry.amount > 0 }}">{{ "%+d" | format(entry.amount) | replace("-", "−") }}</strong></td>
      {% endcall %}
    </div>

    <div class="stack">
      <section class="card balance">
        <h2>{{ translate(en="Balance", it="Saldo") }}</h2>
        <p class="figure">{{ driver.credit_balance | format_count }}</p>
      </section>
      <form class="card stack" method="post">
        <h2>{{ translate(en="Adjust credits", it="Rettifica i crediti") }}</h2>
        {{ render_form_start(form) }}
        {{ render_named_field(form.amount, translate(en="A negative number removes credits.", it="Un numero negativo toglie crediti.")) }}
        {{ render_named_field(form.reason, translate(en="The driver reads it in the app, in {language}.", it="L’utente lo legge nell’app. Lingua: {language}.", language=driver.locale | format_label)) }}
        <button class="button small">{{ translate(en="Adjust", it="Rettifica") }}</button>
      </form>
    </div>
  </div>
{% endblock %}
