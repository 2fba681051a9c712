{% import "web/templates/ui.html" as ui %}

{# A call block supplies the rows. Cells under numeric_headings take class="numeric". #}
{% macro table(label, headings, numeric_headings=()) %}
<div class="card table" role="group" aria-label="{{ label }}" tabindex="0">
  <table>
    <thead>
      <tr>
        {% for heading in headings %}
        <th scope="col"{% if heading in numeric_headings %} class="numeric"{% endif %}>{{ heading }}</th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>{{ caller() }}</tbody>
  </table>
</div>
{% endmacro %}

{% macro pagination(previous_url, next_url, summary=none) %}
{% if previous_url or next_url %}
<nav class="pagination" aria-label="{{ t('common.pagination.label') }}">
  {% if summary %}<p class="muted">{{ summary }}</p>{% endif %}
  {% if previous_url %}
  <a class="pill" rel="prev" href="{{ previous_url }}">{{ ui.icon("chevron-back") }}{{ t("common.pagination.previous") }}</a>
  {% endif %}
  {% if next_url %}
  <a class="pill" rel="next" href="{{ next_url }}">{{ t("common.pagination.next") }}{{ ui.icon("chevron-forward") }}</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}
