{% extends "admin/payments/templates/action.html" %}
{% block title %}{{ t("payments.pay.title", batch_no=batch.batch_no) }}{% endblock %}

{% block content %}
{% call form_card(t("payments.pay.submit"), batch_url(batch)) %}
{{ ui.notice("info", t("payments.pay.notice", count=batch.member_count)) }}
<div class="field-row">
  {{ bound_field("paid_on", t("audit.fields.paid_on"), placeholder=t("payments.date_format"), hint=t("payments.pay.date_hint")) }}
  {{ bound_field("payment_reference", t("audit.fields.payment_reference"), hint=t("payments.pay.reference_hint")) }}
</div>
{% endcall %}
{% endblock %}
