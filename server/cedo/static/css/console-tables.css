.tabs {
  display: flex;
  max-width: 100%;
  overflow-x: auto;
  border-radius: var(--radius-pill);
  background: var(--tint);
}

.tabs a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding-inline: 16px;
  border: 4px solid transparent;
  border-radius: inherit;
  outline-offset: -3px;
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.tabs a[aria-current='true'] {
  background: var(--primary) padding-box;
  color: var(--on-primary);
}

.search {
  display: flex;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-pill);
  background: var(--card);
}

.toolbar .search {
  width: min(340px, 100%);
}

.search:has(input:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.search input {
  flex: 1;
  min-width: 0;
  padding-left: 18px;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
  font: inherit;
}

.search ::placeholder {
  color: var(--text-secondary);
}

.search button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 44px;
  border: 0;
  border-radius: inherit;
  background: none;
  color: var(--primary);
  font: inherit;
  cursor: pointer;
}

[data-copy-from]:not(.copied) > :last-child,
[data-copy-from].copied > :first-child {
  display: none;
}

.table-card {
  /* Paging and searching jump to the rows, and this keeps the search box in view. */
  scroll-margin-top: 280px;
  padding: 0;
  overflow: hidden;
}

.console .table-card > summary,
.table-card caption {
  padding: 16px 20px;
  outline-offset: -3px;
  font-weight: 600;
  text-align: left;
}

.table-card > form {
  padding: 0 20px 20px;
}

.table-card .empty-state {
  padding: 48px 20px;
}

.table-scroll {
  overflow-x: auto;
}

.table-scroll table {
  width: 100%;
  border-collapse: collapse;
}

.table-scroll :is(th, td) {
  padding: 11px 14px;
  text-align: left;
}

.table-scroll tr > :first-child {
  padding-left: 20px;
}

.table-scroll tr > :last-child {
  padding-right: 20px;
}

.table-scroll th {
  padding-block: 14px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
  white-space: nowrap;
}

.table-scroll td {
  border-top: 1px solid var(--divider);
}

.table-scroll td:not([class]):not(:has(> .badge, > .code:only-child)) {
  min-width: 150px;
}

.table-scroll td:has(.row-link + .detail) {
  width: 40%;
}

.row-link + .detail {
  min-width: 190px;
}

.table-scroll strong {
  font-weight: 600;
}

.table-scroll .number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.table-scroll .number + :not(.number) {
  padding-left: 32px;
}

.single-line {
  white-space: nowrap;
}

.table-scroll .selection {
  width: 48px;
  padding-right: 0;
}

.selection input {
  position: relative;
  z-index: 1;
  display: block;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

tr:has(.row-link) {
  position: relative;
}

tr:has(.row-link):hover,
tr:has(td.selection :checked) {
  background: color-mix(in srgb, var(--tint) 55%, transparent);
}

.row-link {
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.selection + td .row-link::after {
  left: 56px;
}

.detail {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.detail ins {
  color: var(--text);
  text-decoration: none;
}

.code {
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--primary);
  font:
    600 0.8125rem ui-monospace,
    monospace;
  text-decoration: none;
  white-space: nowrap;
}

.gain {
  color: var(--success);
}

.pager,
.pager nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}

.pager {
  min-height: 56px;
  padding: 6px 12px 6px 20px;
  border-top: 1px solid var(--divider);
  font-size: 0.875rem;
}

.pager a {
  display: grid;
  place-items: center;
  min-width: 44px;
  height: 44px;
  padding-inline: 6px;
  border: 4px solid transparent;
  border-radius: var(--radius-pill);
  font-weight: 600;
  text-decoration: none;
}

.pager a:hover {
  background: var(--tint) padding-box;
}

.pager a[aria-current='page'] {
  background: var(--primary) padding-box;
  color: var(--on-primary);
}

.facts {
  display: grid;
  align-content: start;
  gap: 12px;
}

.facts dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.facts dd {
  white-space: pre-line;
}

.totals > div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding-block: 9px;
  border-top: 1px solid var(--divider);
}

.totals dt {
  flex: none;
}

.totals dd {
  font-weight: 600;
}

.times {
  padding: 0;
  columns: 130px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
  list-style: none;
}
