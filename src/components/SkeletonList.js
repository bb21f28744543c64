import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme';
import ListGroup from './ListGroup';
import Skeleton from './Skeleton';

const ROW_PADDING = 12;

/** The loading state of a list. */
export default function SkeletonList({ rowCount = 3, rowHeight = 60 }) {
  const { t } = useTranslation();
  const iconSize = rowHeight - 2 * ROW_PADDING;
  return (
    <ListGroup accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={iconSize} height={iconSize} radius={radii.card} />
          <View style={styles.lines}>
            <Skeleton width="60%" />
            <Skeleton width="35%" height={10} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: ROW_PADDING },
  lines: { flex: 1, gap: 8 },
});
