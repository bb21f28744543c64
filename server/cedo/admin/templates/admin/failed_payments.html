{% extends "admin/layout.html" %}
{% from "admin/macros/lists.html" import render_table, render_toolbar %}
{% set section = "payments" %}

{% block title %}{{ translate(en="Failed payments", it="Pagamenti falliti") }}{% endblock %}
{% block subtitle %}
  {% if tab == "failed" %}
    {{ translate(en="The app asks each driver to pay again. A payment leaves this list once that succeeds.", it="L’app chiede all’utente di ripetere il pagamento, che esce dall’elenco quando va a buon fine.") }}
  {% else %}
    {{ translate(en="The gateway hasn’t confirmed these charges. Cedo asks again, and never charges twice.", it="Il gateway non ha confermato questi addebiti. Cedo riprova, senza mai addebitare due volte.") }}
  {% endif %}
{% endblock %}
{% block page %}
  {{ render_toolbar(translate(en="City or reference", it="Città o riferimento"), tab) }}
  {% set headings = [translate(en="Started", it="Inizio"), "city" | format_label, translate(en="Gateway reference", it="Riferimento del gateway"), (translate(en="Amount", it="Importo"), "number")] %}
  {% set empty_state = ("check", translate(en="Nothing outstanding", it="Niente in sospeso"), translate(en="No payment is in this state.", it="Nessun pagamento è in questo stato.")) %}
  {% call(payment) render_table(page, headings, empty_state) %}
    <td class="single-line">{{ payment.started_at | format_short_time }}</td>
    <td><strong>{{ payment.city_name }}</strong></td>
    <td class="single-line"><code class="detail">{{ payment.authorization_id or "—" }}</code></td>
    <td class="number"><strong>{{ payment.final_amount_cents | format_euros }}</strong></td>
  {% endcall %}
{% endblock %}
