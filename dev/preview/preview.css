html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: Inter, system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* react-native-web's stack for the system font starts with names that a Linux machine lacks. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 400;
  src: local('Inter Regular'), local('Inter'), local('Segoe UI');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 500;
  src: local('Inter Medium'), local('Segoe UI');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 600;
  src: local('Inter SemiBold'), local('Inter Semi Bold'), local('Segoe UI Semibold');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 700 900;
  src: local('Inter Bold'), local('Segoe UI Bold');
}

/* Phones draw no focus ring around a text field. */
#root input,
#root textarea {
  outline: none;
}

/* See fontScale.js. */
[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height, normal) !important;
}

/* react-native-web draws a 40 by 20 switch. These are the dimensions of the iOS one. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  top: 2px;
  width: 27px !important;
  height: 27px !important;
  margin-inline-start: 2px !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-inline-start: -29px !important;
}

/* SafeAreaProvider measures this element, whose insets are zero in a desktop browser. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 26px !important;
}

.system-bar {
  position: fixed;
  top: 18px;
  z-index: 10000;
  width: 56px;
  height: 14px;
  backdrop-filter: blur(8px) grayscale(1) contrast(100) invert(1);
  pointer-events: none;
}

.home-indicator {
  inset: auto calc(50% - 60px) 7px;
  width: auto;
  height: 5px;
  border-radius: 3px;
  background: #000;
  backdrop-filter: none;
}

@media (prefers-color-scheme: dark) {
  .home-indicator {
    background: #fff;
  }
}

.workbench {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #ddd8e8;
}

.workbench iframe {
  max-height: calc(100vh - 48px);
  border: 10px solid #1d1a2b;
  border-radius: 52px;
  background: #1d1a2b;
  box-shadow: 0 24px 60px rgb(47 39 106 / 30%);
}

.drawer-handle {
  position: fixed;
  top: 40%;
  left: 0;
  z-index: 10000;
  width: 12px;
  height: 64px;
  padding: 0;
  border: 0;
  border-radius: 0 8px 8px 0;
  background: rgb(81 45 168 / 55%);
}

#drawer {
  padding: 8px;
  border: 0;
  border-radius: 24px;
  background: #ddd8e8;
}
