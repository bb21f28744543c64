.field {
  min-width: 0;
  padding: 0;
  border: 0;
}

.field > label,
.field > legend {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.field > :is(input, select, textarea) {
  display: block;
  width: 100%;
  min-height: 50px;
  padding: 12px 20px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-pill);
  background: var(--input);
  color: var(--text);
  font: inherit;
}

.field > textarea {
  border-radius: var(--radius-card);
  resize: vertical;
}

.field > ::placeholder {
  color: var(--text-secondary);
}

.field > :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.field > [aria-invalid='true'] {
  border-color: var(--danger);
}

.field-notes {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.field-notes p {
  margin-top: 6px;
}

.field-error {
  color: var(--danger);
  font-weight: 600;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choice {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-pill);
  font-size: 0.9375rem;
  font-weight: 600;
}

.choice input {
  position: absolute;
  inset: -1px;
  width: auto;
  height: auto;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
}

.checkbox input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
