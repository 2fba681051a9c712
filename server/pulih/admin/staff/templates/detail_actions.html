<div class="card action-list">
  <div>
    <div class="card-header"><h2>{{ t("staff.account.title") }}</h2>{{ status_chip(status) }}</div>
    <p class="muted">
      {% if status == "invited" %}
      {{ t("staff.account.descriptions.invited", date=user.invited_at | date) }}
      {% else %}
      {{ t("staff.account.descriptions." ~ status) }}
      {% endif %}
    </p>
    {% if status in ("invited", "not_invited") %}
    {% if is_mail_configured %}
    {{ post_button(t("staff.account.invite_again") if status == "invited" else t("staff.account.invite"), staff_url ~ "/invitation", "secondary", "mail-outline") }}
    {% endif %}
    {{ post_button(t("staff.link.create"), staff_url ~ "/invitation-link", "secondary", "link-outline") }}
    {% elif status == "deactivated" %}
    {{ post_button(t("staff.account.reactivate"), staff_url ~ "/reactivate", "secondary") }}
    {% endif %}
  </div>

  {% if user.is_active %}
  <div>
    <div class="card-header">
      <h2>{{ t("staff.card.title") }}</h2>
      {% if member.card_valid_year >= today.year %}
      {{ ui.chip(t("staff.card.valid", year=member.card_valid_year), "success", "checkmark-circle") }}
      {% else %}
      {{ ui.chip(t("staff.card.expired", year=member.card_valid_year), "warning", "time") }}
      {% endif %}
    </div>
    <p class="muted">{{ t("staff.card.description") }}</p>
    {{ confirm_button("reissue", t("staff.card.reissue"), staff_url ~ "/card-code", t("staff.card.confirm_title"), t("staff.card.confirm_text"), "secondary") }}
  </div>

  <div>
    <h2>{{ t("staff.leaver.title") }}</h2>
    {% if is_own %}
    <p class="muted">{{ t("staff.errors.own_deactivation") }}</p>
    {% else %}
    <p class="muted">{{ t("staff.leaver.description") }}</p>
    {{ confirm_button("deactivate", t("staff.leaver.deactivate"), staff_url ~ "/deactivate", t("staff.leaver.confirm_title", name=user.name), t("staff.leaver.confirm_text")) }}
    {% endif %}
  </div>
  {% endif %}
</div>
