{% extends "admin/templates/frame.html" %}
{% from "admin/allocations/templates/macros.html" import year_stats %}

{% block head %}
{{ super() }}
<link rel="stylesheet" href="{{ get_static_url('css/overview.css') }}">
{% endblock %}

{% block title %}{{ t("admin.sections.overview") }}{% endblock %}
{% block subtitle %}{{ organisation_name }} · {{ today | date }}{% endblock %}

{% block content %}
{% if checklist %}{% include "admin/overview/templates/checklist.html" %}{% endif %}

{% if warnings %}
<div class="warnings">
  {% for warning in warnings %}
  {% set key = "overview.warnings." ~ warning.name %}
  {% set parameters = {"count": warning.count, "year": warning.year} %}
  {{ ui.notice(
    warning.tone, t(key ~ ".text", **parameters), t(key ~ ".title", **parameters),
    t(key ~ ".action", **parameters) if warning.url else none, warning.url,
  ) }}
  {% endfor %}
</div>
{% endif %}

{% if not checklist %}
{{ year_stats(totals, today.year) }}
<div class="columns">
  {% include "admin/overview/templates/chart.html" %}
  {% include "admin/overview/templates/queues.html" %}
</div>
{% endif %}
{% endblock %}
