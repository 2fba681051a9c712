{% extends "admin/templates/frame.html" %}
{% from "admin/claims/templates/macros.html" import STATUS_STYLES, paid_chip, status_chip %}
{% set is_filtered = filters.query or filters.status or filters.is_blocked or rows.page_number > 1 %}

{% block title %}{{ t("admin.claims.member_title", name=staff.user.name) if staff else t("admin.sections.claims") }}{% endblock %}
{% block breadcrumbs %}{% if staff %}{{ breadcrumb_links("claims") }}{% endif %}{% endblock %}
{% block subtitle %}{{ t("admin.claims.privacy") }}{% endblock %}

{% block content %}
{% if rows.items or is_filtered %}
<div class="toolbar">
  {{ forms.search_form(t("admin.claims.search"), filters.query, status=filters.status, blocked=filters.is_blocked or none, user_id=staff.user.id if staff else none) }}
  <nav class="pills" aria-label="{{ t('admin.filters') }}">
    {{ ui.pill(t("common.all"), build_url(status=none, blocked=none), not (filters.status or filters.is_blocked)) }}
    {% for status in STATUS_STYLES %}
    {{ ui.pill(t("admin.claims.statuses." ~ status), build_url(status=status, blocked=none), status == filters.status) }}
    {% endfor %}
  </nav>
</div>
{% endif %}

{% if filters.is_blocked and rows.items %}
{{ ui.notice("warning", t("admin.claims.blocked_text"), t("admin.claims.blocked_title"), t("admin.claims.open_reviewers"), "/admin/staff?group=reviewers") }}
{% endif %}

{% if rows.items %}
{% set amount_headings = [t("admin.claims.claimed"), t("admin.claims.approved")] %}
{% call tables.table(t("admin.sections.claims"), [t("admin.claims.reference"), t("admin.roles.member"), t("admin.claims.status")] + amount_headings, amount_headings) %}
{% for claim in rows.items %}
<tr>
  <td class="nowrap"><a class="row-link" href="/admin/claims/{{ claim.id }}">{{ claim.reference_no }}</a><small>{{ claim.submitted_at | date }}</small></td>
  <td class="wide">{{ claim.member_name }}<small>{{ claim.member_no }}</small></td>
  <td>{{ paid_chip() if claim.paid_on else status_chip(claim.status) }}</td>
  <td class="numeric">{{ claim.claimed_sen | amount }}</td>
  <td class="numeric">{% if claim.approved_sen %}<strong>{{ claim.approved_sen | amount }}</strong>{% else %}–{% endif %}</td>
</tr>
{% endfor %}
{% endcall %}
{{ pagination(rows) }}
{% elif is_filtered %}
{{ no_matches() }}
{% else %}
<div class="card">{{ ui.empty_state("receipt-outline", t("admin.claims.empty_title"), t("admin.claims.empty_text")) }}</div>
{% endif %}
{% endblock %}
