import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';

export default function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      color="text"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
