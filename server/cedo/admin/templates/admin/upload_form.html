{% extends "admin/layout.html" %}
{% from "macros/forms.html" import render_field, render_form_start %}
{% from "admin/macros/actions.html" import render_form_actions %}
{% from "admin/macros/fields.html" import render_file_field, render_named_field, render_tariff_fields %}
{% set is_payment_zones = kind == "payment-zones" %}
{% set section = "cities" if is_payment_zones else "map_data" %}
{% set parent_link = (url_for("admin.cities.list_cities"), translate(en="Payment cities", it="Città")) if is_payment_zones else (url_for("admin.map_data.list_data_sets"), translate(en="Map data", it="Dati della mappa")) %}

{% block title %}{{ {
  "payment-zones": translate(en="Upload payment zones", it="Carica le zone a pagamento"),
  "car-parks": translate(en="Upload car parks", it="Carica i parcheggi"),
  "restricted-zones": translate(en="Upload restricted zones", it="Carica le ZTL"),
}[kind] }}{% endblock %}
{% block subtitle %}{{ translate(en="You’ll see the file drawn before anything changes.", it="Vedrai il file disegnato prima che cambi qualcosa.") }}{% endblock %}
{% block page %}
  <form class="stack form-page" method="post" enctype="multipart/form-data">
    {{ render_form_start(form) }}
    <section class="card stack">
      {{ render_file_field(form.file, "File", translate(en="GeoJSON or CSV, as cities publish them, up to 20 MB.", it="GeoJSON o CSV, come li pubblicano i Comuni, fino a 20 MB."), ".geojson,.json,.csv,.tsv,.txt", max_bytes) }}
      {% if is_payment_zones %}
        {{ render_named_field(form.city, translate(en="The file replaces all of this city’s zones.", it="Il file sostituisce tutte le zone di questa città.")) }}
      {% else %}
        <div class="columns">
          {{ render_named_field(form.city) }}
          {{ render_field(form.source_name, translate(en="Data set (optional)", it="Nome dei dati (facoltativo)"), translate(en="The file replaces the city’s data set of this name. By default, the file’s name.", it="Il file sostituisce i dati della città con questo nome. Se vuoto, il nome del file.")) }}
        </div>
      {% endif %}
    </section>
    {% if is_payment_zones %}
      <section class="card stack">
        <div>
          <h2>{{ translate(en="Tariff", it="Tariffa") }}</h2>
          <p class="secondary">{{ translate(en="For every zone whose tariff staff haven’t edited. You can change single zones afterwards.", it="Per tutte le zone la cui tariffa non è stata modificata dallo staff. Potrai poi cambiare le singole zone.") }}</p>
        </div>
        {{ render_tariff_fields(form) }}
      </section>
    {% endif %}
    {{ render_form_actions(translate(en="Preview", it="Anteprima"), parent_link[0]) }}
  </form>
{% endblock %}
