{% extends "business_portal/layout.html" %}
{% from "macros/components.html" import render_row %}
{% from "macros/forms.html" import render_choices, render_field, render_form_start %}

{% block title %}{{ translate(en="Ask for your coupons", it="Richiedi i tuoi coupon") }}{% endblock %}

{% block header_content %}
  <div class="container hero stack">
    <h1>{{ translate(en="Bring drivers to your door", it="Porta da te chi parcheggia in zona") }}</h1>
    <p class="secondary">{{ translate(
      en="Tell us what you’d like to offer, and we create the coupon. You need no app and no account.",
      it="Dicci cosa vuoi offrire e al coupon pensiamo noi. Non servono né app né account.") }}</p>
  </div>
{% endblock %}

{% block content %}
  <div class="request-layout">
    <form method="post" class="stack">
      {{ render_form_start(form) }}
      <section class="card stack">
        <h2>{{ translate(en="Your business", it="La tua attività") }}</h2>
        {{ render_field(form.business_name, translate(en="Business name", it="Nome dell’attività"), autocomplete="organization") }}
        {{ render_choices(form.category, translate(en="Kind of business", it="Tipo di attività"), [
          ("car_wash", translate(en="Car wash", it="Autolavaggio"), "drop"),
          ("restaurant", translate(en="Food and drink", it="Bar e ristoranti"), "cutlery"),
          ("other", translate(en="Other", it="Altro"), "shop"),
        ]) }}
        {{ render_field(form.address, translate(en="Street address", it="Indirizzo"),
          translate(en="Street, number and city.", it="Via, numero civico e città."), autocomplete="street-address") }}
      </section>
      <section class="card stack">
        <h2>{{ translate(en="The coupon", it="Il coupon") }}</h2>
        {{ render_field(form.offer_title, translate(en="Your offer", it="La tua offerta"),
          translate(en="For example: coffee and brioche.", it="Ad esempio: caffè e brioche.")) }}
        {{ render_field(form.offer_terms, translate(en="Conditions (optional)", it="Condizioni (facoltative)"),
          translate(en="Days and hours, how many, and until when.", it="Giorni e orari, quanti coupon e fino a quando."), rows=3) }}
      </section>
      <section class="card stack">
        <h2>{{ translate(en="How to reach you", it="I tuoi contatti") }}</h2>
        {{ render_field(form.contact_name, translate(en="Your name", it="Il tuo nome"), autocomplete="name") }}
        {{ render_field(form.contact_email, "E-mail",
          translate(en="We send our answer here.", it="Ti risponderemo qui."), autocomplete="email") }}
        {{ render_field(form.contact_phone, translate(en="Phone (optional)", it="Telefono (facoltativo)"), type="tel", autocomplete="tel") }}
      </section>
      <button class="button">{{ translate(en="Send request", it="Invia la richiesta") }}</button>
      <p class="secondary note">{{ translate(
        en="Drivers never see your contact details.", it="Chi usa l’app non vede mai i tuoi contatti.") }}</p>
    </form>
    <aside class="card rows">
      <h2>{{ translate(en="How it works", it="Come funziona") }}</h2>
      <ol class="rows">
        {{ render_row("mail", translate(en="You ask", it="Tu chiedi"), translate(
          en="We read your request and answer by e-mail.", it="Leggiamo la richiesta e ti rispondiamo per e-mail.")) }}
        {{ render_row("pin", translate(en="Drivers find you", it="Ti trovano in zona"), translate(
          en="Your offer appears on the map and in Cedo’s store.", it="La tua offerta compare sulla mappa e nel negozio di Cedo.")) }}
        {{ render_row("ticket", translate(en="You check the code", it="Controlli il codice"), translate(
          en="Type it on your private page, on any phone. Each code works once.",
          it="Lo inserisci nella tua pagina privata, da qualsiasi telefono. Ogni codice vale una volta.")) }}
      </ol>
    </aside>
  </div>
{% endblock %}
