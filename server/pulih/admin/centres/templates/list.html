{% extends "admin/templates/frame.html" %}
{% set has_centres = rows.items or query or centre_type or is_panel_only %}

{% block title %}{{ t("admin.sections.centres") }}{% endblock %}
{% block subtitle %}{{ t("centres.subtitle") }}{% endblock %}
{% block actions %}{% if has_centres %}{{ ui.link_button(t("centres.add"), "/admin/centres/new", icon_name="add") }}{% endif %}{% endblock %}

{% block content %}
{% if has_centres %}
<div class="toolbar">
  {{ forms.search_form(t("centres.search"), query, type=centre_type, panel=is_panel_only or none) }}
  <nav class="pills" aria-label="{{ t('admin.filters') }}">
    {{ ui.pill(t("common.all"), build_url(type=none), centre_type is none) }}
    {% for option in centre_types %}
    {{ ui.pill(t("centres.types." ~ option), build_url(type=option), option == centre_type) }}
    {% endfor %}
    {{ ui.pill(t("centres.panel_only"), build_url(panel=none if is_panel_only else true), is_panel_only) }}
  </nav>
</div>
{% endif %}

{% if rows.items %}
{% call tables.table(self.title(), [t("centres.fields.name"), t("centres.location"), t("centres.fields.phone"), t("centres.panel")]) %}
{% for centre in rows.items %}
<tr>
  <td class="wide">
    <a class="row-link" href="/admin/centres/{{ centre.id }}">{{ centre.name }}</a>
    <small>{{ [t("centres.types." ~ centre.type), centre.centre_code] | select | join(" · ") }}</small>
  </td>
  <td>{{ [centre.postcode, centre.town or centre.district] | select | join(" ") }}<small>{{ centre.state or "" }}</small></td>
  <td class="nowrap">{{ (centre.phone or "") | truncate(24) }}</td>
  <td>{{ ui.chip(t("centres.panel"), "success", "checkmark-circle") if centre.is_panel else ui.chip(t("centres.non_panel")) }}</td>
</tr>
{% endfor %}
{% endcall %}
{{ pagination(rows) }}
{% elif has_centres %}
{{ no_matches() }}
{% else %}
<div class="card">
  {% call ui.empty_state("location-outline", t("centres.empty_title"), t("centres.empty_text")) %}
  {{ ui.link_button(t("admin.import_file"), "/admin/imports?kind=centres", icon_name="cloud-upload-outline") }}
  {{ ui.link_button(t("centres.add"), "/admin/centres/new", "secondary") }}
  {% endcall %}
</div>
{% endif %}
{% endblock %}
