.public {
  overflow: hidden;
}

.public-header {
  --focus-ring: var(--surface);
  position: relative;
  overflow: hidden;
  padding: 24px 24px 56px;
  background: var(--brand);
  color: var(--surface);
}

.public-header::before {
  content: '';
  position: absolute;
  top: 24px;
  right: -72px;
  width: 260px;
  height: 260px;
  background: currentColor;
  mask: url('../logo.svg') center / contain no-repeat;
  opacity: 0.08;
  rotate: 14deg;
  pointer-events: none;
}

.public-toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
}

.language-link {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  color: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}

.language-link:hover {
  text-decoration: underline;
}

.public-tagline {
  margin-top: 28px;
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.3;
}

.public-tagline:empty {
  display: none;
}

.public-content {
  position: relative;
  margin-top: -28px;
  padding: 28px 24px 32px;
  border-radius: 28px 28px 0 0;
  background: var(--background);
}

.public-content h1 {
  font-size: 1.5rem;
}

.public-content .empty-state {
  padding: 8px 0;
}

@media (min-width: 34rem) {
  body {
    display: grid;
    place-items: center;
    min-height: 100vh;
    padding: 32px;
    background: var(--brand-tint);
  }

  .public {
    width: 28rem;
    border-radius: 28px;
    box-shadow: 0 16px 48px rgb(44 19 35 / 12%);
  }

  .public-header,
  .public-content {
    padding-inline: 32px;
  }
}
