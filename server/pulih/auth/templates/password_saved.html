{% extends "web/templates/public.html" %}

{% block title %}{{ t("set_password.saved.title") }}{% endblock %}

{% block content %}
{{ ui.empty_state(
  "checkmark-circle",
  t("set_password.saved.title"),
  t("set_password.saved.text", email=user.email),
  tone="success",
  heading_level=1,
) }}
{% if user.is_administrator %}
{{ ui.link_button(t("set_password.saved.back_office"), "/admin") }}
{% endif %}
{% endblock %}
