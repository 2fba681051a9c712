{% extends "admin/templates/frame.html" %}
{% set back_url = "/admin/staff/" ~ staff.user.id if staff else "/admin/staff" %}
{% set is_own = staff and staff.user.id == administrator.user_id %}

{% block title %}{{ t("staff.edit") if staff else t("staff.add") }}{% endblock %}
{% block breadcrumbs %}{{ breadcrumb_links("staff", (staff.user.name, back_url)) if staff else breadcrumb_links("staff") }}{% endblock %}

{% block content %}
{% call form_card(t("common.save") if staff else t("staff.add"), back_url) %}
{{ bound_field("name", t("staff.fields.name")) }}
{{ bound_field("email", t("staff.fields.email"), type="email",
  hint=t("staff.form.email_change_hint") if staff and staff.user.password_hash else t("staff.form.email_hint")) }}
<div class="field-row">
  {{ bound_field("member_no", t("staff.fields.member_no")) }}
  {{ bound_field("staff_category", t("staff.fields.staff_category"), list="categories") }}
  {{ bound_field("card_valid_year", t("staff.fields.card_valid_year"), inputmode="numeric") }}
  {{ forms.select_field("locale", t("staff.fields.locale"), [("ms", t("staff.locales.ms")), ("en", t("staff.locales.en"))],
    form.get_value("locale"), form.describe_error("locale", locale)) }}
</div>
<datalist id="categories">
  {% for category in categories %}<option value="{{ category }}"></option>{% endfor %}
</datalist>
{% call forms.choice_group("roles", t("staff.form.reviewer_roles"), form.describe_error("roles", locale),
  t("staff.errors.own_roles") if is_own and "roles" not in form.errors else none) %}
{% for role in ["verifier", "approver"] %}
{% set name = "is_" ~ role %}
{% set is_checked = role in staff.user.roles if is_own else form.get_value(name) %}
{{ forms.choice(name, t("admin.roles." ~ role), is_checked=is_checked, hint=t("staff.form.role_hints." ~ role), disabled="" if is_own else none) }}
{# A browser does not submit a disabled checkbox. #}
{% if is_own and is_checked %}<input type="hidden" name="{{ name }}" value="on">{% endif %}
{% endfor %}
{% endcall %}
{% endcall %}
{% endblock %}
