{% import "web/templates/ui.html" as ui %}

{% set AMOUNT_HEADINGS = [t("allocations.limit_sen"), t("allocations.spent"), t("allocations.pending"), t("allocations.available")] %}

{% macro amount_cells(allocation) %}
<td class="numeric">{{ allocation.limit_sen | amount }}</td>
<td class="numeric">{{ allocation.spent_sen | amount }}</td>
<td class="numeric">{{ allocation.pending_sen | amount }}</td>
<td class="numeric"><strong>{{ allocation.available_sen | amount }}</strong></td>
{% endmacro %}

{% macro year_stats(totals, year) %}
{% set spent_share = totals.spent_sen / (totals.limit_sen or 1) %}
<dl class="stats">
  {{ ui.stat(t("allocations.totals.limit", year=year), totals.limit_sen | amount, caption=t("allocations.staff_count", count=totals.allocation_count)) }}
  {{ ui.stat(t("allocations.spent"), totals.spent_sen | amount, "brand", t("allocations.totals.spent_caption", share=spent_share)) }}
  {{ ui.stat(t("allocations.pending"), totals.pending_sen | amount, "warning", t("allocations.totals.pending_caption")) }}
</dl>
{% endmacro %}
