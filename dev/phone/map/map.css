.map-fill,
.map .map-fill {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
}

.map {
  background: #f2f0ea;
  touch-action: none;
  --credit: #4a4f57;
  --credit-ground: #ffffffd9;
}

.map:not([data-base='day']) {
  background: #1d2433;
  --credit: #e6e9ef;
  --credit-ground: #10141dd9;
}

.map[data-base='satellite'] {
  background: #4d5540;
}

.map[data-interactive='false'] {
  pointer-events: none;
}

.map-shape,
.map-marker,
.map-user {
  position: absolute;
  top: 0;
  left: 0;
}

.map-shape {
  overflow: visible;
  pointer-events: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.map-marker {
  display: grid;
  cursor: pointer;
  touch-action: none;
}

.map-user {
  z-index: 900;
  width: 14px;
  height: 14px;
  border: 3px solid #ffffff;
  border-radius: 50%;
  background: #1a73e8;
  box-shadow: 0 1px 4px #0006, 0 0 0 12px #1a73e82e;
  pointer-events: none;
}

/* Inset by the map's padding, like the logo and legal link of a phone's map. */
.map-credits {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  justify-content: flex-end;
  gap: 2px;
  padding: 4px;
  pointer-events: none;
}

.map-credits span:not(:empty) {
  padding: 1px 5px;
  border-radius: 4px;
  background: var(--credit-ground);
  color: var(--credit);
  font: 10px/14px Roboto-Medium;
}
