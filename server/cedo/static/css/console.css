body.console {
  --page-width: 1400px;
  --gutter: 24px;

  font-size: 0.9375rem;
}

.console .site-footer {
  display: none;
}

.console .site-header-bar {
  padding-block: 8px;
}

.console .site-header .button {
  border-color: rgb(255 255 255 / 45%);
}

.console h2:not(.section-label) {
  font-size: 1.125rem;
}

.staff-email {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.skip-link:not(:focus) {
  position: absolute;
  clip-path: inset(50%);
}

.console-frame {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  align-items: start;
  gap: 28px;
}

.console-navigation {
  position: sticky;
  top: 16px;
}

.console-navigation .section-label {
  margin: 20px 16px 6px;
}

.console-navigation a {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding-inline: 16px 10px;
  border-radius: var(--radius-pill);
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.console-navigation .icon {
  color: var(--primary);
}

.console-navigation a:hover {
  background: var(--tint);
}

.console-navigation a[aria-current='page'] {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}

.console-navigation [aria-current='page'] .icon {
  color: inherit;
}

.count {
  flex: none;
  min-width: 24px;
  margin-left: auto;
  padding: 2px 7px;
  border-radius: var(--radius-pill);
  background: var(--tint);
  color: var(--primary);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}

.console-page {
  overflow-wrap: anywhere;
}

.parent-link {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 2px;
  min-height: 44px;
  margin: -12px 0 -20px -6px;
  font-weight: 600;
  text-decoration: none;
}

.page-header,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 16px;
}

.page-header {
  margin-bottom: 4px;
}

.page-header > :first-child {
  flex: 1 1 320px;
}

.page-header h1 {
  margin-bottom: 4px;
}

.section-heading {
  margin-top: 8px;
}

.split {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 16px;
}

.wide-split {
  grid-template-columns: minmax(0, 1fr) 300px;
  align-items: start;
}

.form-page {
  max-width: 780px;
}

.narrow-columns {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 180px), 1fr));
}

.console .field > input[type='file'] {
  padding: 6px;
  border-style: dashed;
}

.console ::file-selector-button {
  min-height: 36px;
  margin-right: 12px;
  padding-inline: 16px;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--card);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.console .checkbox input {
  flex: none;
}

.mixed-setting {
  padding: 4px 16px;
  border-radius: 16px;
  background: var(--tint);
}

.mixed-setting > :last-child {
  margin-bottom: 12px;
}

.mixed-setting:has(> :first-child :checked) > :last-child {
  display: none;
}

form[aria-busy='true'] button:not([type]) {
  opacity: 0.55;
  cursor: progress;
}

.console dialog {
  width: min(460px, 100% - 32px);
  margin: auto;
  padding: 28px;
  border: 0;
  color: var(--text);
}

.console dialog::backdrop {
  background: rgb(22 19 40 / 55%);
  backdrop-filter: blur(2px);
}

.dialog-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 4px;
}

.dialog-actions .button {
  flex: 1 1 auto;
}

.console summary {
  padding-block: 10px;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

.sign-in {
  width: min(420px, 100%);
  margin: 6vh auto;
  padding: 32px;
}

.sign-in > :is(.halo, h1, p, a) {
  align-self: center;
  text-align: center;
}

.sign-in .halo {
  margin-bottom: 16px;
}

@media (width < 1150px) {
  .split {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 900px) {
  body.console {
    --gutter: 16px;
  }

  .console main.container {
    padding-top: 12px;
  }

  .console-frame {
    grid-template-columns: minmax(0, 1fr);
    gap: 20px;
  }

  .console-navigation {
    position: static;
    display: flex;
    margin-inline: calc(-1 * var(--gutter));
    padding: 4px var(--gutter);
    overflow-x: auto;
  }

  .console-navigation a {
    padding-inline: 16px;
  }

  .console-navigation .section-label,
  .staff-email {
    display: none;
  }
}
