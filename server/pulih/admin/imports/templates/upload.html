{% extends "admin/templates/frame.html" %}
{% block title %}{{ t("admin.sections.imports") }}{% endblock %}
{% block subtitle %}{{ t("imports.upload.subtitle") }}{% endblock %}

{% block content %}
<nav class="pills" aria-label="{{ t('imports.upload.kind') }}">
  {% for name in kinds %}
  {{ ui.pill(t("imports.kinds." ~ name), build_url(kind=name), name == kind) }}
  {% endfor %}
</nav>

<div class="columns">
  <div class="stack">
    <form class="card stack" method="post" action="{{ build_url(kind=kind) }}" enctype="multipart/form-data" novalidate>
      {{ csrf_input }}
      {{ forms.file_field(
        "file",
        t("imports.upload.labels." ~ kind),
        error=error.format_message(locale) if error else none,
        hint=t("imports.upload.hint", megabytes=max_megabytes, row_count=max_row_count),
        accept=".xlsx,.csv,.tsv,.txt",
      ) }}
      <div class="actions">{{ forms.submit_button(t("imports.upload.submit")) }}</div>
    </form>

    {% call tables.table(t("imports.guide.label"), [t("imports.guide.column"), t("imports.guide.content")]) %}
    {% for column in columns %}
    <tr>
      <td class="nowrap">
        <strong>{{ t("imports.headings." ~ column.name) }}</strong>
        {% if not column.is_required %}<span class="muted">({{ t("common.optional") }})</span>{% endif %}
        <small>{{ column.name }}</small>
      </td>
      <td class="wide">{{ t("imports.guide." ~ kind ~ "." ~ column.name) }}</td>
    </tr>
    {% endfor %}
    {% endcall %}
  </div>

  <aside class="card action-list" aria-label="{{ t('imports.template.title') }}">
    <div>
      <h2>{{ t("imports.template.title") }}</h2>
      <p class="muted">{{ t("imports.template.text") }}</p>
      {{ ui.link_button(t("imports.template.xlsx"), "/admin/imports/templates/" ~ kind ~ ".xlsx", "secondary", "download-outline") }}
      {{ ui.link_button(t("imports.template.csv"), "/admin/imports/templates/" ~ kind ~ ".csv", "secondary", "download-outline") }}
    </div>
    <div>
      <h2>{{ t("imports.own_file.title") }}</h2>
      <p class="muted">{{ t("imports.own_file.text") }}</p>
    </div>
    <div>
      <h2>{{ t("imports.repeat.title") }}</h2>
      <p class="muted">{{ t("imports.repeat.text") }}</p>
    </div>
  </aside>
</div>
{% endblock %}
