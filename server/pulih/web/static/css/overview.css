.warnings {
  display: grid;
  gap: 8px;
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 999px;
  background: var(--brand-tint);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--brand);
}

progress::-moz-progress-bar {
  background: var(--brand);
}

.checklist {
  margin-bottom: -12px;
  padding: 0;
  list-style: none;
}

.checklist li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 12px 16px;
  padding-block: 16px;
  font-size: 1rem;
}

.checklist li + li {
  border-top: 1px solid var(--card-border);
}

.checklist .button {
  min-width: 12.5rem;
  min-height: 44px;
}

.checklist-marker {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 700;
}

.chart {
  display: flex;
  gap: 12px;
  height: 15.5rem;
  margin-block: 12px 24px;
  color: var(--text-muted);
  font-size: 0.75rem;
}

.chart-axis {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  line-height: 0;
  text-align: right;
}

.chart-plot {
  display: flex;
  flex: 1;
  border-bottom: 1px solid var(--field-border);
  background: linear-gradient(var(--card-border) 1px, transparent 1px) top / 100% 25%;
}

.chart-column {
  position: relative;
  flex: 1;
}

.chart-column svg {
  position: absolute;
  width: 100%;
  height: 100%;
  fill: var(--brand);
}

.chart-column:hover svg {
  fill: var(--brand-dark);
}

.chart-column span {
  position: absolute;
  top: calc(100% + 6px);
  left: 50%;
  white-space: nowrap;
  translate: -50%;
}

.chart-column:last-child span {
  color: var(--text);
  font-weight: 700;
}

.chart-figures {
  margin-block: -8px -12px;
}

.chart-figures summary {
  padding-block: 11px;
  color: var(--brand);
  font-weight: 600;
  cursor: pointer;
}

.queues {
  display: grid;
  align-self: stretch;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 17rem), 1fr));
  gap: 16px;
}

.queue {
  position: relative;
}

.queue:hover {
  border-color: var(--brand-tint-strong);
}

.queue a {
  flex-wrap: nowrap;
  text-decoration: none;
}

.queue .details {
  margin-bottom: -12px;
}

@media (max-width: 40rem) {
  .checklist .button {
    grid-area: 2 / 2 / 3 / 4;
    min-width: 0;
    padding-inline: 8px;
  }

  .chart-column:not(:nth-child(3n)) span {
    display: none;
  }
}
