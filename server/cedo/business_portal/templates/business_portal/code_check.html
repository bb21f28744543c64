{% from "macros/icons.html" import render_icon %}

{% set redemption = check.redemption %}
{% set valid_until = redemption.coupon.valid_until | format_date if redemption %}
{% set used_at = redemption.used_at | format_date_time if redemption and redemption.used_at %}
{% set tone, icon, heading, message = {
  "valid": ("info", "ticket", translate(en="Valid coupon", it="Coupon valido"),
    translate(en="Valid until {day}.", it="Scadenza: {day}.", day=valid_until)),
  "accepted": ("success", "check", translate(en="Coupon accepted", it="Coupon accettato"),
    translate(en="Marked as used. It won’t work again.", it="Segnato come usato. Non vale una seconda volta.")),
  "used": ("danger", "close", translate(en="Already used", it="Già usato"),
    translate(en="Used on {time}.", it="Data di utilizzo: {time}.", time=used_at)),
  "expired": ("danger", "clock", translate(en="Expired", it="Scaduto"),
    translate(en="It was valid until {day}.", it="Scadenza: {day}.", day=valid_until)),
  "cancelled": ("danger", "close", translate(en="Cancelled", it="Annullato"),
    translate(en="The customer’s credits were refunded.", it="I crediti sono stati restituiti al cliente.")),
  "other_business": ("warning", "shop", translate(en="Not one of yours", it="Non è un tuo coupon"),
    translate(en="This code is for another business.", it="Questo codice è di un’altra attività.")),
  "unknown": ("warning", "search", translate(en="Code not found", it="Codice non trovato"),
    translate(en="Check it on the customer’s phone and try again.", it="Ricontrollalo sul telefono del cliente e riprova.")),
}[check.status] %}

<section class="card code-check {{ tone }}">
  <div class="code-check-status" role="status">
    <span class="icon-disc">{{ render_icon(icon) }}</span>
    <div>
      <h2>{{ heading }}</h2>
      <p>{{ message }}</p>
    </div>
  </div>
  {% if redemption %}
    <div class="code-check-offer stack">
      <p class="code-cells">{% for character in redemption.code %}<span>{{ character }}</span>{% endfor %}</p>
      <div>
        <h3>{{ redemption.title }}</h3>
        <p class="secondary terms">{{ redemption.terms }}</p>
      </div>
      {% if check.status == "valid" %}
        <form method="post" class="stack">
          <input type="hidden" name="code" value="{{ redemption.code }}" />
          <input type="hidden" name="use_id" value="{{ new_use_id }}" />
          <button class="button">{{ render_icon("check") }} {{ translate(en="Mark as used", it="Segna come usato") }}</button>
        </form>
      {% endif %}
    </div>
  {% endif %}
</section>
