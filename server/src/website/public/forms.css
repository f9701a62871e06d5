fieldset {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
  padding: 0;
  font-size: 1.25rem;
  font-weight: 600;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
.field > label:not(.choice),
.field > legend {
  margin: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}
.fields {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 8px 12px;
}
.fields > .field {
  flex: 1 1 110px;
}
.fields > .field:has([type='date']) {
  flex-basis: 170px;
}

.field > input,
.field > select,
.field > textarea {
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--page);
  color: inherit;
  font: inherit;
}
.field > select {
  appearance: none;
  padding-right: 40px;
  background-image: url('/site/chevron.svg');
  background-position: right 12px center;
  background-repeat: no-repeat;
}
.field > textarea {
  resize: vertical;
}
.field > [aria-invalid='true'] {
  border-color: var(--error);
}
.field > [type='file'] {
  padding: 12px;
  border-style: dashed;
  color: var(--muted);
}
::file-selector-button {
  min-height: 44px;
  margin-right: 12px;
  padding: 0 16px;
  border: 0;
  border-radius: 999px;
  background: var(--tint);
  color: var(--accent-text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  cursor: pointer;
}
.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--accent-text);
}
summary {
  padding: 10px 0;
  font-weight: 600;
  cursor: pointer;
}
details.card {
  padding-block: 4px;
}
details.card[open] {
  padding-bottom: 16px;
}

.chosen-photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(125px, 1fr));
  gap: 12px;
}
.chosen-photos img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 8px;
  object-fit: cover;
}
.chosen-photos > :has([type='checkbox']:checked) img {
  opacity: 0.3;
}

.text-button {
  display: flex;
  align-items: center;
  align-self: start;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent-text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
/* A button that choosing a file presses shows only while it is busy. */
.automatic:not([aria-busy]) {
  display: none;
}

.submit-bar {
  position: sticky;
  bottom: 0;
  margin: 0 -20px;
  padding: 12px 20px;
  border-top: 1px solid var(--divider);
  background: var(--page);
}

button[aria-busy='true'] {
  position: relative;
  -webkit-text-fill-color: transparent;
}
button[aria-busy='true']::after {
  content: '';
  position: absolute;
  width: 20px;
  height: 20px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
