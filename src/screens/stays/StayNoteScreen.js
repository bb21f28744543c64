import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Linking, StyleSheet } from 'react-native';

import { Banner, Button, ListGroup, ListRow, StackScreen, Text, TextField } from '../../components';
import { useDevice } from '../../context/DeviceContext';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { MAX_NOTE_LENGTH, useStayNote } from '../../hooks/useStayNotes';
import { radii, useTheme } from '../../theme';

/** Every change is stored as it is made, so leaving the screen loses nothing. */
export default function StayNoteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { photos } = useDevice();
  const { confirm } = useDialog();
  const showToast = useToast();
  const { text, photoUri, saveText, savePhoto } = useStayNote(route.params.stayId);
  const [typedText, setTypedText] = useState(text);
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  const showSaveError = () => showToast({ message: t('stays.errors.notSaved'), tone: 'danger' });

  function handleChangeText(nextText) {
    setTypedText(nextText);
    saveText(nextText).catch(showSaveError);
  }

  async function addPhoto(getPhoto) {
    try {
      const { status, photoId } = await getPhoto();
      setIsAccessDenied(status === 'denied');
      if (status === 'saved') {
        await savePhoto(photoId);
      }
    } catch {
      showToast({ message: t('stays.note.photoFailed'), tone: 'danger' });
    }
  }

  async function removePhoto() {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: t('stays.note.removeTitle'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await savePhoto(null).catch(showSaveError);
    }
  }

  return (
    <StackScreen
      title={t('stays.note.title')}
      footer={<Button title={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <TextField
        multiline
        label={t('stays.note.label')}
        placeholder={t('stays.note.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={typedText}
        onChangeText={handleChangeText}
      />
      {photoUri && (
        <Image
          accessible
          role="img"
          aria-label={t('stays.note.photo')}
          source={{ uri: photoUri }}
          resizeMode="contain"
          style={[styles.photo, { backgroundColor: colors.tint }]}
        />
      )}
      {isAccessDenied && (
        <Banner
          tone="warning"
          message={t('stays.note.accessDenied')}
          actionLabel={t('common.openSettings')}
          onAction={() => Linking.openSettings()}
        />
      )}
      <ListGroup>
        <ListRow
          icon="camera-outline"
          title={photoUri ? t('stays.note.retake') : t('stays.note.take')}
          onPress={() => addPhoto(() => photos.takePhoto())}
        />
        <ListRow
          icon="images-outline"
          title={t('stays.note.pick')}
          onPress={() => addPhoto(() => photos.pickPhoto())}
        />
        {photoUri && (
          <ListRow
            destructive
            icon="trash-outline"
            title={t('stays.note.remove')}
            onPress={removePhoto}
          />
        )}
      </ListGroup>
      <Text variant="caption" align="center">
        {t('stays.note.explanation')}
      </Text>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.card },
});
