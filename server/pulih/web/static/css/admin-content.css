.row-link {
  color: inherit;
}

/* Extends the link's target over its whole row. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.row-link:hover {
  color: var(--brand);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.toolbar,
.section-header,
.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.section-header {
  justify-content: space-between;
  row-gap: 0;
  min-height: 44px;
  margin-bottom: -8px;
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

.actions-sticky {
  position: sticky;
  bottom: 0;
  padding-block: 12px;
  background: var(--background);
}

.card-highlighted {
  border-color: var(--brand);
}

.form-section {
  margin-top: 8px;
  padding-top: 20px;
  border-top: 1px solid var(--card-border);
}

.pagination {
  justify-content: flex-end;
}

.pagination p {
  margin-right: auto;
}

.columns {
  display: grid;
  /* The second column lines up with the last of three stat cards. */
  grid-template-columns: minmax(0, 1fr) max(18.5rem, (100% - 32px) / 3);
  align-items: start;
  gap: 16px;
}

.form {
  max-width: 46rem;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 15rem), 1fr));
  gap: 16px;
}

.action-list {
  padding-block: 0;
}

.action-list > div {
  display: grid;
  gap: 12px;
  padding-block: 20px;
}

.action-list > div + div {
  border-top: 1px solid var(--card-border);
}

.action-list > div > .button,
.action-list > div > form > .button {
  width: 100%;
  min-height: 44px;
  padding-inline: 8px;
}

.dialog {
  width: min(28rem, 100%);
  margin: auto;
  padding: 28px;
  border: 0;
  border-radius: 28px;
  color: inherit;
}

.dialog::backdrop {
  background: rgb(44 19 35 / 50%);
}

.dialog p {
  color: var(--text-secondary);
}

.dialog .actions {
  justify-content: flex-end;
}

@media (max-width: 76rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }

  /* Stacked, the actions would otherwise follow a long table. */
  .columns-reversed > :last-child {
    order: -1;
  }
}

@media (40rem < width <= 76rem) {
  .action-list > div {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }

  .action-list > div > :not(form, .button) {
    grid-column: 1 / -1;
  }
}

@media (max-width: 56rem) {
  .form {
    max-width: none;
  }
}

@media (max-width: 40rem) {
  .toolbar .pills {
    flex: 1 0 100%;
    flex-wrap: nowrap;
    margin: -4px -16px;
    padding: 4px 16px;
    overflow-x: auto;
    white-space: nowrap;
  }

  .page-header .actions {
    width: 100%;
  }

  .actions-sticky {
    position: static;
    padding-block: 0;
  }

  .actions > .button {
    flex-grow: 1;
  }

  .dialog {
    max-width: none;
    width: 100%;
    margin-bottom: 0;
    border-radius: 28px 28px 0 0;
  }
}
