{# The frame of the pages that act on one batch. #}
{% extends "admin/templates/frame.html" %}
{% from "admin/payments/templates/macros.html" import batch_url with context %}

{% block breadcrumbs %}{{ breadcrumb_links("payments", (batch.batch_no, batch_url(batch))) }}{% endblock %}
{% block subtitle %}{{ t("payments.summary", count=batch.claim_count, total=batch.total_sen | amount) }}{% endblock %}
