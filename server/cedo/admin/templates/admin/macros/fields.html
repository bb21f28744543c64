{% from "macros/forms.html" import render_checkbox, render_choices, render_field %}
{% from "admin/macros/store.html" import CATEGORY_ICONS %}

{% macro render_named_field(field, hint=None) %}
  {{ render_field(field, field.name | format_label, hint, **kwargs) }}
{% endmacro %}

{#- The script refuses a larger file before it is sent, so that the form's values are not lost. -#}
{% macro render_file_field(field, label, hint, accept, max_bytes) %}
  {{ render_field(field, label, hint, accept=accept, data_max_bytes=max_bytes,
                  data_size_error=translate(en="Choose a file of up to {size} MB.", it="Scegli un file fino a {size} MB.", size=max_bytes // 1024 ** 2)) }}
{% endmacro %}

{% macro render_business_fields(form, max_image_bytes) %}
  {% set categories = [] %}
  {% for category, icon in CATEGORY_ICONS.items() %}{{ categories.append((category, category | format_label, icon)) or "" }}{% endfor %}
  {{ render_named_field(form.name) }}
  {{ render_choices(form.category, "category" | format_label, categories) }}
  <div class="columns">
    {{ render_named_field(form.address, translate(en="With the number and the city.", it="Con numero civico e città.")) }}
    {{ render_named_field(form.coordinates, translate(en="Paste coordinates such as 45.4770, 9.2085, or a map’s link that holds them.", it="Incolla coordinate come 45.4770, 9.2085, o il link di una mappa che le contiene.")) }}
    {{ render_named_field(form.contact_email, translate(en="Receives the counter link. Drivers don’t see it.", it="Riceve il link per la cassa. Gli utenti non la vedono.")) }}
    {{ render_choices(form.locale, "locale" | format_label, [("it", "it" | format_label, None), ("en", "en" | format_label, None)]) }}
  </div>
  {% if form.errors and form.jpeg_content %}
    {% set image_hint = translate(en="Choose {name} again: browsers don’t keep a file after an error.", it="Scegli di nuovo {name}: dopo un errore il browser non conserva il file.", name=form.get_image_name()) %}
  {% else %}
    {% set image_hint = translate(en="Shown in the app’s store. JPEG, PNG or WebP, up to 10 MB.", it="Compare nello store dell’app. JPEG, PNG o WebP, fino a 10 MB.") %}
  {% endif %}
  {{ render_file_field(form.image, translate(en="Image (optional)", it="Immagine (facoltativa)"), image_hint, "image/jpeg,image/png,image/webp", max_image_bytes) }}
{% endmacro %}

{% macro render_coupon_fields(form) %}
  {{ render_named_field(form.title) }}
  {{ render_named_field(form.terms, translate(en="Optional. Drivers read them before redeeming.", it="Facoltative. Gli utenti le leggono prima di riscattare."), rows=3) }}
  <div class="columns narrow-columns">
    {{ render_named_field(form.credit_cost, translate(en="A shared space earns 1 to 3.", it="Un posto condiviso ne vale da 1 a 3.")) }}
    {{ render_named_field(form.valid_until, translate(en="That day is included.", it="Quel giorno è compreso.")) }}
    {{ render_named_field(form.stock, translate(en="Units left. Empty is unlimited.", it="Pezzi rimasti. Vuoto: illimitata.")) }}
  </div>
{% endmacro %}

{#- A setting in `mixed_names` differs between the zones, and stays hidden while each keeps its own. -#}
{% macro render_tariff_fields(form, mixed_names=[]) %}
  {% set controls = {
    "rate_per_hour_cents": render_named_field(form.rate_per_hour_cents, translate(en="In euros: 1.50 or 1,50.", it="In euro: 1,50 oppure 1.50."), inputmode="decimal"),
    "paid_hours": render_named_field(form.paid_hours, translate(en="For example: Mon-Fri 9-13, 16-20; Sat 9-13:30. Empty means always.", it="Ad esempio: Lun-Ven 9-13, 16-20; Sab 9-13:30. Vuoto: sempre.")),
    "max_stay_minutes": render_named_field(form.max_stay_minutes, translate(en="Empty means no limit.", it="Vuoto: nessun limite.")),
    "holidays_free": render_checkbox(form.holidays_free, translate(en="Free on national holidays and the patron day", it="Gratis nei festivi nazionali e il giorno del patrono")),
  } %}
  {% for name, control in controls.items() %}
    {% if name in mixed_names %}
      <div class="mixed-setting">
        <label class="checkbox">
          <input type="checkbox" name="kept_names" value="{{ name }}" {{ "checked" if name in (form.kept_names.data or []) }} />
          <span><strong>{{ name | format_label }}:</strong> {{ translate(en="each zone keeps its own", it="ogni zona mantiene il proprio valore") }}</span>
        </label>
        {{ control }}
      </div>
    {% else %}
      {{ control }}
    {% endif %}
  {% endfor %}
{% endmacro %}

{% macro render_conflicts(conflicts) %}
  {% if conflicts %}
    <section class="card table-card">
      <div class="table-scroll">
        <table>
          <caption>{{ translate(en="Save again to replace these values with yours.", it="Salva di nuovo per sostituire questi valori con i tuoi.") }}</caption>
          <thead>
            <tr>
              <th scope="col">{{ translate(en="Field", it="Campo") }}</th>
              <th scope="col">{{ translate(en="Saved now", it="Valore salvato") }}</th>
              <th scope="col">{{ translate(en="Yours", it="Il tuo") }}</th>
            </tr>
          </thead>
          <tbody>
            {% for name, saved_value, typed_value in conflicts %}
              <tr>
                <td><strong>{{ name | format_label }}</strong></td>
                <td>{{ saved_value | format_field_value(name) }}</td>
                <td>{{ typed_value | format_field_value(name) }}</td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
    </section>
  {% endif %}
{% endmacro %}
