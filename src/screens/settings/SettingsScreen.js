import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow, SectionLabel, TabScreen } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnectivity';
import ExportRow from './ExportRow';
import LanguageRow from './LanguageRow';
import ReminderLeadCard from './ReminderLeadCard';
import SignOutRow from './SignOutRow';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useAccount();
  const isOnline = useIsOnline();
  const createOpener = (routeName) => () => navigation.navigate(routeName);

  return (
    <TabScreen title={t('settings.title')}>
      {!isOnline && <Banner tone="offline" message={t('settings.offline')} />}
      <ReminderLeadCard />

      <SectionLabel>{t('settings.sections.parking')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="time-outline"
          title={t('cars.history')}
          onPress={createOpener('StayHistory')}
        />
        <ListRow icon="card-outline" title={t('settings.cards')} onPress={createOpener('Cards')} />
        <ListRow
          icon="receipt-outline"
          title={t('settings.receipts')}
          onPress={createOpener('Receipts')}
        />
      </ListGroup>

      <SectionLabel>{t('settings.sections.app')}</SectionLabel>
      <ListGroup>
        <LanguageRow />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.privacy.title')}
          onPress={createOpener('Privacy')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about.title')}
          onPress={createOpener('About')}
        />
      </ListGroup>

      <SectionLabel>{t('settings.sections.account')}</SectionLabel>
      <ListGroup>
        <ListRow icon="mail-outline" title={t('settings.signedInAs')} subtitle={email} />
        <ExportRow />
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title={t('settings.deleteAccount.title')}
          destructive
          onPress={createOpener('DeleteAccount')}
        />
      </ListGroup>
    </TabScreen>
  );
}
