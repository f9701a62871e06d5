@font-face {
  font-family: Roboto;
  src: local('Roboto'), url('/site/fonts/Roboto-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Roboto;
  font-weight: 600 700;
  src: local('Roboto SemiBold'), url('/site/fonts/Roboto-SemiBold.ttf');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --page: #ffffff;
  --card: #f5f5f5;
  --text: #2a2a2a;
  --muted: #666666;
  --divider: #eeeeee;
  --outline: #8a8a8a;
  --button: #2a2a2a;
  --on-button: #ffffff;
  --accent: #e4760f;
  --on-accent: #1a1a1a;
  --accent-text: #b45309;
  --tint: #fff5e6;
  --error: #c0301f;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #2a2a2a;
    --card: #1f1f1f;
    --text: #ececec;
    --muted: #b0b0b0;
    --divider: #3b3b3b;
    --button: #ffffff;
    --on-button: #1a1a1a;
    --accent-text: #f7a552;
    --tint: #3d2c18;
    --error: #f2909f;
  }
}

/* Page */

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
html {
  scroll-padding-bottom: 120px;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 1rem/1.5 Roboto, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
}
h1 {
  font-size: clamp(1.5rem, 4vw, 2rem);
  line-height: 1.2;
  text-wrap: balance;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}
h3 {
  font-size: 1rem;
}
a {
  color: var(--accent-text);
}
@media (hover: hover) {
  .button:hover {
    box-shadow: 0 0 0 3px var(--divider);
  }
  a:not(.button, .brand):hover,
  .text-button:hover {
    text-decoration: underline;
  }
}
a:active,
button:active,
summary:active {
  opacity: 0.6;
}
img {
  display: block;
  max-width: 100%;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.top-bar {
  border-bottom: 1px solid var(--divider);
}
.footer {
  border-top: 1px solid var(--divider);
  font-size: 0.8125rem;
}
.top-bar nav,
.footer nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 16px;
  max-width: 1040px;
  min-height: 56px;
  margin: 0 auto;
  padding: 0 20px;
}
nav a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  color: var(--muted);
  text-decoration: none;
}
.top-bar a {
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 600;
}
.top-bar .brand {
  margin-right: auto;
  font-size: 1.25rem;
}
@media (max-width: 400px) {
  .brand:has(~ a + a) span {
    display: none;
  }
}

main {
  flex: 1;
  width: 100%;
  max-width: 640px;
  margin: 0 auto;
  padding: 24px 20px 48px;
}
main.wide {
  max-width: 1040px;
}
main.narrow {
  max-width: 440px;
  padding-top: min(8vh, 64px);
}
main,
.stack,
form {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}
.tight,
section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
}
.centered {
  align-items: center;
  text-align: center;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  gap: 20px;
}
.split {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  align-items: start;
  gap: 20px 40px;
}
.muted {
  color: var(--muted);
}
.small {
  font-size: 0.8125rem;
}
.accent {
  color: var(--accent-text);
  font-weight: 600;
}
.error {
  color: var(--error);
}
.lines {
  white-space: pre-line;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* Parts */

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 24px;
  border: 1px solid var(--button);
  border-radius: 999px;
  background: var(--button);
  color: var(--on-button);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.outlined {
  border-color: var(--outline);
  background: none;
  color: var(--text);
}
.button.danger {
  border-color: var(--error);
  background: none;
  color: var(--error);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.actions > * {
  flex: 1 1 auto;
}
.links {
  display: flex;
  flex-wrap: wrap;
  margin-inline: -10px;
}
.links a {
  display: flex;
  align-items: center;
  min-width: 44px;
  min-height: 44px;
  padding-inline: 10px;
  font-weight: 600;
  text-decoration: none;
}

.card {
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--tint);
}
.notice.error {
  border: 1px solid;
  background: none;
}
.tag {
  align-self: start;
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.8125rem;
  font-weight: 600;
}

.rows {
  padding: 0;
  list-style: none;
}
.rows > li {
  display: flex;
  align-items: start;
  gap: 12px;
  padding: 12px 0;
  border-bottom: 1px solid var(--divider);
}
.rows > li > div {
  flex: 1;
  min-width: 0;
}
.rows > .fact > div {
  align-self: center;
}
.rows .title {
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
.rows.linked > li {
  position: relative;
}
.rows.linked .title::after {
  content: '';
  position: absolute;
  inset: 0;
}
.disc,
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  background: var(--tint);
  color: var(--accent-text);
  font-weight: 600;
}
.disc {
  width: 40px;
  height: 40px;
  border-radius: 50%;
}
.thumbnail {
  width: 64px;
  height: 64px;
  border-radius: 8px;
  object-fit: cover;
}
.icon {
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.cover {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 20px;
  background: var(--card);
  object-fit: cover;
}
.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(30%, 140px), 1fr));
  gap: 8px;
}
.photo-grid img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 8px;
  object-fit: cover;
}

.hero {
  align-items: center;
  padding: min(5vw, 56px) 0;
}
.hero h1 {
  font-size: clamp(2rem, 5vw, 3rem);
  line-height: 1.1;
}
.hero p {
  font-size: 1.125rem;
}
.drawing {
  width: 100%;
  max-height: 400px;
  border-radius: 20px;
  background: var(--card);
}
.drawing .streets {
  fill: none;
  stroke: var(--page);
  stroke-width: 14;
}
.drawing .route {
  fill: none;
  stroke: var(--text);
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.drawing .area {
  fill: var(--tint);
  stroke: var(--accent);
  stroke-width: 2;
  stroke-linejoin: round;
}
.drawing circle {
  fill: var(--accent);
  stroke: var(--page);
  stroke-width: 2.5;
}
.drawing text {
  fill: var(--on-accent);
  font-weight: 600;
  text-anchor: middle;
  dominant-baseline: central;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  text-align: center;
}
.figures > div {
  display: flex;
  flex: 1 1 auto;
  flex-direction: column-reverse;
  justify-content: start;
}
.figures dd {
  font-size: 1.5rem;
}

@media print {
  .top-bar,
  .footer,
  .actions {
    display: none;
  }
}
