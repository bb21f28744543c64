/** Keeps the preview in place when the app opens another app, and lists the link in the controls. */
export function interceptExternalLinks(device) {
  window.open = (url) => device.setState({ openedUrl: url });
  window.navigation?.addEventListener('navigate', (event) => {
    const { url } = event.destination;
    if (new URL(url).origin === window.location.origin) return;
    event.preventDefault();
    device.setState({ openedUrl: url });
  });
}
