import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { formatPlate } from '../../utils/plates';

/** Warns that `session` pays for a plate that the car no longer has. Its action opens `session`. */
export default function OtherPlateBanner({ session, hasAction = true, floating }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // No-break spaces keep the plate on one line.
  const plate = formatPlate(session.plate).replaceAll(' ', '\u00a0');
  return (
    <Banner
      tone="danger"
      title={t('payments.warnings.otherPlateTitle', { plate })}
      message={t('payments.warnings.otherPlate')}
      actionLabel={hasAction ? t('payments.warnings.open') : undefined}
      onAction={() => navigation.navigate('Payment', { sessionId: session.id })}
      floating={floating}
    />
  );
}
