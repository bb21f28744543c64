/** Android reports `denied` after one refusal, although a second request still prompts. */
export function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
