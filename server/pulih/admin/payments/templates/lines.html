{% import "web/templates/ui.html" as ui %}
{% import "web/templates/tables.html" as tables %}

{% macro member_lines(lines) %}
{% set numeric_headings = [t("payments.claims"), t("payments.amount")] %}
{% call tables.table(t("payments.detail.by_member"), [t("payments.member")] + numeric_headings, numeric_headings) %}
{% for line in lines %}
<tr>
  <td class="wide">
    <strong>{{ line.member_name }}</strong>
    {% if line.is_leaver %}{{ ui.chip(t("payments.export.columns.is_leaver"), "neutral", "ban") }}{% endif %}
    <small>{{ line.member_no }}</small>
    {% if line.previously_exported_sen %}
    {{ ui.chip(t("payments.detail.exported_amount", amount=line.previously_exported_sen | amount), "warning", "warning") }}
    {% endif %}
  </td>
  <td class="numeric">{{ line.claim_count | number }}</td>
  <td class="numeric"><strong>{{ line.total_sen | amount }}</strong></td>
</tr>
{% endfor %}
{% endcall %}
{% endmacro %}

{% macro claim_lines(lines) %}
{% set numeric_headings = [t("payments.amount")] %}
{% call tables.table(t("payments.detail.by_claim"), [t("payments.export.columns.reference_no"), t("payments.member")] + numeric_headings, numeric_headings) %}
{% for line in lines %}
<tr>
  <td class="nowrap">
    <strong>{{ line.reference_no }}</strong>
    <small>{{ t("payments.detail.approved_on", date=line.approved_at | date) }}</small>
  </td>
  <td class="wide">
    {{ line.member_name }}<small>{{ line.member_no }}</small>
    {% if line.previous_export_batch_no %}
    {{ ui.chip(t("payments.detail.exported_in", batch_no=line.previous_export_batch_no), "warning", "warning") }}
    {% endif %}
  </td>
  <td class="numeric"><strong>{{ line.approved_sen | amount }}</strong></td>
</tr>
{% endfor %}
{% endcall %}
{% endmacro %}
