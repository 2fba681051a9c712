{% extends "admin/templates/frame.html" %}
{% from "admin/claims/templates/macros.html" import paid_chip, status_chip %}

{% block title %}{{ claim.reference_no }}{% endblock %}
{% block breadcrumbs %}{{ breadcrumb_links("claims") }}{% endblock %}
{% block subtitle %}<a href="/admin/staff/{{ claim.user_id }}">{{ claim.member_name }}</a> · {{ claim.member_no }}{% endblock %}

{% block content %}
<div class="form stack">
  <dl class="stats">
    {{ ui.stat(t("admin.claims.claimed"), claim.claimed_sen | amount) }}
    {% if claim.approved_sen %}{{ ui.stat(t("admin.claims.approved"), claim.approved_sen | amount, "success") }}{% endif %}
  </dl>
  <div class="section-header"><h2>{{ t("admin.claims.timeline") }}</h2></div>
  <dl class="card details">
    {% for status, changed_at in status_changes %}{{ ui.detail(status_chip(status), changed_at | datetime) }}{% endfor %}
    {% if claim.paid_on %}{{ ui.detail(paid_chip(), claim.paid_on | date) }}{% endif %}
  </dl>
  {{ ui.notice("neutral", t("admin.claims.privacy")) }}
</div>
{% endblock %}
