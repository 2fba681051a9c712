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

async function copyInputValue(button) {
  const input = document.getElementById(button.dataset.copyInputId);
  input.select();
  // The Clipboard API exists only in secure contexts; elsewhere the text stays selected.
  if (!navigator.clipboard) return;
  await navigator.clipboard.writeText(input.value);
  button.textContent = button.dataset.copiedLabel;
}

document.addEventListener('submit', preventDuplicateSubmit);
// The back button can restore a page together with its submitted form.
window.addEventListener('pageshow', releaseSubmittedForms);

for (const button of document.querySelectorAll('[data-dialog-id]')) {
  const dialog = document.getElementById(button.dataset.dialogId);
  button.addEventListener('click', () => dialog.showModal());
}

for (const button of document.querySelectorAll('[data-copy-input-id]')) {
  button.addEventListener('click', () => copyInputValue(button));
}

for (const input of document.querySelectorAll('.drop-zone input')) {
  const label = input.parentElement.querySelector('strong');
  input.addEventListener('change', () => (label.textContent = input.files[0]?.name ?? ''));
}

// On a phone, a table has no heading row and each cell displays its own label.
for (const cell of document.querySelectorAll('.table td')) {
  const heading = cell.closest('table').tHead.rows[0].cells[cell.cellIndex];
  cell.dataset.label = heading.textContent.trim();
}

// On narrow screens a navigation is a horizontal strip; centre its current item.
for (const item of document.querySelectorAll('nav > [aria-current]')) {
  const navigation = item.parentElement;
  navigation.scrollLeft = item.offsetLeft - (navigation.clientWidth - item.clientWidth) / 2;
}
