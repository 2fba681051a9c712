.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 10px;
  background: none;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.85;
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

form[aria-busy] button[type='submit'] {
  opacity: 0.6;
  cursor: progress;
}

.button-primary {
  background: var(--brand);
  color: var(--surface);
}

.button-primary:hover {
  background: var(--brand-pressed);
}

.button-secondary {
  border-color: var(--brand);
  color: var(--brand);
}

.button-text {
  min-height: 44px;
  padding-inline: 12px;
  color: var(--brand);
  font-size: inherit;
}

.button-secondary:hover,
.button-text:hover {
  background: var(--brand-tint);
}

.button-danger {
  border-color: var(--error);
  color: var(--error);
}

.button-danger:hover {
  background: var(--error-tint);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
}

.field > label,
.field > legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.field > legend {
  margin-bottom: 6px;
}

.field-hint {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.field-error {
  display: flex;
  align-items: flex-start;
  gap: 6px;
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.3;
}

.control {
  position: relative;
  display: flex;
  align-items: center;
}

.control input,
.control select {
  width: 100%;
  min-width: 0;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--field-border);
  border-radius: 8px;
  background: var(--surface);
  font-size: 1rem;
  outline-offset: -1px;
  scroll-margin-block: 96px;
}

.control input[readonly] {
  background: var(--neutral-tint);
}

.control :is(input, select)[aria-invalid] {
  --focus-ring: var(--error);
  border-color: var(--error);
}

.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 28px 16px;
  border: 1px dashed;
  border-radius: 12px;
  background: var(--background);
  color: var(--brand);
  font-size: 1rem;
  text-align: center;
  overflow-wrap: anywhere;
}

.drop-zone:hover,
.drop-zone:has(:valid) {
  background: var(--brand-tint);
}

.drop-zone:has([aria-invalid]:invalid) {
  --focus-ring: var(--error);

  border-color: var(--error);
}

.drop-zone:has(:focus-visible) {
  outline: 2px solid var(--focus-ring, var(--brand));
  outline-offset: -1px;
}

.drop-zone .icon {
  font-size: 1.5rem;
}

.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.drop-zone strong:empty::before {
  content: attr(data-placeholder);
}

::placeholder {
  color: var(--text-muted);
}

.control-prefix {
  position: absolute;
  left: 14px;
  color: var(--text-muted);
  font-size: 1rem;
  font-weight: 600;
  pointer-events: none;
}

.control .control-prefix + input {
  padding-left: 2.875rem;
}

.control-select select {
  padding-right: 40px;
  appearance: none;
}

.control-select::after {
  content: '';
  position: absolute;
  right: 18px;
  width: 9px;
  height: 9px;
  border: solid var(--text-secondary);
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
  pointer-events: none;
}

.choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 15rem), 1fr));
  gap: 12px 16px;
}

.choice {
  display: flex;
  gap: 12px;
  min-height: 52px;
  padding: 14px;
  border: 1px solid var(--field-border);
  border-radius: 8px;
  background: var(--surface);
  font-weight: 600;
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  margin-top: 1px;
  accent-color: var(--brand);
}

.choice:has(:checked) {
  border-color: var(--brand);
  background: var(--brand-tint);
}

.choice:has(:disabled) {
  border-color: var(--card-border);
  background: var(--neutral-tint);
  cursor: not-allowed;
}

.search {
  position: relative;
  flex: 1 1 18rem;
}

.search input {
  width: 100%;
  min-height: 44px;
  padding: 0 48px 0 18px;
  border: 1px solid var(--field-border);
  border-radius: 999px;
  background: var(--surface);
  font-size: 1rem;
  outline-offset: -1px;
  text-overflow: ellipsis;
}

.search button {
  position: absolute;
  inset: 0 2px 0 auto;
  display: grid;
  place-items: center;
  width: 44px;
  border: 0;
  border-radius: 50%;
  background: none;
  color: var(--brand);
  cursor: pointer;
}
