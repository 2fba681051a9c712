{% extends "admin/payments/templates/action.html" %}
{% block title %}{{ t("payments.detail.title", batch_no=batch.batch_no) }}{% endblock %}

{% block content %}
<div class="card">
  {% call ui.empty_state("lock-closed-outline", t("payments.closed." ~ batch.status), t("payments.closed.text"), "warning") %}
  {{ ui.link_button(t("payments.closed.open_batch"), batch_url(batch), "secondary") }}
  {% endcall %}
</div>
{% endblock %}
