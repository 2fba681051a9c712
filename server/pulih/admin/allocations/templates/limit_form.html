{% extends "admin/templates/frame.html" %}
{% block title %}{{ t("allocations.limit.title", year=year) }}{% endblock %}
{% block breadcrumbs %}{{ breadcrumb_links("allocations") }}{% endblock %}
{% block subtitle %}<a href="/admin/staff/{{ staff.user.id }}">{{ staff.user.name }}</a> · {{ staff.member.member_no }} · {{ staff.member.staff_category }}{% endblock %}

{% block content %}
{% if allocation %}
<dl class="form stats">
  {{ ui.stat(t("allocations.spent"), allocation.spent_sen | amount, "brand") }}
  {{ ui.stat(t("allocations.pending"), allocation.pending_sen | amount, "warning") }}
  {{ ui.stat(t("allocations.available"), allocation.available_sen | amount) }}
</dl>
{% endif %}

{% if staff.user.id == administrator.user_id %}
<div class="form">{{ ui.notice("info", t("allocations.errors.own_limit")) }}</div>
{% else %}
{% set minimum_sen = allocation.spent_sen + allocation.pending_sen if allocation else 0 %}
{% call form_card(t("common.save") if allocation else t("allocations.limit.set"), back_url) %}
{{ bound_field("limit_sen", t("allocations.limit_sen"), prefix="RM", inputmode="decimal",
  hint=t("allocations.limit.minimum_hint", minimum=minimum_sen | amount) if minimum_sen else none) }}
{{ bound_field("change_reason", t("allocations.limit.reason"), hint=t("allocations.limit.reason_hint")) }}
{% endcall %}
{% endif %}
{% endblock %}
