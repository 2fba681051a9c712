{% extends "admin/templates/frame.html" %}
{% from "admin/imports/templates/macros.html" import row_counts %}
{% block breadcrumbs %}{{ breadcrumb_links("imports") }} {{ t("imports.kinds." ~ upload.kind) }}{% endblock %}
{% block title %}{{ t("imports.result.title", file_name=upload.file_name) }}{% endblock %}

{% block content %}
{% set section = "staff" if upload.kind == "dependants" else upload.kind %}
{{ ui.notice("success", t("imports.result.next_steps." ~ upload.kind), t("imports.result.saved", count=report.counts.write_count)) }}
{{ row_counts(report.counts, t("imports.counts.skipped")) }}
{% if report.counts.invalid_count %}
{{ ui.notice("warning", t("imports.result.skipped_text"), t("imports.result.skipped", count=report.counts.invalid_count)) }}
{% endif %}
<div class="actions">
  {% if upload.kind == "staff" %}
  {{ ui.link_button(t("imports.result.import_allocations"), "/admin/imports?kind=allocations") }}
  {% elif upload.kind == "allocations" %}
  {{ ui.link_button(t("imports.result.invite_staff"), "/admin/staff") }}
  {% endif %}
  {{ ui.link_button(t("imports.result.open." ~ section), "/admin/" ~ section, "secondary") }}
  {{ ui.link_button(t("imports.another_file"), "/admin/imports?kind=" ~ upload.kind, "text") }}
</div>
{% endblock %}
