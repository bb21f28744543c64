import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { ListRow } from '../../components';
import { useStayNote } from '../../hooks/useStayNotes';

/** The stay's note and photo, or the invitation to add them. */
export default function StayNoteRow({ stayId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, photoUri } = useStayNote(stayId);
  const hasContent = Boolean(text.trim() || photoUri);

  return (
    <ListRow
      icon={hasContent ? 'document-text-outline' : 'camera-outline'}
      title={text.trim() || (photoUri ? t('stays.note.photo') : t('stays.note.add'))}
      subtitle={hasContent ? undefined : t('stays.note.private')}
      right={
        photoUri && (
          <Image source={{ uri: photoUri }} style={styles.thumbnail} resizeMethod="resize" />
        )
      }
      onPress={() => navigation.navigate('StayNote', { stayId })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: 10 },
});
