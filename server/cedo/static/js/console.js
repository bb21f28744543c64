// Conveniences of the staff console. Every page also works without them.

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
