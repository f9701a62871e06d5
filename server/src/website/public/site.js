/* eslint-env browser */
// Every form works without this file, which only makes them more comfortable.

// A position derived from an IP address is off by kilometers, and would misplace the sale.
const MAX_LOCATION_ERROR_METERS = 100;

const each = (selector, work) => document.querySelectorAll(selector).forEach(work);

let hasUnsavedText = false;

document.addEventListener('submit', ({ submitter }) => {
  hasUnsavedText = false;
  submitter?.setAttribute('aria-busy', 'true');
});

window.addEventListener('pageshow', () =>
  each('[aria-busy]', button => button.removeAttribute('aria-busy')),
);

each('form[data-unsaved]', form => {
  hasUnsavedText = form.dataset.unsaved === 'yes';
  form.addEventListener('input', () => (hasUnsavedText = true));
  window.addEventListener('beforeunload', event => hasUnsavedText && event.preventDefault());
});

each('[data-presses]', input => {
  const button = input.form.querySelector(`button[value="${input.dataset.presses}"]`);
  button.classList.add('automatic');
  input.addEventListener('change', () => button.click());
});

each('[data-print]', button => {
  button.hidden = false;
  button.addEventListener('click', () => window.print());
});

each('[data-locate]', button => {
  const { lat, lng, located } = button.form.elements;
  button.hidden = false;
  button.addEventListener('click', () => {
    located.value = button.dataset.locate;
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        if (coords.accuracy > MAX_LOCATION_ERROR_METERS) {
          located.value = button.dataset.imprecise;
          return;
        }
        lat.value = coords.latitude.toFixed(6);
        lng.value = coords.longitude.toFixed(6);
        located.value = button.dataset.found;
      },
      () => (located.value = button.dataset.failed),
      { enableHighAccuracy: true, timeout: 20000 },
    );
  });
});

document.querySelector('[aria-invalid="true"]')?.focus();
