* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 var(--font-body);
  overflow-wrap: break-word;
}

body.narrow {
  --page-width: 640px;
}

h1 {
  color: var(--display);
  font: 700 2.25rem/1.1 var(--font-display);
  font-variant-ligatures: no-common-ligatures;
}

h2 {
  font-size: 1.375rem;
  line-height: 1.25;
}

h3 {
  font-size: 1.0625rem;
  line-height: 1.3;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.container {
  width: 100%;
  max-width: var(--page-width);
  margin-inline: auto;
  padding-inline: var(--gutter);
}

main.container {
  flex: 1;
  padding-block: 28px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 240px), 1fr));
  gap: 16px;
}

.site-header {
  /* The header is dark in both themes. */
  --primary: #ffffff;
  --on-primary: var(--violet);
  --display: #ffffff;
  --text-secondary: #e4dcfa;

  background: var(--brand-gradient);
  color: #ffffff;
}

.site-header-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding-block: 12px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin-right: auto;
  font: 700 1.875rem/1 var(--font-display);
  text-decoration: none;
}

.brand img {
  border-radius: 50%;
  box-shadow: 0 0 0 1.5px rgb(255 255 255 / 30%);
}

.language-switch {
  display: flex;
  border-radius: var(--radius-pill);
  background: rgb(255 255 255 / 14%);
}

.language-switch a {
  display: grid;
  place-items: center;
  width: 48px;
  height: 44px;
  border: 4px solid transparent;
  border-radius: inherit;
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}

.language-switch a[aria-current='true'] {
  background: var(--primary) padding-box;
  color: var(--on-primary);
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 20px;
  padding-block: 12px 20px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.site-footer span {
  flex: 1 1 280px;
}

.site-footer a {
  padding-block: 12px;
}

.prose > * + * {
  margin-top: 12px;
}

.prose > * + h2 {
  margin-top: 28px;
}

.secondary {
  color: var(--text-secondary);
}

.section-label {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.figure {
  color: var(--display);
  font: 700 2.5rem/1 var(--font-display);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
