.hero {
  padding-block: clamp(20px, 4vw, 48px) clamp(32px, 6vw, 64px);
}

.hero h1 {
  font-size: clamp(2.5rem, 6vw, 3.75rem);
  line-height: 1.02;
  text-wrap: balance;
}

.hero p {
  max-width: 36em;
  font-size: 1.125rem;
}

.hero-with-picture {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  align-items: center;
  gap: 28px 56px;
}

.map-picture {
  width: 100%;
  border-radius: 28px;
  box-shadow: 0 20px 50px rgb(16 10 44 / 40%);
  font-size: 17px;
  font-weight: 700;
  text-anchor: middle;
}

.feature h2 {
  margin-block: 14px 4px;
  font-size: 1.125rem;
}

.invitation {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 20px;
  padding: 28px 20px;
}

.invitation .halo {
  width: 64px;
  height: 64px;
  margin: 0;
  box-shadow: none;
  font-size: 26px;
}

.invitation div {
  flex: 100 1 240px;
}

.invitation .button {
  flex: 1 1 auto;
}

.request-layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 24px;
}

.request-layout aside h2 {
  padding: 20px 20px 6px;
}

@media (min-width: 860px) {
  .request-layout {
    grid-template-columns: minmax(0, 1fr) 360px;
  }

  .request-layout aside {
    position: sticky;
    top: 24px;
  }
}

.note {
  font-size: 0.875rem;
  text-align: center;
}

.counter-heading {
  padding-block: 8px 24px;
}

.field > input.code-input {
  min-height: 72px;
  border-radius: 36px;
  color: var(--display);
  font-size: 2rem;
  font-weight: 700;
  letter-spacing: 0.2em;
  text-align: center;
  text-transform: uppercase;
}

.code-check {
  padding: 0;
  overflow: hidden;
}

.code-check-status {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 20px;
  background: var(--tone-tint, var(--tint));
}

.code-check-status h2 {
  color: var(--tone, var(--primary));
}

.code-check-status p {
  font-size: 0.9375rem;
}

.code-check-status .icon-disc {
  width: 52px;
  height: 52px;
  background: var(--tone, var(--primary));
  color: var(--card);
  font-size: 22px;
}

.code-check-offer {
  gap: 20px;
  padding: 24px 20px 20px;
  text-align: center;
}

.code-check-offer h3 {
  font-size: 1.375rem;
}

.code-cells {
  display: flex;
  justify-content: center;
  gap: 6px;
}

.code-cells span {
  flex: 0 1 48px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--display);
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 2;
}

.terms {
  white-space: pre-line;
}
