/** Protects typed text and prevents double submission. The pages also work without it. */
const RENEWAL_URL = new URL('../session/renew', import.meta.url);
const RENEWAL_INTERVAL_MS = 60_000;

let lastRenewalTime = Date.now();
let hasUnsavedText = document.querySelector('[data-unsaved]') !== null;

function renewSession() {
  if (Date.now() - lastRenewalTime < RENEWAL_INTERVAL_MS) return;
  lastRenewalTime = Date.now();
  fetch(RENEWAL_URL);
}

function handleInput() {
  hasUnsavedText = true;
  renewSession();
}

function handleSubmit(event) {
  const form = event.currentTarget;
  const question = event.submitter?.dataset.confirm;
  if (form.ariaBusy || (question && !window.confirm(question))) {
    event.preventDefault();
    return;
  }
  form.ariaBusy = 'true';
  hasUnsavedText = false;
}

function insertSuggestion({ currentTarget }) {
  const field = document.getElementById(currentTarget.dataset.fieldId);
  field.value = currentTarget.dataset.suggestion;
  field.focus();
}

/** Puts a new record's id in the address, so that Back returns to that record after the save. */
function rememberNewRecordId() {
  const input = document.querySelector('[data-new-record-id]');
  if (input) window.history.replaceState(null, '', `?id=${input.value}`);
}

rememberNewRecordId();
const forms = document.querySelectorAll('form[method=post]');
for (const form of forms) {
  form.addEventListener('input', handleInput);
  form.addEventListener('submit', handleSubmit);
}
for (const button of document.querySelectorAll('[data-suggestion]')) {
  button.addEventListener('click', insertSuggestion);
}
window.addEventListener('pageshow', () => forms.forEach((form) => (form.ariaBusy = null)));
window.addEventListener('beforeunload', (event) => hasUnsavedText && event.preventDefault());
document.querySelector('[aria-invalid]')?.focus();
