.table {
  position: relative;
  padding: 4px 20px;
  overflow-x: auto;
}

.table table {
  width: 100%;
  border-collapse: collapse;
}

.table th,
.table td {
  padding: 14px 10px;
  text-align: left;
}

.table thead th {
  color: var(--text-muted);
  font-weight: 600;
  white-space: nowrap;
}

.table tbody tr {
  position: relative;
  border-top: 1px solid var(--card-border);
}

.table .numeric {
  text-align: right;
  white-space: nowrap;
}

.table .wide {
  min-width: 13rem;
  overflow-wrap: anywhere;
}

.table a {
  text-decoration: none;
}

.table .button-text {
  margin-block: -11px;
  white-space: nowrap;
}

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

.table:has(.row-link) tr > :last-child {
  padding-right: 32px;
}

/* The chevron that marks a row as a link. */
.table .row-link::before {
  content: '';
  position: absolute;
  top: calc(50% - 4px);
  right: 6px;
  width: 8px;
  height: 8px;
  border: solid var(--brand);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}

.table tr:has(.row-link:hover) {
  background: var(--background);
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
  grid-template-columns: minmax(0, 2fr) minmax(19rem, 1fr);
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
}

form[aria-busy] button[type='submit'] {
  opacity: 0.6;
  cursor: progress;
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

.changes {
  padding: 0;
  font-size: 0.875rem;
  list-style: none;
}

.changes del {
  color: var(--text-muted);
}

.changes ins {
  font-weight: 600;
  text-decoration: none;
}

@media (max-width: 76rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 40rem) {
  /* Each row becomes a list of labelled values. admin.js sets data-label from the headings. */
  .table {
    padding: 0 16px;
  }

  .table thead,
  .table td:empty {
    display: none;
  }

  .table :is(table, tbody, tr) {
    display: block;
  }

  .table tbody tr {
    padding-block: 12px;
  }

  .table tbody tr:first-child {
    border-top: 0;
  }

  .table tbody td {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    gap: 0 12px;
    padding: 3px 0;
  }

  .table td + td::before {
    content: attr(data-label);
    color: var(--text-muted);
    font-size: 0.875rem;
  }

  .table td + td > small {
    width: 100%;
    text-align: right;
  }

  .table tbody td:first-child {
    display: block;
    padding: 0 20px 6px 0;
    white-space: normal;
  }

  .table:has(.row-link) tr > :last-child {
    padding-right: 0;
  }

  .table .row-link::before {
    top: 20px;
    right: 2px;
  }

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

  .page-header .actions > .button {
    flex-grow: 1;
  }

  .dialog {
    max-width: none;
    width: 100%;
    margin-bottom: 0;
    border-radius: 28px 28px 0 0;
  }
}
