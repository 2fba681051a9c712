{% extends "admin/templates/frame.html" %}
{% from "admin/staff/templates/macros.html" import role_chips, status_chip %}
{% set staff_url = "/admin/staff/" ~ user.id %}
{% set is_own = user.id == administrator.user_id %}

{% block title %}{{ user.name }}{% endblock %}
{% block breadcrumbs %}{{ breadcrumb_links("staff") }}{% endblock %}
{% block subtitle %}{{ member.member_no }} · {{ member.staff_category }}{% endblock %}

{% block actions %}
{{ ui.link_button(t("staff.detail.claims"), "/admin/claims?user_id=" ~ user.id, "text") }}
{{ ui.link_button(t("admin.history"), "/admin/audit?subject_id=" ~ user.id, "text") }}
{{ ui.link_button(t("staff.edit"), staff_url ~ "/edit", icon_name="create-outline") }}
{% endblock %}

{% block content %}
{% if form.errors %}{{ ui.notice("error", form.describe_error("is_active", locale)) }}{% endif %}

{% if form.get_value("link_url") %}
<div class="card card-highlighted stack">
  {{ bound_field("link_url", t("staff.link.label"), hint=t("staff.link.hint", name=user.name, days=link_lifetime_days), readonly="") }}
  <div class="actions">
    <button type="button" class="button button-primary" aria-live="polite" data-copy-input-id="link_url" data-copied-label="{{ t('staff.link.copied') }}">
      {{- ui.icon("copy-outline") }}{{ t("staff.link.copy") -}}
    </button>
  </div>
</div>
{% endif %}

<div class="columns">
  <div class="stack">
    <dl class="card details">
      {{ ui.detail(t("staff.fields.email"), user.email) }}
      {{ ui.detail(t("staff.fields.roles"), role_chips(user)) }}
      {{ ui.detail(t("staff.fields.locale"), t("staff.locales." ~ user.locale)) }}
    </dl>
    {% include "admin/staff/templates/detail_allocations.html" %}
    {% include "admin/staff/templates/detail_dependants.html" %}
  </div>
  {% include "admin/staff/templates/detail_actions.html" %}
</div>
{% endblock %}
