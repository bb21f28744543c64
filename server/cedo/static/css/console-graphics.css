.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(240px, 30%)), 1fr));
  gap: 16px;
}

.tile {
  display: flex;
  align-items: center;
  gap: 16px;
  color: var(--text-secondary);
  text-decoration: none;
}

.tile:hover {
  box-shadow: 0 0 0 2px var(--primary);
}

.tile .figure {
  display: block;
  font-size: 2rem;
}

.tile > .icon {
  margin-left: auto;
}

.metric h3 {
  color: var(--text-secondary);
  font-size: 0.9375rem;
  font-weight: 600;
}

.metric > p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  margin-block: 4px;
}

.balance {
  background: var(--brand-gradient);
  color: #ffffff;
}

.balance .figure {
  color: inherit;
  font-size: 3.5rem;
}

.chart,
.drawing figcaption {
  color: var(--text-secondary);
  font-size: 0.75rem;
}

.chart-maximum {
  min-height: 1lh;
  text-align: right;
}

.chart svg {
  display: block;
  width: 100%;
  height: 84px;
  border-top: 1px dashed var(--divider);
}

.chart figcaption {
  display: flex;
  justify-content: space-between;
  margin-top: 6px;
}

.chart-target {
  fill: transparent;
}

.chart-bar {
  fill: color-mix(in srgb, var(--primary) 50%, var(--card));
}

.chart g:is(:hover, :last-child) .chart-bar {
  fill: var(--primary);
}

.chart g.zero .chart-bar {
  fill: var(--divider);
}

.with-thumbnail {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 220px;
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 0.7em;
  background: linear-gradient(135deg, #9575cd, #512da8);
  color: #ffffff;
  font-size: 1rem;
  object-fit: cover;
}

.thumbnail.car_wash {
  background: linear-gradient(135deg, #42a5f5, #1565c0);
}

.thumbnail.restaurant {
  background: linear-gradient(135deg, #ff8a65, #d84315);
}

.business-details {
  display: flex;
  flex-wrap: wrap;
  gap: 20px;
}

.business-details .facts {
  flex: 1 1 200px;
}

.business-details .thumbnail {
  width: 180px;
  height: 180px;
  border-radius: 16px;
  font-size: 3.5rem;
}

.drawing {
  padding: 0;
  overflow: hidden;
}

.drawing svg {
  display: block;
  width: 100%;
  max-height: 520px;
  background: radial-gradient(var(--divider) 1px, transparent 1.5px) 0 0 / 20px 20px;
}

.drawing .area {
  fill: var(--colour);
  fill-opacity: 0.22;
  fill-rule: evenodd;
  stroke: var(--colour);
  stroke-linejoin: round;
}

.drawing .area:hover {
  fill-opacity: 0.5;
}

.drawing .point {
  stroke: var(--colour);
  stroke-width: 8;
  stroke-linecap: round;
  stroke-opacity: 0.7;
}

.drawing .rule {
  fill: none;
  stroke: var(--text-secondary);
  stroke-width: 1.5;
}

.drawing text {
  fill: var(--text);
  font-size: 12px;
  font-weight: 600;
  pointer-events: none;
}

.area-label {
  dominant-baseline: central;
  text-anchor: middle;
}

.drawing figcaption {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  padding: 12px 20px;
  border-top: 1px solid var(--divider);
  font-size: 0.8125rem;
}

.drawing-center {
  margin-left: auto;
}

.legend::before {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 3px;
  background: var(--colour);
  content: '';
}

.colour-0 {
  --colour: var(--primary);
}

.colour-1 {
  --colour: #fb8c00;
}

.colour-2 {
  --colour: #00a693;
}

.colour-3 {
  --colour: #e5397d;
}

.colour-4 {
  --colour: #1e88e5;
}

.colour-5 {
  --colour: #8a9a1b;
}

.colour-6 {
  --colour: var(--text-secondary);
}
