import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useDialog } from '../../context/DialogContext';
import { useSession } from '../../context/SessionContext';
import { LANGUAGE_NAMES } from '../../locales';

// The session stores null for this choice, but null is also the result of a cancelled dialog.
const SYSTEM_LANGUAGE = 'system';

export default function LanguageRow() {
  const { t } = useTranslation();
  const { choose } = useDialog();
  const { languagePreference, setLanguagePreference } = useSession();
  const labels = { [SYSTEM_LANGUAGE]: t('settings.language.system'), ...LANGUAGE_NAMES };
  const currentChoice = languagePreference ?? SYSTEM_LANGUAGE;

  async function chooseLanguage() {
    const choice = await choose({
      title: t('settings.language.title'),
      options: Object.entries(labels).map(([value, label]) => ({ value, label })),
      value: currentChoice,
    });
    if (choice) {
      await setLanguagePreference(choice === SYSTEM_LANGUAGE ? null : choice);
    }
  }

  return (
    <ListRow
      icon="language-outline"
      title={t('settings.language.title')}
      subtitle={labels[currentChoice]}
      onPress={chooseLanguage}
    />
  );
}
