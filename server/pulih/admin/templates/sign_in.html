{% extends "web/templates/public.html" %}
{% block title %}{{ t("admin.sign_in.title") }}{% endblock %}
{% block tagline %}{{ organisation_name }}{% endblock %}

{% block content %}
<h1>{{ self.title() }}</h1>
{% if error_code %}
{{ ui.notice("error", t("admin.sign_in.errors." ~ error_code)) }}
{% elif is_unsaved %}
{{ ui.notice("warning", t("admin.sign_in.session_ended"), t("admin.not_saved_yet")) }}
{% endif %}
<form class="stack" method="post" novalidate>
  {{ csrf_input }}
  {{ forms.text_field("email", t("admin.sign_in.email"), email, type="email", autocomplete="username") }}
  {{ forms.text_field("password", t("admin.sign_in.password"), type="password", autocomplete="current-password") }}
  {{ forms.submit_button(t("admin.sign_in.submit")) }}
</form>
<small class="centered">{{ t("admin.sign_in.forgotten_password") }}</small>
{% endblock %}
