async function copyInputValue(button) {
  const input = document.getElementById(button.dataset.copyInputId);
  input.select();
  // The Clipboard API exists only in secure contexts; elsewhere the text stays selected.
  if (!navigator.clipboard) return;
  await navigator.clipboard.writeText(input.value);
  button.textContent = button.dataset.copiedLabel;
}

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
