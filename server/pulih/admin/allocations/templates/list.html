{% extends "admin/templates/frame.html" %}
{% from "admin/allocations/templates/macros.html" import AMOUNT_HEADINGS, amount_cells, year_stats %}
{% set has_staff = totals.allocation_count or unallocated_count %}

{% block title %}{{ t("admin.sections.allocations") }}{% endblock %}
{% block subtitle %}{{ t("allocations.list.subtitle", year=year) }}{% endblock %}
{% block actions %}{% if has_staff %}{{ ui.link_button(t("allocations.new_year.title"), "/admin/allocations/new-year") }}{% endif %}{% endblock %}

{% block content %}
{% if has_staff %}
{{ year_stats(totals, year) }}
{% if unallocated_count and year in (current_year, current_year + 1) %}
{{ ui.notice(
  "warning", t("allocations.list.unallocated_text"), t("allocations.unallocated", count=unallocated_count, year=year),
  t("allocations.list.set_by_category"), "/admin/allocations/new-year/" ~ year,
) }}
{% endif %}
<div class="toolbar">
  {{ forms.search_form(t("staff.search"), query, year=year, unallocated=unallocated or none) }}
  <nav class="pills" aria-label="{{ t('admin.filters') }}">
    {% for option in years %}{{ ui.pill(option, build_url(year=option), option == year) }}{% endfor %}
    {{ ui.pill(t("allocations.list.no_allocation"), build_url(unallocated=none if unallocated else true), unallocated) }}
  </nav>
</div>
{% endif %}

{% if rows.items %}
{% call tables.table(self.title(), [t("admin.roles.member")] + AMOUNT_HEADINGS, AMOUNT_HEADINGS) %}
{% for user, member, allocation in rows.items %}
<tr>
  <td class="wide">
    <a class="row-link" href="/admin/allocations/{{ year }}/{{ user.id }}?{{ {'next': return_url} | urlencode }}">{{ user.name }}</a>
    <small>{{ member.member_no }} · {{ member.staff_category if user.is_active else t("staff.statuses.deactivated") }}</small>
  </td>
  {% if allocation %}
  {{ amount_cells(allocation) }}
  {% else %}
  <td class="numeric" colspan="4">{{ ui.chip(t("allocations.list.no_allocation"), "warning", "warning") }}</td>
  {% endif %}
</tr>
{% endfor %}
{% endcall %}
{{ pagination(rows) }}
{% elif has_staff %}
{{ no_matches() }}
{% else %}
<div class="card">
  {% call ui.empty_state("wallet-outline", t("allocations.list.empty_title"), t("allocations.list.empty_text")) %}
  {{ ui.link_button(t("allocations.list.open_staff"), "/admin/staff") }}
  {% endcall %}
</div>
{% endif %}
{% endblock %}
