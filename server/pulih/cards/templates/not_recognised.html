{% extends "web/templates/public.html" %}
{% set language_url = "?lang=" ~ other_locale %}

{% block title %}{{ t("cards.title") }}{% endblock %}
{% block tagline %}{{ t("cards.title") }}{% endblock %}

{% block content %}
{{ ui.empty_state(
  "close-circle",
  t("cards.not_recognised.title"),
  t("cards.not_recognised.text", organisation=organisation_name),
  tone="error",
  heading_level=1,
) }}
{% endblock %}
