import Button from '../components/Button';
import Dialog from '../components/Dialog';

export default function TimePickerDialog({
  title,
  confirmLabel,
  cancelLabel,
  canConfirm = true,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    // iOS cannot present the next dialog while this one fades out.
    <Dialog animated={false} title={title} onClose={onCancel}>
      {children}
      <Button title={confirmLabel} disabled={!canConfirm} onPress={onConfirm} />
      <Button title={cancelLabel} variant="muted" onPress={onCancel} />
    </Dialog>
  );
}
