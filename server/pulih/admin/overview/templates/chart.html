<section class="card stack">
  <div>
    <h2>{{ t("overview.chart.title") }}</h2>
    <p class="muted">{{ t("overview.chart.total", amount=chart.approved_sen_by_month.values() | sum | amount) }}</p>
  </div>
  {# The figures below are the chart's text alternative. #}
  <div class="chart" aria-hidden="true">
    <div class="chart-axis">
      {% for tick_sen in chart.axis_ticks_sen | reverse %}<span>RM{{ (tick_sen // 100) | number }}</span>{% endfor %}
    </div>
    <div class="chart-plot">
      {% for month, approved_sen in chart.approved_sen_by_month.items() %}
      {% set height_percent = 100 * approved_sen / chart.axis_ticks_sen[-1] %}
      <div class="chart-column" title="{{ month.month | month }} {{ month.year }}: {{ approved_sen | amount }}">
        {# The bar extends below the plot, which clips its lower rounded corners. #}
        <svg><rect x="18%" y="{{ (100 - height_percent) | round(2) }}%" width="64%" height="110%" rx="5"/></svg>
        <span>{{ month.month | month }}</span>
      </div>
      {% endfor %}
    </div>
  </div>
  <details class="chart-figures">
    <summary>{{ t("overview.chart.figures") }}</summary>
    <dl class="details">
      {% for month, approved_sen in chart.approved_sen_by_month.items() | reverse %}
      {{ ui.detail(month.month | month ~ " " ~ month.year, approved_sen | amount) }}
      {% endfor %}
    </dl>
  </details>
</section>
