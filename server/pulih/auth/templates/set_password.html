{% extends "web/templates/public.html" %}
{% set language_url = "?" ~ token_query ~ "&lang=" ~ other_locale %}

{% block title %}{{ t("set_password.first_title") if is_first_password else t("set_password.reset_title") }}{% endblock %}
{% block tagline %}{% if is_first_password %}{{ t("set_password.welcome") }}{% endif %}{% endblock %}

{% block content %}
<h1>{{ self.title() }}</h1>
<form class="stack" method="post" novalidate>
  {# A password manager saves the new password under this field's value. #}
  {{ forms.text_field(
    "username", t("set_password.email"), value=email, autocomplete="username", readonly=""
  ) }}
  {{ forms.text_field(
    "password",
    t("set_password.password"),
    type="password",
    autocomplete="new-password",
    hint=none if invalid_field == "password" else t("set_password.password_hint", min_length=min_length),
    error=t("set_password.length_error", min_length=min_length, max_length=max_length)
      if invalid_field == "password" else none,
  ) }}
  {{ forms.text_field(
    "confirmation",
    t("set_password.confirmation"),
    type="password",
    autocomplete="new-password",
    error=t("set_password.mismatch_error") if invalid_field == "confirmation" else none,
  ) }}
  {{ forms.submit_button(t("set_password.submit")) }}
</form>
{% if not is_first_password %}
<p class="muted centered">{{ t("set_password.sign_out_notice") }}</p>
{% endif %}
{% endblock %}
