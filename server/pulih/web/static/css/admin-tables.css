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
}

.table tbody tr {
  position: relative;
  border-top: 1px solid var(--card-border);
}

.table .numeric {
  text-align: right;
}

.table td.numeric {
  white-space: nowrap;
}

.table .wide {
  min-width: 11rem;
  overflow-wrap: anywhere;
}

.table a {
  text-decoration: none;
}

.table .button-text {
  margin-block: -11px;
  white-space: nowrap;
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

@media (width > 40rem) {
  /* Keeps one long name from compressing the columns after it. */
  .table .wide:not(:last-child) {
    max-width: 20rem;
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

  .table .row-number {
    font-weight: 700;
  }

  .table .row-number::before {
    content: attr(data-label) ' ';
  }

  .table td + td:not(.wide) > small {
    width: 100%;
    text-align: right;
  }

  .table tbody .wide {
    display: block;
  }

  .table .wide::before {
    display: block;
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
}
