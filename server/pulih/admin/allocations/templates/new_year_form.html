{% extends "admin/templates/frame.html" %}
{% block title %}{{ t("allocations.new_year.title") }}{% endblock %}
{% block breadcrumbs %}{{ breadcrumb_links("allocations") }}{% endblock %}
{% block subtitle %}{{ t("allocations.new_year.subtitle", year=year) }}{% endblock %}

{% block content %}
<nav class="pills" aria-label="{{ t('allocations.year') }}">
  {% for option in years %}{{ ui.pill(option, "/admin/allocations/new-year/" ~ option, option == year) }}{% endfor %}
</nav>

{% call form_card(t("allocations.new_year.submit", year=year), section_path) %}
{% if categories %}
<div>
  <h2>{{ t("allocations.new_year.limits") }}</h2>
  <p class="muted">{{ t("allocations.new_year.repeatable") }}</p>
</div>
<div class="field-row">
  {% for field_name, category in categories.items() %}
  {{ bound_field(field_name, category.name, prefix="RM", inputmode="decimal", hint=t("allocations.staff_count", count=category.staff_count)) }}
  {% endfor %}
</div>
{% else %}
{{ ui.empty_state("checkmark-circle", t("allocations.new_year.complete_title", year=year), t("allocations.new_year.complete_text"), "success") }}
{% endif %}
{% endcall %}
{% endblock %}
