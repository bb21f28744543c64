import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CreditPill, SegmentedControl, TabScreen } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import OfferList from './OfferList';
import RedemptionList from './RedemptionList';

const SECTIONS = ['offers', 'myCoupons'];
const DEFAULT_RADIUS_METERS = 5000;

export default function StoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { creditBalance } = useAccount();
  const [section, setSection] = useState('offers');
  const [radiusMeters, setRadiusMeters] = useState(DEFAULT_RADIUS_METERS);

  const sectionControl = (
    <SegmentedControl
      label={t('common.tabs.Store')}
      options={SECTIONS.map((value) => ({ value, label: t(`store.sections.${value}`) }))}
      value={section}
      onChange={setSection}
    />
  );

  return (
    <TabScreen
      title={t('common.tabs.Store')}
      scroll={false}
      action={<CreditPill amount={creditBalance} onPress={() => navigation.navigate('Wallet')} />}
    >
      {section === 'offers' ? (
        <OfferList
          header={sectionControl}
          radiusMeters={radiusMeters}
          onRadiusChange={setRadiusMeters}
        />
      ) : (
        <RedemptionList header={sectionControl} onBrowseOffers={() => setSection('offers')} />
      )}
    </TabScreen>
  );
}
