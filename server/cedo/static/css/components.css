/* A tone class colours a banner, a badge or an icon disc. */
.success {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}

.warning {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

.danger {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}

.neutral {
  --tone: var(--text-secondary);
  --tone-tint: var(--input);
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-disc,
.halo {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--tone-tint, var(--tint));
  color: var(--tone, var(--primary));
  font-size: 18px;
}

.halo {
  width: 92px;
  height: 92px;
  margin: 18px 18px 26px;
  box-shadow: 0 0 0 18px color-mix(in srgb, var(--tone-tint, var(--tint)) 50%, transparent);
  font-size: 36px;
}

.card {
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow);
}

.rows {
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 14px 20px;
}

.row + .row {
  border-top: 1px solid var(--divider);
}

.row > div {
  min-width: 0;
}

.row p {
  font-size: 0.875rem;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 8px 26px;
  border: 1.5px solid transparent;
  border-radius: var(--radius-pill);
  background: var(--primary);
  color: var(--on-primary);
  font: 600 1rem/1.2 var(--font-body);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  opacity: 0.92;
}

.button:active {
  opacity: 0.8;
}

.button:disabled {
  opacity: 0.45;
  cursor: not-allowed;
}

.button.danger {
  background: var(--danger);
  color: var(--on-danger);
}

.button.outline {
  border-color: currentColor;
  background: none;
  color: var(--tone, var(--primary));
}

.button.small {
  min-height: 44px;
  padding-inline: 18px;
  font-size: 0.9375rem;
}

.banner,
.badge {
  background: var(--tone-tint, var(--tint));
  color: var(--tone, var(--primary));
}

.banner {
  display: flex;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  font-weight: 500;
}

.banner .icon {
  margin-top: 0.125em;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 11px;
  border-radius: var(--radius-pill);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 10px;
  max-width: 440px;
  margin-inline: auto;
  padding-block: 32px;
  text-align: center;
}

.empty-state .button {
  margin-top: 14px;
}
