{% extends "admin/layout.html" %}
{% from "macros/forms.html" import render_checkbox, render_form_start %}
{% from "admin/macros/actions.html" import render_form_actions %}
{% from "admin/macros/fields.html" import render_business_fields, render_conflicts %}
{% from "admin/macros/store.html" import render_thumbnail %}
{% set section = "businesses" %}
{% set parent_link = (url_for(".show_business", business_id=business.id), business.name) if business else (url_for(".list_businesses"), translate(en="Businesses", it="Attività")) %}

{% block title %}{{ translate(en="Edit the business", it="Modifica l’attività") if business else translate(en="New business", it="Nuova attività") }}{% endblock %}
{% block page %}
  <form class="stack form-page" method="post" enctype="multipart/form-data">
    {{ render_form_start(form) }}
    {{ render_conflicts(conflicts) }}
    <section class="card stack">
      {{ render_business_fields(form, MAX_IMAGE_BYTES) }}
      {% if business and business.image_path %}
        <div class="with-thumbnail">
          {{ render_thumbnail(business) }}
          {{ render_checkbox(form.remove_image, translate(en="Remove the current image", it="Rimuovi l’immagine attuale")) }}
        </div>
      {% endif %}
    </section>
    {{ render_form_actions(translate(en="Save", it="Salva"), parent_link[0]) }}
  </form>
{% endblock %}
