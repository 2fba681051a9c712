.icon {
  display: inline-flex;
  flex: none;
}

.icon svg {
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  font-size: 1.3125rem;
  font-weight: 700;
}

.brand::before {
  content: '';
  width: 30px;
  height: 30px;
  background: currentColor;
  mask: url('../logo.svg') center / contain no-repeat;
}

.card {
  min-width: 0;
  padding: 20px;
  border: 1px solid var(--card-border);
  border-radius: 16px;
  background: var(--surface);
}

.notice {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  column-gap: 12px;
  align-items: start;
  padding: 13px 16px;
  border-radius: 12px;
  background: var(--tone-tint);
  color: var(--tone);
}

.notice > .icon {
  margin-top: 0.125em;
}

.notice strong {
  font-weight: 700;
}

.notice > a {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  margin-block: -11px;
  padding-block: 11px;
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}

.notice > a:hover {
  text-decoration: underline;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
  vertical-align: middle;
  white-space: nowrap;
}

.chip .icon {
  font-size: 0.85em;
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 10rem), 1fr));
  gap: 16px;
}

.stat {
  container-type: inline-size;
}

.stat dt {
  color: var(--text-muted);
}

.stat-value {
  color: var(--tone, var(--text));
  font-size: min(2.25rem, 22cqi);
  font-weight: 700;
  line-height: 2.75rem;
  white-space: nowrap;
}

/* Scales with the card, so that an amount of 16 characters is never truncated. */
.stats:has(.stat-value-long) .stat-value {
  font-size: min(1.75rem, 11cqi);
}

.pills {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.pill {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--card-border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text-secondary);
  text-decoration: none;
}

.pill:hover {
  background: var(--brand-tint);
}

.pill[aria-current] {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--surface);
}

.details > div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 24px;
  padding-block: 12px;
}

.details > div + div {
  border-top: 1px solid var(--card-border);
}

.details dt {
  color: var(--text-muted);
}

.details dd {
  font-weight: 600;
  overflow-wrap: anywhere;
}

.card.details {
  padding-block: 6px;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 32px 0;
  text-align: center;
}

.empty-state > .icon {
  margin-bottom: 8px;
  padding: 20px;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 1.75rem;
}

.empty-state p {
  max-width: 30rem;
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}

.empty-state .actions {
  justify-content: center;
  margin-top: 12px;
}

/* Too narrow for two cards in a row, so each takes less height. */
@media (max-width: 23rem) {
  .stats {
    gap: 8px;
  }

  .stat {
    padding: 12px 16px;
  }

  .stat .stat-value {
    font-size: 1.5rem;
    line-height: 2rem;
  }
}

@media (max-width: 40rem) {
  .notice > a {
    grid-area: 2 / 2;
    margin-top: -4px;
  }
}
