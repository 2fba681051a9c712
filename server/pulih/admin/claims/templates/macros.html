{% import "web/templates/ui.html" as ui %}

{% set STATUS_STYLES = {
  "submitted": ("info", "paper-plane"),
  "verified": ("verified", "shield-checkmark"),
  "returned": ("warning", "arrow-undo"),
  "approved": ("success", "checkmark-circle"),
  "rejected": ("error", "close-circle"),
  "cancelled": ("neutral", "ban"),
} %}

{% macro status_chip(status) -%}
{{ ui.chip(t("admin.claims.statuses." ~ status), *STATUS_STYLES[status]) }}
{%- endmacro %}

{% macro paid_chip() -%}
{{ ui.chip(t("admin.claims.paid"), "success", "cash-outline") }}
{%- endmacro %}
