{% set complete_count = checklist | selectattr("is_complete") | list | length %}
{% set next_step = checklist | rejectattr("is_complete") | first %}
<section class="card stack">
  <div class="card-header">
    <h2>{{ t("overview.checklist.title") }}</h2>
    <label class="muted" for="setup-progress">{{ t("overview.checklist.progress", complete=complete_count, total=checklist | length) }}</label>
  </div>
  <progress id="setup-progress" value="{{ complete_count }}" max="{{ checklist | length }}"></progress>
  <ol class="checklist">
    {% for step in checklist %}
    {% set key = "overview.checklist." ~ step.name %}
    <li class="tone-{{ 'success' if step.is_complete else 'brand' }}">
      <span class="checklist-marker">{{ ui.icon("checkmark") if step.is_complete else loop.index }}</span>
      <p><strong>{{ t(key ~ ".title") }}</strong><small>{{ t(key ~ ".text") }}</small></p>
      {% if step.is_complete %}
      {{ ui.chip(t("overview.checklist.complete"), "success") }}
      {% else %}
      {{ ui.link_button(t(key ~ ".action"), step.url, "primary" if step == next_step else "secondary") }}
      {% endif %}
    </li>
    {% endfor %}
  </ol>
</section>
