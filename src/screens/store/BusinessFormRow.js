import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components';
import { useApi } from '../../context/ApiContext';
import { useToast } from '../../context/ToastContext';

/** Opens the server's coupon request form in the browser. */
export default function BusinessFormRow() {
  const { t, i18n } = useTranslation();
  const api = useApi();
  const showToast = useToast();

  function openForm() {
    Linking.openURL(api.getUri({ url: '/business', params: { lang: i18n.language } })).catch(() =>
      showToast({ message: t('store.businessForm.failed'), tone: 'danger' }),
    );
  }

  return (
    <ListGroup>
      <ListRow
        role="link"
        icon="storefront-outline"
        title={t('store.businessForm.title')}
        subtitle={t('store.businessForm.subtitle')}
        onPress={openForm}
      />
    </ListGroup>
  );
}
