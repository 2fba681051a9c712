{% extends "web/templates/public.html" %}
{% set language_url = "?lang=" ~ other_locale %}

{% block title %}{{ t("set_password.invalid_link.title") }}{% endblock %}

{% block content %}
{{ ui.empty_state(
  "link-outline",
  t("set_password.invalid_link.title"),
  t("set_password.invalid_link.text"),
  tone="warning",
  heading_level=1,
) }}
{% endblock %}
