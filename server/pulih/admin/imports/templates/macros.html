{% import "web/templates/ui.html" as ui %}

{% macro row_counts(counts, invalid_label) %}
<dl class="stats">
  {{ ui.stat(t("imports.counts.new"), counts.new_count | number, "success") }}
  {{ ui.stat(t("imports.counts.changed"), counts.changed_count | number, "info") }}
  {{ ui.stat(t("imports.counts.unchanged"), counts.unchanged_count | number, "neutral") }}
  {{ ui.stat(invalid_label, counts.invalid_count | number, "error" if counts.invalid_count else "neutral") }}
</dl>
{% endmacro %}
