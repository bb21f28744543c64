{% extends "business_portal/layout.html" %}
{% from "macros/icons.html" import render_icon %}

{% macro render_feature(icon, heading, message) %}
  <section class="card feature">
    <span class="icon-disc">{{ render_icon(icon) }}</span>
    <h2>{{ heading }}</h2>
    <p class="secondary">{{ message }}</p>
  </section>
{% endmacro %}

{% block title %}{{ translate(en="Park, share, earn", it="Parcheggia, condividi, guadagna") }}{% endblock %}

{% block header_content %}
  <div class="container hero hero-with-picture">
    <div class="stack">
      <h1>{{ translate(en="Leave your space to the next driver", it="Cedi il tuo posto a chi arriva") }}</h1>
      <p class="secondary">{{ translate(
        en="Cedo is the phone app that remembers where you parked, warns you before time runs out, and rewards you for sharing your space.",
        it="Cedo è l’app che ricorda dove hai parcheggiato, ti avvisa prima che la sosta scada e ti premia quando cedi il posto.") }}</p>
    </div>
    {% include "business_portal/map_picture.html" %}
  </div>
{% endblock %}

{% block content %}
  <div class="columns">
    {{ render_feature("bell", translate(en="Back in time", it="Torna in tempo"), translate(
      en="A reminder before your stay ends, and the way back to your car.",
      it="Un promemoria prima della scadenza e la strada per tornare all’auto.")) }}
    {{ render_feature("pin", translate(en="Spaces about to free up", it="Posti che si liberano"), translate(
      en="See where other drivers are leaving. Nobody sees who they are or what they drive.",
      it="Scopri dove qualcuno sta per partire. Nessuno vede chi è né che auto guida.")) }}
    {{ render_feature("ticket", translate(en="Credits that buy things", it="Crediti che valgono"), translate(
      en="Sharing earns credits for a car wash, a pizza or a coffee nearby.",
      it="Cedendo il posto guadagni crediti per un lavaggio, una pizza o un caffè in zona.")) }}
  </div>
  <section class="card invitation">
    <span class="halo">{{ render_icon("shop") }}</span>
    <div>
      <h2>{{ translate(en="Do you run a business?", it="Hai un’attività?") }}</h2>
      <p class="secondary">{{ translate(
        en="Offer a coupon, and appear on the map of drivers who are parking near you.",
        it="Offri un coupon e compari sulla mappa di chi parcheggia vicino a te.") }}</p>
    </div>
    <a class="button" href="{{ url_for('.show_request_form') }}">
      {{ translate(en="Ask for your coupons", it="Richiedi i tuoi coupon") }} {{ render_icon("arrow") }}
    </a>
  </section>
{% endblock %}
