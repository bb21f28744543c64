import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, StackScreen } from '../../components';

/** Replaces a stay's screen once the stay is ended or deleted, perhaps from another phone. */
export default function ClosedStay() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={t('stays.active.title')}>
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('stays.ended.title')}
        message={t('stays.ended.message')}
        actionLabel={t('stays.backToMap')}
        onAction={() => navigation.popTo('Tabs', { screen: 'Map' })}
      />
    </StackScreen>
  );
}
