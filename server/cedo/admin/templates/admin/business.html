{% extends "admin/layout.html" %}
{% from "macros/icons.html" import render_icon %}
{% from "admin/macros/actions.html" import render_action, render_confirmed_action, render_link_button %}
{% from "admin/macros/lists.html" import render_fact %}
{% from "admin/macros/store.html" import render_business_state, render_coupon_table, render_thumbnail %}
{% set section = "businesses" %}
{% set parent_link = (url_for(".list_businesses"), translate(en="Businesses", it="Attività")) %}

{% block title %}{{ business.name }}{% endblock %}
{% block subtitle %}{{ render_business_state(business) }} {{ business.category | format_label }}{% endblock %}
{% block actions %}
  {% if business.active %}
    {{ render_confirmed_action("deactivate", url_for(".deactivate_business", business_id=business.id), translate(en="Deactivate", it="Disattiva"),
      translate(en="Deactivate {name}?", it="Disattivare {name}?", name=business.name),
      translate(en="It leaves the map and the store, and its counter link stops working. Unused codes are cancelled for good, and drivers get their credits back.", it="Sparisce dalla mappa e dallo store, e il link per la cassa smette di funzionare. I codici non usati vengono annullati per sempre e i crediti rimborsati.")) }}
  {% else %}
    {{ render_action(url_for(".activate_business", business_id=business.id), translate(en="Activate", it="Riattiva")) }}
  {% endif %}
  {{ render_link_button(url_for(".edit_business", business_id=business.id), translate(en="Edit", it="Modifica"), "pencil") }}
{% endblock %}
{% block page %}
  <div class="split">
    <section class="card business-details">
      {{ render_thumbnail(business) }}
      <dl class="facts">
        {{ render_fact("address" | format_label, business.address) }}
        {{ render_fact("coordinates" | format_label, business.lat ~ ", " ~ business.lng,
          translate(en="Nearest street: {street}, {city}", it="Via più vicina: {street}, {city}", street=nearest_address.street, city=nearest_address.city) if nearest_address) }}
        {{ render_fact("contact_email" | format_label, business.contact_email, business.locale | format_label) }}
      </dl>
    </section>

    <section class="card stack">
      <h2>{{ translate(en="Counter link", it="Link per la cassa") }}</h2>
      {% for counter_url in get_flashed_messages(category_filter=["counter_url"]) %}
        <div class="search">
          <input id="counter-url" value="{{ counter_url }}" readonly aria-label="{{ translate(en='New counter link', it='Nuovo link per la cassa') }}" />
          <button type="button" data-copy-from="counter-url" aria-label="{{ translate(en='Copy', it='Copia') }}">{{ render_icon("copy") }}{{ render_icon("check") }}</button>
        </div>
        <p class="secondary">{{ translate(en="Copy it now if you need it: it is shown only once.", it="Se ti serve copialo ora: viene mostrato una sola volta.") }}</p>
      {% else %}
        <p class="secondary">
          {% if business.counter_link_issued_at %}
            {{ translate(en="Issued on {time}. Whoever has it can check this business’s codes and mark them as used.", it="Creato in data {time}. Chi lo ha può controllare i codici di questa attività e segnarli come usati.", time=business.counter_link_issued_at | format_date_time) }}
          {% else %}
            {{ translate(en="There is none, so the business can’t check drivers’ codes.", it="Non esiste, quindi l’attività non può controllare i codici dei clienti.") }}
          {% endif %}
        </p>
      {% endfor %}
      <div class="cluster">
        {% call render_confirmed_action("issue-link", url_for(".issue_link", business_id=business.id), translate(en="Issue a new link", it="Crea un nuovo link"),
          translate(en="Issue a new counter link?", it="Creare un nuovo link per la cassa?"),
          translate(en="Any earlier link stops working at once.", it="Quelli precedenti smettono subito di funzionare."), tone="") %}
          <label class="checkbox"><input type="checkbox" name="send_mail" checked /> {{ translate(en="E-mail it to {email}", it="Invialo a {email}", email=business.contact_email) }}</label>
        {% endcall %}
        {% if business.counter_link_issued_at %}
          {{ render_confirmed_action("revoke-link", url_for(".revoke_link", business_id=business.id), translate(en="Revoke", it="Revoca"),
            translate(en="Revoke the counter link?", it="Revocare il link per la cassa?"),
            translate(en="The business can’t check codes until you issue a new one.", it="L’attività non potrà controllare i codici finché non ne crei uno nuovo.")) }}
        {% endif %}
      </div>
    </section>
  </div>

  <div class="toolbar section-heading">
    <h2>{{ translate(en="Coupons", it="Coupon") }}</h2>
    {{ render_link_button(url_for("admin.coupons.create_coupon", business_id=business.id), translate(en="New coupon", it="Nuovo coupon"), "plus") }}
  </div>
  {{ render_coupon_table(page, translate(en="The business appears in the app once it has a coupon.", it="L’attività compare nell’app quando ha un coupon."), "", names_business=false) }}
{% endblock %}
