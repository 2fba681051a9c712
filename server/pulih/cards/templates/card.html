{% extends "web/templates/public.html" %}
{% set language_url = "?" ~ code_query ~ "&lang=" ~ other_locale %}

{% block title %}{{ t("cards.title") }}{% endblock %}
{% block tagline %}{{ t("cards.title") }}{% endblock %}

{% block content %}
{% if card.is_expired %}
{{ ui.empty_state(
  "warning",
  t("cards.expired.title"),
  t("cards.expired.text", year=card.valid_year, organisation=organisation_name),
  tone="warning",
  heading_level=1,
) }}
{% else %}
{{ ui.empty_state(
  "shield-checkmark",
  t("cards.valid.title"),
  t("cards.valid.text", organisation=organisation_name),
  tone="success",
  heading_level=1,
) }}
{% endif %}

<dl class="card details">
  {{ ui.detail(t("cards.name"), card.name) }}
  {{ ui.detail(t("cards.member_no"), card.member_no) }}
  {{ ui.detail(t("cards.staff_category"), card.staff_category) }}
  {{ ui.detail(t("cards.valid_year"), card.valid_year) }}
</dl>

<h2>{{ t("cards.dependants") if card.is_expired else t("cards.covered_dependants") }}</h2>
{% if card.covered_dependants %}
<dl class="card details">
  {% for dependant in card.covered_dependants %}
  {{ ui.detail(t("cards.relations." ~ dependant.relation), dependant.name) }}
  {% endfor %}
</dl>
{% else %}
<p class="muted">{{ t("cards.no_dependants") }}</p>
{% endif %}

<p class="muted centered">{{ t("cards.checked_at", time=checked_at | datetime) }}</p>
{% endblock %}
