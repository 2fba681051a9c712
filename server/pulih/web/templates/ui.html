{# A tone is one of: brand, success, warning, error, info, verified, neutral. #}
{% set TONE_ICONS = {"success": "checkmark-circle", "warning": "warning", "error": "alert-circle"} %}

{% macro icon(name) -%}
<span class="icon" aria-hidden="true">{{ load_icon(name) }}</span>
{%- endmacro %}

{% macro brand() -%}
<span class="brand">Pulih</span>
{%- endmacro %}

{% macro notice(tone, text, title=none, action_label=none, action_url=none) %}
<div class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'error' else 'status' }}">
  {{ icon(TONE_ICONS.get(tone, "information-circle")) }}
  <p>{% if title %}<strong>{{ title }}</strong> {% endif %}{{ text }}</p>
  {% if action_url %}
  <a href="{{ action_url }}">{{ action_label }}{{ icon("chevron-forward") }}</a>
  {% endif %}
</div>
{% endmacro %}

{% macro chip(label, tone="neutral", icon_name=none) -%}
<span class="chip tone-{{ tone }}">{% if icon_name %}{{ icon(icon_name) }}{% endif %}{{ label }}</span>
{%- endmacro %}

{# A variant is one of: primary, secondary, danger, text. #}
{% macro link_button(label, url, variant="primary", icon_name=none) -%}
<a class="button button-{{ variant }}" href="{{ url }}">
  {%- if icon_name %}{{ icon(icon_name) }}{% endif %}{{ label -}}
</a>
{%- endmacro %}

{# Goes inside <dl class="stats">. #}
{% macro stat(label, value, tone=none, caption=none) %}
<div class="card stat{% if tone %} tone-{{ tone }}{% endif %}">
  <dt>{{ label }}</dt>
  <dd class="stat-value{% if value | string | length > 9 %} stat-value-long{% endif %}">{{ value }}</dd>
  {% if caption %}<dd class="muted">{{ caption }}</dd>{% endif %}
</div>
{% endmacro %}

{# Goes inside <nav class="pills" aria-label="...">. #}
{% macro pill(label, url, is_selected) %}
<a class="pill" href="{{ url }}"{% if is_selected %} aria-current="true"{% endif %}>{{ label }}</a>
{% endmacro %}

{# Goes inside <dl class="details">. #}
{% macro detail(label, value) %}
<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
{% endmacro %}

{# A call block supplies the buttons. #}
{% macro empty_state(icon_name, title, text=none, tone="brand", heading_level=2) %}
<div class="empty-state tone-{{ tone }}">
  {{ icon(icon_name) }}
  <h{{ heading_level }}>{{ title }}</h{{ heading_level }}>
  {% if text %}<p>{{ text }}</p>{% endif %}
  {% if caller is defined %}<div class="actions">{{ caller() }}</div>{% endif %}
</div>
{% endmacro %}
