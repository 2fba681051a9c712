// A download leaves the page in place, so a submitted form is released after this interval.
const RESUBMIT_INTERVAL_MS = 10_000;

function releaseSubmittedForms() {
  for (const form of document.forms) form.removeAttribute('aria-busy');
}

function preventDuplicateSubmit(event) {
  if (event.submitter?.formMethod === 'dialog') return;
  const form = event.target;
  if (form.hasAttribute('aria-busy')) {
    event.preventDefault();
    return;
  }
  form.setAttribute('aria-busy', 'true');
  setTimeout(releaseSubmittedForms, RESUBMIT_INTERVAL_MS);
}

document.addEventListener('submit', preventDuplicateSubmit);
// The back button can restore a page together with its submitted form.
window.addEventListener('pageshow', releaseSubmittedForms);
