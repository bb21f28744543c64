"""The names that the console shows for enum values and for fields."""

from cedo.core.locales import LocalizedText

TAB_LABELS = {
    "all": LocalizedText(en="All", it="Tutto"),
    "active": LocalizedText(en="Active", it="Attive"),
    "deactivated": LocalizedText(en="Deactivated", it="Disattivate"),
    "available": LocalizedText(en="In the store", it="Nello store"),
    "unavailable": LocalizedText(en="Not in the store", it="Fuori dallo store"),
    "pending": LocalizedText(en="Waiting", it="In attesa"),
    "accepted": LocalizedText(en="Accepted", it="Accettate"),
    "declined": LocalizedText(en="Declined", it="Rifiutate"),
    "open": LocalizedText(en="Open", it="Aperte"),
    "dismissed": LocalizedText(en="Dismissed", it="Archiviate"),
    "resolved": LocalizedText(en="Resolved", it="Risolte"),
    "failed": LocalizedText(en="Declined", it="Rifiutati"),
    "unconfirmed": LocalizedText(en="Awaiting the gateway", it="In attesa del gateway"),
}

VALUE_LABELS = {
    "car_wash": LocalizedText(en="Car wash", it="Autolavaggio"),
    "restaurant": LocalizedText(en="Food and drink", it="Bar e ristoranti"),
    "other": LocalizedText(en="Other", it="Altro"),
    "en": LocalizedText(en="English", it="Inglese"),
    "it": LocalizedText(en="Italian", it="Italiano"),
    "payment-zones": LocalizedText(en="Payment zones", it="Zone a pagamento"),
    "car-parks": LocalizedText(en="Car parks", it="Parcheggi"),
    "restricted-zones": LocalizedText(en="Restricted zones", it="ZTL"),
    "stays": LocalizedText(en="Stays", it="Soste"),
    "spaces_shared": LocalizedText(en="Spaces shared", it="Posti condivisi"),
    "spaces_taken": LocalizedText(en="Spaces taken", it="Posti presi"),
    "credits_earned": LocalizedText(en="Credits earned", it="Crediti guadagnati"),
    "credits_spent": LocalizedText(en="Credits spent", it="Crediti spesi"),
    "redemptions": LocalizedText(en="Redemptions", it="Riscatti"),
    "share": LocalizedText(en="Shared a space", it="Posto condiviso"),
    "taken_bonus": LocalizedText(
        en="Space taken by another driver", it="Posto preso da un altro utente"
    ),
    "invite": LocalizedText(en="Invitation", it="Invito"),
    "redeem": LocalizedText(en="Coupon redeemed", it="Coupon riscattato"),
    "refund": LocalizedText(en="Refund", it="Rimborso"),
    "admin": LocalizedText(en="Adjustment by staff", it="Rettifica dello staff"),
    "short_stays": LocalizedText(en="Many very short stays", it="Molte soste brevissime"),
    "rapid_shares": LocalizedText(
        en="Spaces shared in quick succession", it="Posti condivisi a raffica"
    ),
    "repeated_taker": LocalizedText(
        en="Always the same taker", it="Posti presi sempre dallo stesso utente"
    ),
    "distant_takes": LocalizedText(en="Spaces taken from far away", it="Posti presi da lontano"),
    "impossible_travel": LocalizedText(en="Impossible travel", it="Spostamenti impossibili"),
    "invitation_burst": LocalizedText(en="Burst of invitations", it="Raffica di inviti"),
    "deleted_invitees": LocalizedText(
        en="Invitees who delete their accounts", it="Invitati che eliminano l’account"
    ),
}

FIELD_LABELS = {
    "name": LocalizedText(en="Name", it="Nome"),
    "category": LocalizedText(en="Category", it="Categoria"),
    "address": LocalizedText(en="Street address", it="Indirizzo"),
    "lat": LocalizedText(en="Latitude", it="Latitudine"),
    "lng": LocalizedText(en="Longitude", it="Longitudine"),
    "coordinates": LocalizedText(en="Position", it="Posizione"),
    "contact_email": LocalizedText(en="Contact e-mail", it="E-mail di contatto"),
    "locale": LocalizedText(en="Language of e-mails", it="Lingua delle e-mail"),
    "image": LocalizedText(en="Image", it="Immagine"),
    "title": LocalizedText(en="Title", it="Titolo"),
    "terms": LocalizedText(en="Terms", it="Condizioni"),
    "credit_cost": LocalizedText(en="Cost in credits", it="Costo in crediti"),
    "valid_until": LocalizedText(en="Valid until", it="Valido fino al"),
    "stock": LocalizedText(en="Stock", it="Disponibilità"),
    "reason": LocalizedText(en="Reason", it="Motivo"),
    "amount": LocalizedText(en="Credits", it="Crediti"),
    "flag_kind": LocalizedText(en="Flag", it="Segnalazione"),
    "refunded_count": LocalizedText(en="Codes refunded", it="Codici rimborsati"),
    "city": LocalizedText(en="City", it="Città"),
    "patron_day": LocalizedText(en="Patron day", it="Festa patronale"),
    "rate_per_hour_cents": LocalizedText(en="Hourly rate", it="Tariffa oraria"),
    "paid_hours": LocalizedText(en="Paid hours", it="Orari a pagamento"),
    "holidays_free": LocalizedText(en="Free on holidays", it="Gratis nei festivi"),
    "max_stay_minutes": LocalizedText(en="Maximum stay in minutes", it="Sosta massima in minuti"),
    "encoding": LocalizedText(en="Text encoding", it="Codifica del testo"),
    "crs": LocalizedText(en="Coordinate system", it="Sistema di coordinate"),
    "name_field": LocalizedText(en="Name column", it="Colonna del nome"),
    "code_field": LocalizedText(en="Code column", it="Colonna del codice"),
    "capacity_field": LocalizedText(en="Capacity column", it="Colonna dei posti"),
    "type_field": LocalizedText(en="Type column", it="Colonna del tipo"),
    "end_date_field": LocalizedText(en="End date column", it="Colonna della data di fine"),
    "excluded_types": LocalizedText(en="Types to leave out", it="Tipi da escludere"),
    "swap_axes": LocalizedText(
        en="Swap latitude and longitude", it="Inverti latitudine e longitudine"
    ),
    "added_count": LocalizedText(en="Added", it="Aggiunte"),
    "updated_count": LocalizedText(en="Updated", it="Aggiornate"),
    "unchanged_count": LocalizedText(en="Unchanged", it="Invariate"),
    "removed_count": LocalizedText(en="Removed", it="Rimosse"),
    "excluded_count": LocalizedText(en="Left out", it="Escluse"),
    "kept_tariff_count": LocalizedText(en="Edited tariffs kept", it="Tariffe modificate mantenute"),
    "duplicate_count": LocalizedText(en="Duplicates skipped", it="Duplicati ignorati"),
    "repaired_count": LocalizedText(en="Outlines repaired", it="Contorni corretti"),
}

AUDIT_ACTION_LABELS = {
    "staff_added": LocalizedText(en="Staff member added", it="Membro dello staff aggiunto"),
    "staff_removed": LocalizedText(en="Staff member removed", it="Membro dello staff rimosso"),
    "signed_in": LocalizedText(en="Signed in", it="Accesso"),
    "business_created": LocalizedText(en="Business created", it="Attività creata"),
    "business_edited": LocalizedText(en="Business edited", it="Attività modificata"),
    "business_activated": LocalizedText(en="Business activated", it="Attività riattivata"),
    "business_deactivated": LocalizedText(en="Business deactivated", it="Attività disattivata"),
    "counter_link_issued": LocalizedText(en="Counter link issued", it="Link per la cassa creato"),
    "counter_link_revoked": LocalizedText(
        en="Counter link revoked", it="Link per la cassa revocato"
    ),
    "coupon_created": LocalizedText(en="Coupon created", it="Coupon creato"),
    "coupon_edited": LocalizedText(en="Coupon edited", it="Coupon modificato"),
    "coupon_activated": LocalizedText(en="Coupon activated", it="Coupon riattivato"),
    "coupon_deactivated": LocalizedText(en="Coupon deactivated", it="Coupon disattivato"),
    "request_accepted": LocalizedText(en="Request accepted", it="Richiesta accettata"),
    "request_declined": LocalizedText(en="Request declined", it="Richiesta rifiutata"),
    "city_edited": LocalizedText(en="City edited", it="Città modificata"),
    "city_enabled": LocalizedText(en="City turned on", it="Città attivata"),
    "city_disabled": LocalizedText(en="City turned off", it="Città disattivata"),
    "tariffs_edited": LocalizedText(en="Tariffs edited", it="Tariffe modificate"),
    "file_imported": LocalizedText(en="File imported", it="File importato"),
    "data_set_removed": LocalizedText(en="Data set removed", it="Dati rimossi"),
    "flag_dismissed": LocalizedText(en="Flag dismissed", it="Segnalazione archiviata"),
    "flag_resolved": LocalizedText(en="Flag resolved", it="Segnalazione risolta"),
    "credits_adjusted": LocalizedText(en="Credits adjusted", it="Crediti rettificati"),
    "redeeming_suspended": LocalizedText(en="Redeeming suspended", it="Riscatti sospesi"),
    "redeeming_restored": LocalizedText(en="Redeeming restored", it="Riscatti riattivati"),
}

LABELS = TAB_LABELS | VALUE_LABELS | FIELD_LABELS | AUDIT_ACTION_LABELS
