<div class="queues">
  {% for queue in queues %}
  <section class="card queue tone-{{ 'info' if queue.status == 'submitted' else 'verified' }}">
    <h2><a class="card-header row-link" href="/admin/claims?status={{ queue.status }}">
      {{- t("overview.queues." ~ queue.status) }}{{ ui.icon("chevron-forward") -}}
    </a></h2>
    <p class="stat-value">{{ queue.claim_count | number }}</p>
    {% if queue.claim_count %}
    <dl class="details">
      {{ ui.detail(t("overview.queues.oldest"), t("overview.queues.days", count=queue.oldest_age_days) if queue.oldest_age_days > 0 else t("overview.queues.under_one_day")) }}
      {{ ui.detail(t("overview.queues.overdue", days=overdue_days), queue.overdue_count | number) }}
    </dl>
    {% else %}
    <p class="muted">{{ t("overview.queues.empty") }}</p>
    {% endif %}
  </section>
  {% endfor %}
</div>
