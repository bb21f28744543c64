import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useOpenDirections } from '../../hooks/useOpenDirections';

/** @param {object} props `actions` is the result of `useSpaceActions`. */
export default function SpaceActions({ space, fix, actions }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const openDirections = useOpenDirections();
  const { take, reportOccupied, startEnRoute } = actions;
  const withErrorToast = { onError: ({ message }) => showToast({ message, tone: 'danger' }) };
  const canReport = space.minutesLeft === 0 && !space.isOwn;

  function driveToSpace() {
    // The count is best effort: directions neither wait for it nor depend on it.
    if (!space.isOwn) {
      startEnRoute.mutate();
    }
    openDirections(space, 'driving');
  }

  return (
    <>
      <Button icon="navigate" title={t('map.driveThere')} onPress={driveToSpace} />
      <Button
        variant="outline"
        title={t('spaces.detail.take')}
        loading={take.isPending}
        onPress={() => take.mutate(fix, withErrorToast)}
      />
      {canReport && (
        <Button
          variant="muted"
          title={t('spaces.detail.report')}
          loading={reportOccupied.isPending}
          onPress={() => reportOccupied.mutate(undefined, withErrorToast)}
        />
      )}
    </>
  );
}
