{# Phone-sized layout for pages that need no sign-in. Optional context: language_url. #}
{% extends "web/templates/base.html" %}
{% import "web/templates/ui.html" as ui %}
{% import "web/templates/forms.html" as forms %}

{% block head %}
<link rel="stylesheet" href="{{ get_static_url('css/public.css') }}">
{% endblock %}

{% block body %}
<div class="public">
  <header class="public-header">
    <div class="public-toolbar">
      {{ ui.brand() }}
      {% if language_url is defined %}
      <a class="language-link" href="{{ language_url }}" lang="{{ other_locale }}">
        {{ ui.icon("language-outline") }}{{ t("common.other_language") }}
      </a>
      {% endif %}
    </div>
    <p class="public-tagline">{% block tagline %}{% endblock %}</p>
  </header>
  <main class="public-content stack">
    {% block content required %}{% endblock %}
  </main>
</div>
{% endblock %}
