{% extends "web/templates/public.html" %}
{% set language_url = "?lang=" ~ other_locale %}

{% block title %}{{ t("cards.title") }}{% endblock %}
{% block tagline %}{{ t("cards.title") }}{% endblock %}

{% block content %}
{{ ui.empty_state(
  "time",
  t("cards.rate_limited.title"),
  t("cards.rate_limited.text", minutes=retry_delay_minutes),
  tone="warning",
  heading_level=1,
) }}
{% endblock %}
