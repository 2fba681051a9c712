@font-face {
  font-family: Raleway;
  font-weight: 500;
  font-display: swap;
  src: url('../fonts/raleway-500.woff2') format('woff2');
}

@font-face {
  font-family: Raleway;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/raleway-600.woff2') format('woff2');
}

@font-face {
  font-family: Raleway;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/raleway-700.woff2') format('woff2');
}

:root {
  --brand: #994279;
  --brand-pressed: #7d3262;
  --brand-dark: #2c1323;
  --brand-tint: #f5ecf2;
  --brand-tint-strong: #e0c6d7;
  --background: #fdfbfc;
  --surface: #fff;
  --card-border: #e9e8e9;
  --field-border: #d4cfd3;
  --text: #1f1a1d;
  --text-secondary: #4d494c;
  --text-muted: #6e686c;
  --success: #0e6e3c;
  --error: #b3261e;
  --error-tint: #fcedec;
  --neutral-tint: #f0eef0;
}

.tone-brand {
  --tone: var(--brand);
  --tone-tint: var(--brand-tint);
}

.tone-success {
  --tone: var(--success);
  --tone-tint: #e7f2ec;
}

.tone-warning {
  --tone: #8a5200;
  --tone-tint: #fff1db;
}

.tone-error {
  --tone: var(--error);
  --tone-tint: var(--error-tint);
}

.tone-info {
  --tone: #2d3a9e;
  --tone-tint: #eceefa;
}

.tone-verified {
  --tone: #0b6670;
  --tone-tint: #e2f2f3;
}

.tone-neutral {
  --tone: var(--text-secondary);
  --tone-tint: var(--neutral-tint);
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.5 Raleway,
    system-ui,
    sans-serif;
  /* Raleway's default numerals are old-style, in which 0 looks like the letter o. */
  font-variant-numeric: lining-nums;
  overflow-wrap: break-word;
}

button,
input,
select {
  color: inherit;
  font: inherit;
}

h1 {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.25;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: var(--brand);
  font-weight: 600;
  text-underline-offset: 3px;
}

small {
  display: block;
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 500;
}

:focus-visible {
  outline: 2px solid var(--focus-ring, var(--brand));
  outline-offset: 2px;
}

.muted {
  color: var(--text-muted);
  font-weight: 500;
}

.centered {
  text-align: center;
}

.nowrap {
  white-space: nowrap;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
