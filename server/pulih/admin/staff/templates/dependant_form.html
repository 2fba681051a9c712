{% extends "admin/templates/frame.html" %}
{% set staff_url = "/admin/staff/" ~ staff.user.id %}

{% block title %}{{ t("staff.dependants.edit") if dependant else t("staff.dependants.add") }}{% endblock %}
{% block breadcrumbs %}{{ breadcrumb_links("staff", (staff.user.name, staff_url)) }}{% endblock %}

{% block content %}
{% call form_card(t("common.save") if dependant else t("staff.dependants.add"), staff_url) %}
{{ bound_field("name", t("staff.fields.name")) }}
{% call forms.choice_group("relation", t("staff.dependants.relation"), form.describe_error("relation", locale)) %}
{% for relation in ["spouse", "child"] %}
{{ forms.choice("relation", t("staff.relations." ~ relation), relation, form.get_value("relation") == relation, type="radio") }}
{% endfor %}
{% endcall %}
<div class="field-row">
  {{ bound_field("birth_date", t("staff.dependants.birth_date"), hint=t("staff.dependants.date_hint")) }}
  {{ bound_field("coverage_end_date", t("staff.dependants.coverage_end_date"), is_optional=true, hint=t("staff.dependants.coverage_hint")) }}
</div>
{% if dependant %}
{{ forms.choice("is_active", t("staff.statuses.active"), is_checked=form.get_value("is_active"), hint=t("staff.dependants.active_hint")) }}
{% endif %}
{% endcall %}
{% endblock %}
