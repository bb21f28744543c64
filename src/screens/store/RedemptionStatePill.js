import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../components';

const APPEARANCE_BY_STATE = {
  issued: { tone: 'success', icon: 'checkmark' },
  used: { tone: 'neutral', icon: 'checkmark-done' },
  expired: { tone: 'neutral', icon: 'time-outline' },
  refunded: { tone: 'primary', icon: 'arrow-undo-outline' },
};

export default function RedemptionStatePill({ state }) {
  const { t } = useTranslation();
  return <StatusPill {...APPEARANCE_BY_STATE[state]} label={t(`store.states.${state}`)} />;
}
