{% import "web/templates/ui.html" as ui %}

{% set STATUS_STYLES = {
  "active": ("success", "checkmark-circle"),
  "invited": ("info", "paper-plane"),
  "not_invited": ("warning", "time"),
  "deactivated": ("neutral", "ban"),
} %}

{% macro status_chip(status) -%}
{{ ui.chip(t("staff.statuses." ~ status), *STATUS_STYLES[status]) }}
{%- endmacro %}

{% macro role_chips(user) %}
<span class="chips">
  {% for role in user.roles + (["administrator"] if user.is_administrator else []) if role != "member" %}
  {{ ui.chip(t("admin.roles." ~ role), "brand") }}
  {% else %}
  {{ t("admin.roles.member") }}
  {% endfor %}
</span>
{% endmacro %}
