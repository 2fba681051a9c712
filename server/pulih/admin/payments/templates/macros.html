{% import "web/templates/ui.html" as ui %}

{% set STATUS_STYLES = {
  "unpaid": ("warning", "time"),
  "paid": ("success", "checkmark-circle"),
  "discarded": ("neutral", "ban"),
} %}

{% macro batch_url(batch) %}/admin/payments/{{ batch.id }}{% endmacro %}

{% macro status_chip(batch) -%}
{{ ui.chip(t("payments.statuses." ~ batch.status), *STATUS_STYLES[batch.status]) }}
{%- endmacro %}
