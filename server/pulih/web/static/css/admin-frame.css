.frame {
  display: grid;
  grid-template-columns: 16rem minmax(0, 1fr);
  min-height: 100vh;
  background: linear-gradient(to right, var(--brand-dark) 16rem, transparent 0);
  font-size: 0.9375rem;
}

.sidebar {
  --focus-ring: var(--surface);
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 28px 16px;
  overflow-y: auto;
  background: var(--brand-dark);
  color: var(--surface);
}

.sidebar .brand {
  padding-inline: 10px;
}

.sidebar-sections,
.sidebar-account {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

.sidebar-account {
  margin-top: auto;
}

.sidebar-email {
  margin: 0 14px 8px;
  padding-bottom: 14px;
  border-bottom: 1px solid rgb(255 255 255 / 14%);
  color: var(--brand-tint-strong);
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}

.sidebar-item {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--brand-tint-strong);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -2px;
  cursor: pointer;
}

.sidebar-item .icon {
  font-size: 1.125rem;
}

.sidebar-item:hover {
  background: rgb(255 255 255 / 8%);
  color: var(--surface);
}

.sidebar-item[aria-current] {
  background: var(--brand);
  color: var(--surface);
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 1;
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--surface);
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.page {
  width: 100%;
  max-width: 84rem;
  padding: 36px 44px 56px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  margin-bottom: 4px;
}

.page-header :is(p, .actions):empty {
  display: none;
}

.page-heading {
  flex: 1 1 22rem;
  min-width: 0;
}

.breadcrumbs {
  color: var(--text-muted);
}

.breadcrumbs a:not(:hover) {
  text-decoration: none;
}

.subtitle {
  margin-top: 4px;
  color: var(--text-secondary);
  font-size: 1rem;
}

@media (max-width: 64rem) {
  .frame {
    display: block;
    background: none;
  }

  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 0;
    height: auto;
    padding: 8px 8px 0;
  }

  .sidebar-sections {
    grid-area: 2 / 1 / 3 / 3;
    flex-direction: row;
    margin-inline: -8px;
    padding: 4px 12px 12px;
    overflow-x: auto;
    scrollbar-width: thin;
  }

  .sidebar-account {
    flex-direction: row;
  }

  .sidebar-item {
    gap: 8px;
    width: auto;
    min-height: 44px;
    padding-inline: 12px;
  }

  .sidebar-email,
  .sidebar-sections .icon {
    display: none;
  }

  .page {
    padding: 24px 24px 48px;
  }
}

@media (max-width: 40rem) {
  .sidebar-label {
    display: none;
  }

  .page {
    padding-inline: 16px;
  }

  .page h1 {
    font-size: 1.5rem;
  }
}
