import { useTranslation } from 'react-i18next';

import { useVisibleDialog } from '../context/DialogContext';
import Button from './Button';
import Dialog from './Dialog';
import ListGroup from './ListGroup';
import ListRow from './ListRow';

/** Draws the dialog requested through useDialog. */
export default function DialogHost() {
  const { t } = useTranslation();
  const dialog = useVisibleDialog();
  if (!dialog) {
    return null;
  }

  const cancelDialog = () => dialog.close(dialog.cancelResult);
  return (
    <Dialog
      icon={dialog.icon}
      tone={dialog.destructive ? 'danger' : 'primary'}
      title={dialog.title}
      message={dialog.message}
      onClose={cancelDialog}
    >
      {dialog.type === 'confirm' ? (
        <Button
          title={dialog.confirmLabel}
          variant={dialog.destructive ? 'danger' : 'primary'}
          onPress={() => dialog.close(true)}
        />
      ) : (
        <ListGroup>
          {dialog.options.map((option, index) => (
            <ListRow
              key={index}
              icon={option.icon}
              title={option.label}
              subtitle={option.subtitle}
              checked={'value' in dialog ? option.value === dialog.value : undefined}
              onPress={() => dialog.close(option.value)}
            />
          ))}
        </ListGroup>
      )}
      <Button
        title={dialog.cancelLabel ?? t('common.cancel')}
        variant="muted"
        onPress={cancelDialog}
      />
    </Dialog>
  );
}
