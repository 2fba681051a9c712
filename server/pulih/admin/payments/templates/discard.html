{% extends "admin/payments/templates/action.html" %}
{% block title %}{{ t("payments.discard.title", batch_no=batch.batch_no) }}{% endblock %}

{% block content %}
{% call form_card(t("payments.discard.submit"), batch_url(batch)) %}
<p>{{ t("payments.discard.text") }}</p>
{% if batch.exported_at %}
{{ ui.notice("warning", t("payments.discard.exported_text"), t("payments.discard.exported_title", date=batch.exported_at | date)) }}
{% endif %}
{{ bound_field("discard_reason", t("audit.fields.change_reason"), is_optional=not batch.exported_at, hint=t("payments.discard.reason_hint")) }}
{% endcall %}
{% endblock %}
