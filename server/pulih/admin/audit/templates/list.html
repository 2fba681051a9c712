{% extends "admin/templates/frame.html" %}
{% from "admin/audit/templates/macros.html" import change_list %}

{% block title %}{{ t("admin.sections.audit") }}{% endblock %}
{% block subtitle %}{{ t("audit.filtered_subtitle") if subject_id else t("audit.subtitle") }}{% endblock %}
{% block actions %}{% if subject_id %}{{ ui.link_button(t("audit.show_all"), section_path, "secondary") }}{% endif %}{% endblock %}

{% block content %}
{% if rows.items or query %}
<div class="toolbar">{{ forms.search_form(t("audit.search"), query, subject_id=subject_id) }}</div>
{% endif %}

{% if rows.items %}
{% call tables.table(self.title(), [t("audit.columns.when"), t("audit.columns.what"), t("audit.columns.changes")]) %}
{% for entry, actor_email in rows.items %}
<tr>
  <td class="nowrap">{{ entry.at | datetime }}<small>{{ actor_email or t("audit.command_line") }}</small></td>
  <td class="wide"><strong>{{ t("audit.actions." ~ entry.action) }}</strong><small>{{ entry.subject }}</small></td>
  <td class="wide">{{ change_list(describe_changes(entry.before, entry.after, locale)) }}</td>
</tr>
{% endfor %}
{% endcall %}
{{ pagination(rows) }}
{% elif query %}
{{ no_matches() }}
{% else %}
<div class="card">{{ ui.empty_state("time-outline", t("audit.empty.title"), t("audit.empty.text")) }}</div>
{% endif %}
{% endblock %}
