import { useTranslation } from 'react-i18next';

import { StatStrip } from '../../components';
import { useTariffFigure } from '../payments/useTariffFigure';
import { getDistanceFigure } from './getDistanceFigure';

export default function SpaceFigures({ space, search }) {
  const { t } = useTranslation();
  const tariffFigure = useTariffFigure(space);
  const figures = [
    getDistanceFigure(search, space, t),
    tariffFigure,
    {
      value: space.otherSeekerCount,
      label: t('spaces.detail.othersOnTheWay', { count: space.otherSeekerCount }),
    },
  ];
  return <StatStrip items={figures.filter(Boolean)} />;
}
