import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, ButtonRow, Card } from '../../components';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useTheme } from '../../theme';
import { getCarLabel, getStayLabel } from '../../utils/stays';
import SpaceSummaryRow from './SpaceSummaryRow';
import StayRow from './StayRow';

const MAX_ROWS_SHARE_OF_WINDOW = 0.28;

/** The parked cars, the nearest space, and the map's two main actions. */
export default function MapCard({ position, area, stays }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { choose } = useDialog();
  const showToast = useToast();
  const { height } = useWindowDimensions();
  const { isNarrow, isShort } = useWindowLayout();
  const isParked = stays.length > 0;
  // In a narrow window, icons would push the two buttons onto separate rows.
  const hasIcons = !isNarrow;

  function chooseStayId() {
    return choose({
      title: t('map.chooseCar'),
      options: stays.map((stay) => ({
        value: stay.id,
        icon: 'car-outline',
        label: getCarLabel(stay, t),
        subtitle: getStayLabel(stay, t),
      })),
    });
  }

  async function findCar() {
    if (!isParked) {
      showToast({ message: t('map.noParkedCar'), tone: 'info', icon: 'car-outline' });
      return;
    }
    const stayId = stays.length === 1 ? stays[0].id : await chooseStayId();
    if (stayId) {
      navigation.navigate('NavigateToCar', { stayId });
    }
  }

  return (
    <Card floating padded={false} style={[styles.card, { borderColor: colors.divider }]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: height * MAX_ROWS_SHARE_OF_WINDOW }}
      >
        {stays.map((stay) => (
          <StayRow key={stay.id} stay={stay} />
        ))}
        {position && isParked && <View style={[styles.divider, { borderColor: colors.divider }]} />}
        {position && (
          <SpaceSummaryRow position={position} area={area} compact={isShort && isParked} />
        )}
      </ScrollView>
      <View style={[styles.actions, !position && !isParked && styles.actionsAlone]}>
        <ButtonRow>
          <Button
            icon={hasIcons && 'add-circle'}
            title={t('map.parkHere')}
            variant={isParked ? 'outline' : 'primary'}
            onPress={() => navigation.navigate('ParkHere')}
            style={styles.button}
          />
          <Button
            icon={hasIcons && 'walk'}
            title={t('map.findMyCar')}
            variant={isParked ? 'primary' : 'outline'}
            onPress={() => {
              findCar();
            }}
            style={styles.button}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, borderWidth: StyleSheet.hairlineWidth },
  divider: { marginHorizontal: 14, borderTopWidth: StyleSheet.hairlineWidth },
  actions: { paddingHorizontal: 14, paddingTop: 2, paddingBottom: 14 },
  actionsAlone: { paddingTop: 10 },
  button: { paddingHorizontal: 6 },
});
