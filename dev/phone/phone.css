@import './fonts.css';
@import './map/map.css';

:root {
  color-scheme: light dark;
  --page: #ffffff;
  --text: #2a2a2a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #2a2a2a;
    --text: #ececec;
  }
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
  background: var(--page);
  -webkit-font-smoothing: antialiased;
}

#app {
  display: flex;
  user-select: none;
}

* {
  scrollbar-width: none;
}

#splash {
  position: fixed;
  inset: 0;
  background: var(--page);
}

/* A page can't set env(safe-area-inset-*), so what asks for them gets the phone's notch here. */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.prompt {
  width: 248px;
  padding: 20px 20px 8px;
  border: 0;
  border-radius: 20px;
  background: var(--page);
  color: var(--text);
  font: 17px Roboto-SemiBold;
}

.prompt::backdrop {
  background: #0006;
}

.prompt input {
  box-sizing: border-box;
  width: 100%;
  height: 48px;
  margin: 16px 0 8px;
  padding: 0 12px;
  border: 1px solid #8a8a8a;
  border-radius: 12px;
  background: none;
  color: inherit;
  font: 17px Roboto-Regular;
}

.prompt button {
  width: 50%;
  height: 48px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.prompt button[type='button'] {
  font-family: Roboto-Regular;
}
