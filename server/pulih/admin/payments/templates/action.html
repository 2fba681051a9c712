{# The frame of the pages that act on one batch. #}
{% extends "admin/templates/frame.html" %}
{% from "admin/payments/templates/macros.html" import batch_url with context %}

{% block breadcrumbs %}
<a href="{{ section_path }}">{{ t("admin.sections.payments") }}</a> › <a href="{{ batch_url(batch) }}">{{ batch.batch_no }}</a>
{% endblock %}
{% block subtitle %}{{ t("payments.summary", count=batch.claim_count, total=batch.total_sen | amount) }}{% endblock %}
