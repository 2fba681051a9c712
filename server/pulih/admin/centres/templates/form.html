{% extends "admin/templates/frame.html" %}
{% block title %}{{ centre.name if centre else t("centres.add") }}{% endblock %}
{% block breadcrumbs %}{{ breadcrumb_links("centres") }}{% endblock %}

{% block actions %}
{% if centre %}
{{ ui.link_button(t("admin.history"), "/admin/audit?subject_id=" ~ centre.id, "text") }}
{{ confirm_button("delete", t("centres.delete"), "/admin/centres/" ~ centre.id ~ "/delete", t("centres.delete_title", name=centre.name), t("centres.delete_text")) }}
{% endif %}
{% endblock %}

{% block content %}
{% call form_card(t("common.save") if centre else t("centres.add"), section_path) %}
{{ bound_field("name", t("centres.fields.name")) }}
{% call forms.choice_group("type", t("centres.fields.type"), form.describe_error("type", locale)) %}
{% for option in centre_types %}
{{ forms.choice("type", t("centres.types." ~ option), option, form.get_value("type") == option, type="radio") }}
{% endfor %}
{% endcall %}
{{ forms.choice("is_panel", t("centres.fields.is_panel"), is_checked=form.get_value("is_panel"), hint=t("centres.hints.is_panel")) }}
<div class="field-row">
  {{ bound_field("phone", t("centres.fields.phone"), type="tel", is_optional=true) }}
  {{ bound_field("centre_code", t("centres.fields.centre_code"), is_optional=true, hint=t("centres.hints.centre_code")) }}
</div>
{{ bound_field("hours", t("centres.fields.hours"), is_optional=true) }}

<h2 class="form-section">{{ t("centres.location") }}</h2>
<div class="field-row">
  {{ bound_field("lat", t("centres.fields.lat"), inputmode="decimal", hint=t("centres.hints.lat")) }}
  {{ bound_field("lng", t("centres.fields.lng"), inputmode="decimal", hint=t("centres.hints.lng")) }}
</div>
{{ bound_field("address", t("centres.fields.address"), is_optional=true) }}
<div class="field-row">
  {{ bound_field("postcode", t("centres.fields.postcode"), inputmode="numeric", is_optional=true) }}
  {{ bound_field("town", t("centres.fields.town"), is_optional=true) }}
  {{ bound_field("district", t("centres.fields.district"), is_optional=true) }}
  {{ bound_field("state", t("centres.fields.state"), list="states", is_optional=true) }}
</div>
<datalist id="states">
  {% for state_name in state_names %}<option value="{{ state_name }}"></option>{% endfor %}
</datalist>
{% endcall %}
{% endblock %}
