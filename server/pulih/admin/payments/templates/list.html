{% extends "admin/templates/frame.html" %}
{% from "admin/payments/templates/macros.html" import batch_url, status_chip with context %}
{% block title %}{{ t("admin.sections.payments") }}{% endblock %}
{% block subtitle %}{{ t("payments.list.subtitle") }}{% endblock %}

{% block content %}
<dl class="stats">
  {{ ui.stat(t("payments.list.unbatched"), unbatched_sen | amount, "brand") }}
  {{ ui.stat(t("payments.list.unpaid"), total_sen_by_status["unpaid"] | amount, "warning") }}
  {{ ui.stat(t("payments.list.paid"), total_sen_by_status["paid"] | amount, "success") }}
</dl>

<div class="columns columns-reversed">
  <div class="stack">
    {% if rows.items %}
    {% set numeric_headings = [t("payments.claims"), t("payments.control_total")] %}
    {% call tables.table(t("payments.list.batches"), [t("payments.batch"), t("payments.status")] + numeric_headings, numeric_headings) %}
    {% for batch in rows.items %}
    <tr>
      <td class="nowrap">
        <a class="row-link" href="{{ batch_url(batch) }}"><strong>{{ batch.batch_no }}</strong></a>
        <small>{{ t("payments.list.cutoff", date=batch.cutoff_date | date) }}</small>
      </td>
      <td class="nowrap">{{ status_chip(batch) }}{% if batch.paid_on %}<small>{{ batch.paid_on | date }}</small>{% endif %}</td>
      <td class="numeric">{{ batch.claim_count | number }}</td>
      <td class="numeric"><strong>{{ batch.total_sen | amount }}</strong></td>
    </tr>
    {% endfor %}
    {% endcall %}
    {{ pagination(rows) }}
    {% else %}
    <div class="card">{{ ui.empty_state("cash-outline", t("payments.list.empty_title"), t("payments.list.empty_text")) }}</div>
    {% endif %}
  </div>

  <form class="card stack" method="post" action="{{ section_path }}" novalidate>
    {{ csrf_input }}
    {{ draft_input() }}
    <h2>{{ t("payments.create.title") }}</h2>
    {{ bound_field("cutoff_date", t("audit.fields.cutoff_date"), placeholder=t("payments.date_format"), hint=t("payments.create.hint")) }}
    {{ forms.submit_button(t("payments.create.submit"), icon_name="add") }}
  </form>
</div>
{% endblock %}
