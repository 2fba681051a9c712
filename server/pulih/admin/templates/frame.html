{% extends "web/templates/base.html" %}
{% import "web/templates/ui.html" as ui %}
{% import "web/templates/forms.html" as forms %}
{% import "web/templates/tables.html" as tables %}
{% from "admin/templates/macros.html" import bound_field, breadcrumb_links, confirm_button, draft_input, form_card, no_matches, pagination, post_button with context %}

{% set SECTIONS = [
  ("overview", "/admin", "stats-chart-outline"),
  ("staff", "/admin/staff", "people-outline"),
  ("allocations", "/admin/allocations", "wallet-outline"),
  ("centres", "/admin/centres", "location-outline"),
  ("claims", "/admin/claims", "receipt-outline"),
  ("payments", "/admin/payments", "cash-outline"),
  ("imports", "/admin/imports", "cloud-upload-outline"),
  ("audit", "/admin/audit", "time-outline"),
] %}

{% block head %}
<link rel="stylesheet" href="{{ get_static_url('css/admin-frame.css') }}">
<link rel="stylesheet" href="{{ get_static_url('css/admin-content.css') }}">
<link rel="stylesheet" href="{{ get_static_url('css/admin-tables.css') }}">
<script type="module" src="{{ get_static_url('admin.js') }}"></script>
{% endblock %}

{% block body %}
<div class="frame">
  <header class="sidebar">
    <a class="skip-link" href="#content">{{ t("admin.skip_to_content") }}</a>
    {{ ui.brand() }}
    <nav class="sidebar-sections" aria-label="{{ t('admin.navigation') }}">
      {% for name, url, icon_name in SECTIONS %}
      <a class="sidebar-item" href="{{ url }}"{% if url == section_path %} aria-current="page"{% endif %}>
        {{- ui.icon(icon_name) }}{{ t("admin.sections." ~ name) -}}
      </a>
      {% endfor %}
    </nav>
    <div class="sidebar-account">
      <p class="sidebar-email">{{ administrator.email }}</p>
      <form method="post" action="/admin/language">
        {{ csrf_input }}
        <input type="hidden" name="next" value="{{ return_url }}">
        <button class="sidebar-item" name="locale" value="{{ other_locale }}" lang="{{ other_locale }}" aria-label="{{ t('common.other_language') }}">
          {{ ui.icon("language-outline") }}<span class="sidebar-label">{{ t("common.other_language") }}</span>
        </button>
      </form>
      <form method="post" action="/admin/sign-out">
        {{ csrf_input }}
        <button class="sidebar-item" aria-label="{{ t('admin.sign_out') }}">
          {{ ui.icon("log-out-outline") }}<span class="sidebar-label">{{ t("admin.sign_out") }}</span>
        </button>
      </form>
    </div>
  </header>
  <main class="page stack" id="content">
    <div class="page-header">
      <div class="page-heading">
        <p class="breadcrumbs">{% block breadcrumbs %}{% endblock %}</p>
        <h1>{{ self.title() }}</h1>
        <p class="subtitle">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </div>
    {% if flash_message %}{{ ui.notice("success", flash_message) }}{% endif %}
    {% if is_form_restored %}{{ ui.notice("warning", t("admin.form_restored"), t("admin.not_saved_yet")) }}{% endif %}
    {% block content required %}{% endblock %}
  </main>
</div>
{% endblock %}
