import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, CarFields, IconButton, StackScreen } from '../../components';
import { useDialog } from '../../context/DialogContext';
import { useCarActions, useCars } from '../../hooks/useCars';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useOpenStays } from '../../hooks/useStays';
import { carSchema, EMPTY_CAR } from '../../utils/cars';
import { formatPlate } from '../../utils/plates';
import CarAvatar from './CarAvatar';

export default function CarFormScreen({ route }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { cars } = useCars();
  const { stays } = useOpenStays();
  const { createCar, updateCar, deleteCar } = useCarActions();
  // Read once, so that the form does not change while it closes after a deletion.
  const [car] = useState(() => cars.find(({ id }) => id === route.params?.carId));
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(carSchema),
    defaultValues: car
      ? { nickname: car.nickname, plate: formatPlate(car.plate), colour: car.colour }
      : EMPTY_CAR,
  });
  const colour = useWatch({ control, name: 'colour' });
  const closeScreen = useDiscardConfirmation(formState.isDirty);

  const saving = useMutation({
    mutationFn: (values) => (car ? updateCar(car.id, values) : createCar(values)),
    onSuccess: closeScreen,
  });
  const deletion = useMutation({ mutationFn: () => deleteCar(car.id), onSuccess: closeScreen });

  async function confirmDeletion() {
    const isParked = stays.some((stay) => stay.carId === car.id);
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: t('cars.delete.title', { nickname: car.nickname }),
      message: t(isParked ? 'cars.delete.parkedMessage' : 'cars.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <StackScreen
      title={t(car ? 'cars.editTitle' : 'cars.newTitle')}
      action={
        car && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('cars.delete.action')}
            onPress={confirmDeletion}
          />
        )
      }
      footer={
        <>
          {(saving.isError || deletion.isError) && (
            <Banner tone="danger" message={t('cars.errors.saveFailed')} />
          )}
          <Button
            title={t('common.save')}
            loading={saving.isPending || saving.isSuccess}
            onPress={handleSubmit((values) => saving.mutate(values))}
          />
        </>
      }
    >
      <View style={styles.avatar}>
        <CarAvatar colour={colour} size={88} />
      </View>
      <CarFields control={control} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingVertical: 8 },
});
