@font-face {
  font-family: 'Advent Pro';
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/AdventPro-Bold.ttf') format('truetype');
}

:root {
  --violet: #512da8;
  --navy: #2f276a;
  --green: #4ade80;
  --brand-gradient: linear-gradient(135deg, #6a3fd0, #512da8 40%, #2f276a);

  --primary: #512da8;
  --on-primary: #ffffff;
  --display: #2f276a;
  --text: #1d1a2b;
  --text-secondary: #66627a;
  --background: #f7f6fa;
  --card: #ffffff;
  --input: #f0f0f4;
  --input-border: #c9c6d6;
  --tint: #eee9f8;
  --divider: #e2e2e6;
  --success: #2e7d32;
  --success-tint: #eaf6eb;
  --warning: #9a4d00;
  --warning-tint: #fff1dc;
  --danger: #c62828;
  --danger-tint: #fdecec;
  --on-danger: #ffffff;
  --shadow: 0 1px 3px rgb(47 39 106 / 8%), 0 8px 24px rgb(47 39 106 / 5%);

  --font-body: system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  --font-display: 'Advent Pro', var(--font-body);
  --radius-card: 20px;
  --radius-pill: 25px;
  --gutter: 20px;
  --page-width: 1080px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand-gradient: linear-gradient(135deg, #4c2c9e, #382670 45%, #221b4d);
    --primary: #b9a2f5;
    --on-primary: #1d1440;
    --display: #f1edff;
    --text: #f1edff;
    --text-secondary: #aaa4c4;
    --background: #161328;
    --card: #262240;
    --input: #332e52;
    --input-border: #57517d;
    --tint: #372c63;
    --divider: #3b3660;
    --success: #81c784;
    --success-tint: #22392f;
    --warning: #ffb74d;
    --warning-tint: #43321f;
    --danger: #ff8a80;
    --danger-tint: #48242f;
    --on-danger: #2b0b0b;
    --shadow: none;
  }
}
