import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../context/DialogContext';

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true.
 *
 * @returns {() => void} Goes back without asking; call it after saving.
 */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
