{% extends "admin/templates/frame.html" %}
{% from "admin/audit/templates/macros.html" import change_list %}
{% from "admin/imports/templates/macros.html" import row_counts %}
{% block breadcrumbs %}{{ breadcrumb_links("imports") }} {{ t("imports.kinds." ~ upload.kind) }}{% endblock %}
{% block title %}{{ t("imports.preview.title", file_name=upload.file_name) }}{% endblock %}
{% block subtitle %}
{% if report.sheet_name %}
{{ t("imports.preview.sheet_source", count=report.counts.total_count, sheet_name=report.sheet_name, row_number=report.heading_row_number) }}
{% else %}
{{ t("imports.preview.file_source", count=report.counts.total_count, row_number=report.heading_row_number) }}
{% endif %}
{{ t("imports.preview.not_saved") }}
{% endblock %}

{% block content %}
{% set SUBJECT_FIELDS = ["member_no", "name", "year"] %}
{% set counts = report.counts %}
{% if is_outdated %}{{ ui.notice("warning", t("imports.preview.outdated.text"), t("imports.preview.outdated.title")) }}{% endif %}

{{ row_counts(counts, t("imports.counts.invalid")) }}

{% if counts.invalid_count %}
{{ ui.notice(
  "error",
  t("imports.preview.correct_or_skip") if counts.write_count else t("imports.preview.correct"),
  t("imports.preview.invalid_rows", count=counts.invalid_count),
) }}
{% elif not counts.write_count %}
{{ ui.notice("success", t("imports.preview.no_changes.text"), t("imports.preview.no_changes.title")) }}
{% endif %}
{% if report.date_examples %}
{% set date_text %}
{% for example in report.date_examples %}
{{ t("imports.preview.dates." ~ ("text" if example.text else "cell"), text=example.text, row_number=example.row_number, date=example.parsed_date | date) }}
{% endfor %}
{% endset %}
{{ ui.notice("info", date_text, t("imports.preview.dates.title")) }}
{% endif %}
{% if report.ignored_headings %}
{{ ui.notice("neutral", report.ignored_headings | join(", ") | truncate(500), t("imports.preview.ignored_columns")) }}
{% endif %}
{% if report.ignored_row_numbers %}
{{ ui.notice("neutral", report.ignored_row_numbers | join(", ") | truncate(200), t("imports.preview.ignored_rows")) }}
{% endif %}

{% if tabs %}
<nav class="pills" aria-label="{{ t('imports.preview.tabs') }}">
  {% for tab in tabs %}
  {{ ui.pill(t("imports.counts." ~ tab), build_url(tab=tab), tab == selected_tab) }}
  {% endfor %}
</nav>

{% if selected_tab == "invalid" %}
{% call tables.table(t("imports.counts.invalid"), [t("imports.preview.row"), t("imports.guide.column"), t("imports.preview.value"), t("imports.preview.problem")]) %}
{% for problem in rows.items %}
<tr>
  <td class="nowrap row-number">{{ problem.row_number | number }}</td>
  <td>{{ problem.heading or t("imports.preview.whole_row") }}</td>
  <td class="wide"><strong>{{ problem.value }}</strong></td>
  <td class="wide">{{ t(problem.translation_key, **problem.parameters) }}</td>
</tr>
{% endfor %}
{% endcall %}
{% else %}
{% call tables.table(t("imports.counts." ~ selected_tab), [t("imports.preview.row"), t("imports.preview.record"), t("imports.preview.details." ~ selected_tab)]) %}
{% for row in rows.items %}
<tr>
  <td class="nowrap row-number">{{ row.row_number | number }}</td>
  <td class="wide"><strong>{{ row.subject }}</strong></td>
  <td class="wide">
    {% if selected_tab == "new" %}
    <p class="changes">
      {% for change in describe_changes({}, row.after, locale) if change.name not in SUBJECT_FIELDS %}
      <span class="muted">{% if not loop.first %}· {% endif %}{{ change.label }}:</span> {{ change.new_text }}
      {% endfor %}
    </p>
    {% else %}
    {{ change_list(describe_changes(row.before, row.after, locale)) }}
    {% endif %}
  </td>
</tr>
{% endfor %}
{% endcall %}
{% endif %}
{{ pagination(rows) }}
{% if unlisted_count %}<p class="muted">{{ t("imports.preview.unlisted", unlisted_count=unlisted_count) }}</p>{% endif %}
{% endif %}

{% set upload_url = "/admin/imports?kind=" ~ upload.kind %}
<form class="actions actions-sticky" method="post" action="/admin/imports/{{ upload.id }}">
  {{ csrf_input }}
  {% if counts.invalid_count %}
  {{ ui.link_button(t("imports.preview.upload_corrected"), upload_url) }}
  {% if counts.write_count %}
  {{ forms.submit_button(t("imports.preview.apply_and_skip", count=counts.valid_count, invalid_count=counts.invalid_count), "secondary", name="skip_invalid", value="on") }}
  {% endif %}
  {% elif counts.write_count %}
  {{ forms.submit_button(t("imports.preview.apply", count=counts.valid_count)) }}
  {{ ui.link_button(t("common.cancel"), upload_url, "text") }}
  {% else %}
  {{ ui.link_button(t("imports.another_file"), upload_url) }}
  {% endif %}
</form>
{% endblock %}
