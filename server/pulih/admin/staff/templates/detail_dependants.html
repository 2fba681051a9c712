<div class="section-header">
  <h2>{{ t("staff.dependants.title") }}</h2>
  {{ ui.link_button(t("staff.dependants.add"), staff_url ~ "/dependants/new", "text", "add") }}
</div>

{% if dependants %}
{% call tables.table(t("staff.dependants.title"), [t("staff.fields.name"), t("staff.dependants.birth_date"), t("staff.dependants.coverage")]) %}
{% for dependant in dependants %}
<tr>
  <td class="wide">
    <a class="row-link" href="{{ staff_url }}/dependants/{{ dependant.id }}">{{ dependant.name }}</a>
    <small>{{ t("staff.relations." ~ dependant.relation) }}</small>
  </td>
  <td class="nowrap">{{ dependant.birth_date | date }}</td>
  <td>
    {% if not dependant.is_active %}
    {{ ui.chip(t("staff.statuses.deactivated"), "neutral", "ban") }}
    {% elif not dependant.is_covered_on(today) %}
    {{ ui.chip(t("staff.dependants.ended", date=dependant.coverage_end_date | date), "neutral", "time") }}
    {% elif dependant.coverage_end_date %}
    {{ ui.chip(t("staff.dependants.covered_until", date=dependant.coverage_end_date | date), "success", "checkmark-circle") }}
    {% else %}
    {{ ui.chip(t("staff.dependants.covered"), "success", "checkmark-circle") }}
    {% endif %}
  </td>
</tr>
{% endfor %}
{% endcall %}
{% else %}
<p class="card muted">{{ t("staff.dependants.empty") }}</p>
{% endif %}
