{# Macros that read the page's context: csrf_input, draft_token, build_url and form. #}
{% import "web/templates/ui.html" as ui %}
{% import "web/templates/forms.html" as forms %}
{% import "web/templates/tables.html" as tables %}

{% macro post_button(label, url, variant="primary", icon_name=none) %}
<form method="post" action="{{ url }}">{{ csrf_input }}{{ forms.submit_button(label, variant, icon_name) }}</form>
{% endmacro %}

{# A button that posts to url after confirmation in a dialog. #}
{% macro confirm_button(id, label, url, title, text, variant="danger", icon_name=none) %}
<button type="button" class="button button-{{ variant }}" data-dialog-id="{{ id }}" aria-haspopup="dialog">
  {%- if icon_name %}{{ ui.icon(icon_name) }}{% endif %}{{ label -}}
</button>
<dialog class="dialog" id="{{ id }}" aria-labelledby="{{ id }}-title" closedby="any">
  <form class="stack" method="post" action="{{ url }}">
    {{ csrf_input }}
    <h2 id="{{ id }}-title">{{ title }}</h2>
    <p>{{ text }}</p>
    <div class="actions">
      {{ forms.submit_button(t("common.cancel"), "text", formmethod="dialog") }}
      {{ forms.submit_button(label, "danger" if variant == "danger" else "primary") }}
    </div>
  </form>
</dialog>
{% endmacro %}

{# Keeps a form's text if the sign-in session ends. The form must post to the page's own path. #}
{% macro draft_input() -%}
<input type="hidden" name="draft_token" value="{{ draft_token }}">
{%- endmacro %}

{# A call block supplies the fields. The server validates, so that errors are translated. #}
{% macro form_card(submit_label, cancel_url) %}
<form class="form stack" method="post" novalidate>
  {{ csrf_input }}
  {{ draft_input() }}
  {% for name in form.list_hidden_names() %}<input type="hidden" name="{{ name }}" value="{{ form.get_value(name) }}">{% endfor %}
  {% if form.errors %}{{ ui.notice("error", t("admin.form_errors", count=form.errors | length), t("admin.not_saved")) }}{% endif %}
  <div class="card stack">{{ caller() }}</div>
  <div class="actions">
    {{ forms.submit_button(submit_label) }}
    {{ ui.link_button(t("common.cancel"), cancel_url, "text") }}
  </div>
</form>
{% endmacro %}

{# A text field with its value and error from form. #}
{% macro bound_field(name, label) %}
{{ forms.text_field(name, label, form.get_value(name), form.describe_error(name, locale), autocomplete="off", **kwargs) }}
{% endmacro %}

{# rows is a NumberedPage or an UncountedPage. #}
{% macro pagination(rows) %}
{{ tables.pagination(
  build_url(page=rows.page_number - 1) if rows.page_number > 1 else none,
  build_url(page=rows.page_number + 1) if rows.has_next_page else none,
  t("admin.row_range", first=rows.first_row_number, last=rows.last_row_number, total=rows.total_count)
  if rows.total_count is defined else t("admin.page_number", number=rows.page_number),
) }}
{% endmacro %}

{% macro no_matches(clear_url=section_path) %}
<div class="card">
  {% call ui.empty_state("search-outline", t("admin.no_matches.title"), t("admin.no_matches.text")) %}
  {{ ui.link_button(t("admin.no_matches.clear"), clear_url, "secondary") }}
  {% endcall %}
</div>
{% endmacro %}

{# The current section's link, followed by one link for each (label, url) argument. #}
{% macro breadcrumb_links(section_name) -%}
<a href="{{ section_path }}">{{ t("admin.sections." ~ section_name) }}</a> ›
{%- for label, url in varargs %} <a href="{{ url }}">{{ label }}</a> ›{% endfor %}
{%- endmacro %}
