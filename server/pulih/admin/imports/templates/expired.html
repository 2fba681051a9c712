{% extends "admin/templates/frame.html" %}
{% block title %}{{ t("admin.sections.imports") }}{% endblock %}

{% block content %}
<div class="card">
  {% call ui.empty_state("time-outline", t("imports.expired.title"), t("imports.expired.text")) %}
  {{ ui.link_button(t("admin.import_file"), "/admin/imports") }}
  {% endcall %}
</div>
{% endblock %}
