{% macro change_list(changes) %}
{% if changes %}
<ul class="changes">
  {% for change in changes %}
  <li>
    <span class="muted">{{ change.label }}:</span>
    {% if change.old_text %}<del>{{ change.old_text }}</del>{% endif %}
    {% if change.old_text and change.new_text %} <span class="muted">{{ t("audit.changed_to") }}</span> {% endif %}
    {% if change.new_text %}<ins>{{ change.new_text }}</ins>{% endif %}
  </li>
  {% endfor %}
</ul>
{% endif %}
{% endmacro %}
