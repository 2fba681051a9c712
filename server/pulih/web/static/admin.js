// A download leaves the page in place, so a submitted form is released after this interval.
const RESUBMIT_INTERVAL_MS = 10_000;

function preventDuplicateSubmit(event) {
  if (event.submitter?.formMethod === 'dialog') return;
  const form = event.target;
  if (form.hasAttribute('aria-busy')) {
    event.preventDefault();
    return;
  }
  form.setAttribute('aria-busy', 'true');
  setTimeout(() => form.removeAttribute('aria-busy'), RESUBMIT_INTERVAL_MS);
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

for (const button of document.querySelectorAll('[data-dialog-id]')) {
  const dialog = document.getElementById(button.dataset.dialogId);
  button.addEventListener('click', () => dialog.showModal());
}

for (const button of document.querySelectorAll('[data-copy-input-id]')) {
  button.addEventListener('click', () => copyInputValue(button));
}

// On narrow screens the navigation is a horizontal strip; centre the current section in it.
const currentSection = document.querySelector('.sidebar-sections [aria-current]');
if (currentSection) {
  const navigation = currentSection.parentElement;
  navigation.scrollLeft =
    currentSection.offsetLeft - (navigation.clientWidth - currentSection.clientWidth) / 2;
}
