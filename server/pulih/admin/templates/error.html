{% extends "web/templates/public.html" %}
{% block title %}{{ t("admin.errors." ~ error_name ~ ".title") }}{% endblock %}

{% block content %}
{% set text = t("admin.errors." ~ error_name ~ ".text") %}
{% if error_name == "not_found" %}
{{ ui.empty_state("search-outline", self.title(), text, heading_level=1) }}
{% else %}
{{ ui.empty_state("alert-circle", self.title(), text, tone="error", heading_level=1) }}
{% endif %}
{% if retry_url %}{{ ui.link_button(t("admin.errors.retry"), retry_url) }}{% endif %}
{{ ui.link_button(t("admin.errors.open_overview"), overview_url, "secondary" if retry_url else "primary") }}
{% endblock %}
