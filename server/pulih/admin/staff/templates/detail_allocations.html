{% from "admin/allocations/templates/macros.html" import AMOUNT_HEADINGS, amount_cells %}
<div class="section-header"><h2>{{ t("admin.sections.allocations") }}</h2></div>

{% if today.year not in allocations | map(attribute="year") %}
{{ ui.notice(
  "warning" if user.is_active else "neutral", t("staff.detail.no_allocation", year=today.year),
  action_label=t("allocations.limit.set"),
  action_url="/admin/allocations/" ~ today.year ~ "/" ~ user.id,
) }}
{% endif %}

{% if allocations %}
{% call tables.table(t("admin.sections.allocations"), [t("allocations.year")] + AMOUNT_HEADINGS, AMOUNT_HEADINGS) %}
{% for allocation in allocations %}
<tr>
  <td><a class="row-link" href="/admin/allocations/{{ allocation.year }}/{{ user.id }}">{{ allocation.year }}</a></td>
  {{ amount_cells(allocation) }}
</tr>
{% endfor %}
{% endcall %}
{% endif %}
