// The behaviour of the staff console's pages.

// The HTML `commandfor` attribute needs no script, but older Safari and Firefox ignore it.
for (const button of document.querySelectorAll('[data-open-dialog]')) {
  button.addEventListener('click', () => {
    document.getElementById(button.dataset.openDialog).showModal();
  });
}

for (const button of document.querySelectorAll('[data-close-dialog]')) {
  button.addEventListener('click', () => button.closest('dialog').close());
}

for (const input of document.querySelectorAll('[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeError : '');
    input.reportValidity();
  });
}

for (const toggle of document.querySelectorAll('[data-select-all]')) {
  toggle.addEventListener('change', () => {
    for (const checkbox of document.getElementsByName(toggle.dataset.selectAll)) {
      checkbox.checked = toggle.checked;
    }
  });
}

for (const button of document.querySelectorAll('[data-copy-from]')) {
  button.addEventListener('click', async () => {
    const input = document.getElementById(button.dataset.copyFrom);
    input.select();
    await navigator.clipboard.writeText(input.value);
    button.classList.add('copied');
  });
}

// A second click must not create a second row or send a second e-mail.
for (const form of document.querySelectorAll('form[method="post"]')) {
  form.addEventListener('submit', (event) => {
    if (form.ariaBusy === 'true') {
      event.preventDefault();
    }
    form.ariaBusy = 'true';
  });
  window.addEventListener('pageshow', () => {
    form.ariaBusy = 'false';
  });
}

// On a narrow screen the navigation scrolls sideways.
for (const link of document.querySelectorAll('.console-navigation [aria-current="page"]')) {
  link.parentElement.scrollLeft = link.offsetLeft - (window.innerWidth - link.offsetWidth) / 2;
}
