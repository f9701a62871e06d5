@import '../phone/fonts.css';
@import './frame.css';

:root {
  color-scheme: light dark;
  --desk: light-dark(#f3f0eb, #19191a);
  --card: light-dark(#ffffff, #2a2a2a);
  --chip: light-dark(#f0f0f0, #3d3d3d);
  --text: light-dark(#2a2a2a, #ececec);
  --muted: light-dark(#666666, #b0b0b0);
  --link: light-dark(#b45309, #f7a552);
  --tint: light-dark(#ffe3ba, #5c3f1c);
}

body {
  margin: 0;
  background: var(--desk);
  color: var(--text);
  font: 14px/20px Roboto-Regular;
}

header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 12px;
  margin-bottom: 4px;
}

h1 {
  margin: 0;
  font: 20px/26px Roboto-Bold;
}

h2 {
  margin: 0 0 2px;
  font: 15px/20px Roboto-SemiBold;
}

p {
  margin: 0;
  color: var(--muted);
  font: 13px/18px Roboto-Regular;
  overflow-wrap: anywhere;
}

p[role='alert'] {
  color: light-dark(#c0301f, #f2909f);
}

a {
  padding: 8px 0;
  color: var(--link);
  font: 13px Roboto-Medium;
}

.column,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

section {
  gap: 8px;
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
}

button,
select {
  min-height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 17px;
  background: var(--chip);
  color: inherit;
  font: 13px Roboto-Medium;
  cursor: pointer;
}

select {
  border-right: 8px solid transparent;
}

button.main,
button[aria-pressed='true'] {
  background: var(--text);
  color: var(--card);
}

button:hover {
  opacity: 0.85;
}

button:active,
button:disabled {
  opacity: 0.45;
}

button:disabled {
  cursor: default;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.actions button + a {
  margin-left: 8px;
}

.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 30px;
}

output {
  font-family: Roboto-Medium;
}

[role='switch'] {
  width: 42px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, #ffffff 9px, transparent 10px) 0 / 24px no-repeat #909094;
  cursor: pointer;
  transition: background 0.15s;
}

[role='switch']:checked {
  background-color: #e4760f;
  background-position: 100%;
}

.entry {
  margin: 0 -8px;
  padding: 4px 8px;
  border-radius: 8px;
  font-family: Roboto-Medium;
  animation: arrive 2.5s;
}

summary {
  cursor: pointer;
}

summary ~ p,
summary ~ div {
  margin-top: 6px;
}

@keyframes arrive {
  from {
    background: var(--tint);
  }
}
