{# Extra keyword arguments of a control become its HTML attributes. #}
{% import "web/templates/ui.html" as ui %}

{% macro field_error(name, error) %}
{% if error %}
<p class="field-error" id="{{ name }}-error">{{ ui.icon("alert-circle") }}{{ error }}</p>
{% endif %}
{% endmacro %}

{# Passes the control's attributes to its call block. The first invalid control gets the focus. #}
{% macro field(name, label, error, hint, is_optional) %}
<div class="field">
  <label for="{{ name }}">
    {{- label }}{% if is_optional %} <span class="muted">({{ t("common.optional") }})</span>{% endif -%}
  </label>
  {{ caller({
    "id": name,
    "name": name,
    "required": none if is_optional else "",
    "autofocus": "" if error else none,
    "aria-invalid": "true" if error else none,
    "aria-describedby": name ~ "-error" if error else (name ~ "-hint" if hint else none),
  } | xmlattr) }}
  {{ field_error(name, error) }}
  {% if hint and not error %}<p class="field-hint" id="{{ name }}-hint">{{ hint }}</p>{% endif %}
</div>
{% endmacro %}

{% macro text_field(name, label, value="", error=none, hint=none, is_optional=false, type="text", prefix=none) %}
{% set extra_attributes = kwargs | xmlattr %}
{% call(attributes) field(name, label, error, hint, is_optional) %}
<div class="control">
  {% if prefix %}<span class="control-prefix">{{ prefix }}</span>{% endif %}
  <input type="{{ type }}"{% if value %} value="{{ value }}"{% endif %}{{ attributes }}{{ extra_attributes }}>
</div>
{% endcall %}
{% endmacro %}

{# The browser labels a file input in its own language, so the input lies invisibly over ours. #}
{% macro file_field(name, label, accept, error=none, hint=none) %}
{% call(attributes) field(name, label, error, hint, false) %}
<div class="drop-zone">
  <input type="file" accept="{{ accept }}"{{ attributes }}>
  {{ ui.icon("cloud-upload-outline") }}
  <strong aria-hidden="true" data-placeholder="{{ t('common.choose_file') }}"></strong>
</div>
{% endcall %}
{% endmacro %}

{# options is a list of (value, label) pairs. #}
{% macro select_field(name, label, options, value="", error=none) %}
{% call(attributes) field(name, label, error, none, false) %}
<div class="control control-select">
  <select{{ attributes }}>
    {% for option_value, option_label in options %}
    <option value="{{ option_value }}"{% if option_value == value %} selected{% endif %}>{{ option_label }}</option>
    {% endfor %}
  </select>
</div>
{% endcall %}
{% endmacro %}

{% macro choice(name, label, value="on", is_checked=false, hint=none, type="checkbox") %}
<label class="choice">
  <input type="{{ type }}" name="{{ name }}" value="{{ value }}"{% if is_checked %} checked{% endif %}{{ kwargs | xmlattr }}>
  <span>{{ label }}{% if hint %} <small>{{ hint }}</small>{% endif %}</span>
</label>
{% endmacro %}

{# A call block supplies the choices. #}
{% macro choice_group(name, legend, error=none, hint=none) %}
<fieldset class="field"{% if error %} aria-describedby="{{ name }}-error"{% endif %}>
  <legend>{{ legend }}</legend>
  <div class="choices">{{ caller() }}</div>
  {{ field_error(name, error) }}
  {% if hint %}<p class="field-hint">{{ hint }}</p>{% endif %}
</fieldset>
{% endmacro %}

{% macro submit_button(label, variant="primary", icon_name=none) -%}
<button type="submit" class="button button-{{ variant }}"{{ kwargs | xmlattr }}>
  {%- if icon_name %}{{ ui.icon(icon_name) }}{% endif %}{{ label -}}
</button>
{%- endmacro %}

{# Extra keyword arguments are the query parameters that a new search keeps. #}
{% macro search_form(label, query) %}
<form class="search" role="search" method="get">
  {% for name, value in kwargs.items() if value is not none %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  <input type="search" name="q" value="{{ query }}" placeholder="{{ label }}" aria-label="{{ label }}" maxlength="200">
  <button type="submit" aria-label="{{ t('common.search') }}">{{ ui.icon("search-outline") }}</button>
</form>
{% endmacro %}
