{% extends "admin/templates/frame.html" %}
{% from "admin/payments/templates/macros.html" import batch_url, status_chip with context %}
{% from "admin/payments/templates/lines.html" import claim_lines, member_lines with context %}
{% block title %}{{ t("payments.detail.title", batch_no=batch.batch_no) }}{% endblock %}
{% block breadcrumbs %}{{ breadcrumb_links("payments") }}{% endblock %}
{% block subtitle %}{{ t("payments.detail.subtitle", date=batch.cutoff_date | date) }}{% endblock %}

{% block actions %}
{% if batch.status == "unpaid" %}
{{ ui.link_button(t("payments.discard.submit"), batch_url(batch) ~ "/discard", "danger") }}
{{ ui.link_button(t("payments.pay.submit"), batch_url(batch) ~ "/pay", icon_name="checkmark") }}
{% else %}
{{ status_chip(batch) }}
{% endif %}
{% endblock %}

{% block content %}
{% if batch.status == "discarded" %}
{{ ui.notice("neutral", t("payments.detail.discarded_text"), t("payments.closed.discarded") ~ ".") }}
{% elif batch.status == "paid" %}
{{ ui.notice("info", t("payments.detail.paid_text"), t("payments.detail.paid_title", date=batch.paid_on | date)) }}
{% elif batch.exported_at %}
{{ ui.notice("info", t("payments.detail.awaiting_payment_text"), t("payments.discard.exported_title", date=batch.exported_at | date)) }}
{% endif %}
{% if batch.status == "unpaid" and batch.previously_exported_count %}
{{ ui.notice("warning", t("payments.detail.exported_text"), t("payments.detail.exported_title", count=batch.previously_exported_count)) }}
{% endif %}

<dl class="stats">
  {{ ui.stat(t("payments.control_total"), batch.total_sen | amount, "brand") }}
  {{ ui.stat(t("payments.members"), batch.member_count | number) }}
  {{ ui.stat(t("payments.claims"), batch.claim_count | number) }}
</dl>

<div class="columns columns-reversed">
  <div class="stack">
    <div class="toolbar">
      <nav class="pills" aria-label="{{ t('payments.detail.views') }}">
        {{ ui.pill(t("payments.detail.by_member"), build_url(view=none), view == "members") }}
        {{ ui.pill(t("payments.detail.by_claim"), build_url(view="claims"), view == "claims") }}
      </nav>
      {{ forms.search_form(t("payments.detail.search"), query, view=view) }}
    </div>
    {% if rows.items %}
    {{ member_lines(rows.items) if view == "members" else claim_lines(rows.items) }}
    {{ pagination(rows) }}
    {% else %}
    {{ no_matches(build_url(q=none)) }}
    {% endif %}
  </div>

  <div class="stack">
    {% if batch.status != "discarded" %}
    <section class="card action-list">
      <div>
        <h2>{{ t("payments.detail.export_title") }}</h2>
        <p class="muted">{{ t("payments.detail.export_text") }}</p>
        {% for kind in ("workbook", "payroll", "claims") %}
        {{ post_button(t("audit.values.export_kind." ~ kind), batch_url(batch) ~ "/exports/" ~ kind, "secondary", "download-outline") }}
        {% endfor %}
      </div>
    </section>
    {% endif %}
    <dl class="card details">
      {{ ui.detail(t("payments.status"), status_chip(batch)) }}
      {{ ui.detail(t("payments.detail.created"), batch.created_at | datetime) }}
      {% if batch.exported_at %}{{ ui.detail(t("payments.detail.exported"), batch.exported_at | datetime) }}{% endif %}
      {% if batch.paid_on %}
      {{ ui.detail(t("audit.fields.paid_on"), batch.paid_on | date) }}
      {{ ui.detail(t("audit.fields.payment_reference"), batch.payment_reference) }}
      {% endif %}
      {% if batch.discard_reason %}{{ ui.detail(t("audit.fields.change_reason"), batch.discard_reason) }}{% endif %}
    </dl>
    {{ ui.link_button(t("payments.detail.history"), "/admin/audit?subject_id=" ~ batch.id, "text", "time-outline") }}
  </div>
</div>
{% endblock %}
