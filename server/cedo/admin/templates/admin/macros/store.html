{% from "macros/icons.html" import render_icon %}
{% from "admin/macros/lists.html" import render_badge, render_row_link, render_table %}

{% set CATEGORY_ICONS = {"car_wash": "drop", "restaurant": "cutlery", "other": "shop"} %}

{#- `owner` is a business or a request, which has no image. -#}
{% macro render_thumbnail(owner) %}
  {% if owner.image_path %}
    <img class="thumbnail" src="{{ owner.image_path }}" alt="" loading="lazy" />
  {% else %}
    <span class="thumbnail {{ owner.category }}">{{ render_icon(CATEGORY_ICONS[owner.category]) }}</span>
  {% endif %}
{% endmacro %}

{% macro render_business_state(business) %}
  {% if business.active %}
    {{ render_badge("success", translate(en="Active", it="Attiva")) }}
  {% else %}
    {{ render_badge("neutral", translate(en="Deactivated", it="Disattivata")) }}
  {% endif %}
{% endmacro %}

{% macro render_coupon_state(coupon) %}
  {% if not (coupon.active and coupon.business.active) %}
    {{ render_badge("neutral", translate(en="Deactivated", it="Disattivato")) }}
  {% elif coupon.is_expired %}
    {{ render_badge("neutral", translate(en="Expired", it="Scaduto")) }}
  {% elif coupon.stock == 0 %}
    {{ render_badge("warning", translate(en="Sold out", it="Esaurito")) }}
  {% else %}
    {{ render_badge("success", "available" | format_label) }}
  {% endif %}
{% endmacro %}

{% macro render_coupon_table(page, empty_message, empty_action, names_business) %}
  {% set headings = [
    "Coupon",
    (translate(en="Credits", it="Crediti"), "number"),
    ("stock" | format_label, "number"),
    (translate(en="Redeemed", it="Riscattati"), "number"),
    (translate(en="Used", it="Usati"), "number"),
    "valid_until" | format_label,
    translate(en="Status", it="Stato"),
  ] %}
  {% call(coupon) render_table(page, headings, ("ticket", translate(en="No coupons", it="Nessun coupon"), empty_message), empty_action) %}
    <td>{{ render_row_link(url_for("admin.coupons.edit_coupon", coupon_id=coupon.id), coupon.title, coupon.business.name if names_business) }}</td>
    <td class="number">{{ coupon.credit_cost | format_count }}</td>
    <td class="number">{{ translate(en="Unlimited", it="Illimitata") if coupon.stock is none else coupon.stock | format_count }}</td>
    <td class="number">{{ coupon.redeemed_count | format_count }}</td>
    <td class="number">{{ coupon.used_count | format_count }}</td>
    <td class="single-line">{{ coupon.valid_until | format_short_date }}</td>
    <td>{{ render_coupon_state(coupon) }}</td>
  {% endcall %}
{% endmacro %}
