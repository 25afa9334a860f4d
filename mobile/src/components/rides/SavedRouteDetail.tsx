import { getTwistiness } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { FigureColumns } from '@/components/ui/FigureColumns';
import type { SavedRoute } from '@/lib/rides/savedRoute';

import { RouteActions } from './RouteActions';
import { RouteHeading } from './RouteHeading';
import { RouteViewer } from './RouteViewer';
import { useRouteFigures } from './useRouteFigures';

export function SavedRouteDetail({ route }: { route: SavedRoute }): ReactNode {
  const { t } = useTranslation();
  const { distance, climb, bends } = useRouteFigures(route);
  return (
    <>
      <RouteViewer track={route}>
        <RouteHeading
          eyebrow={t('rides.saved.eyebrow')}
          title={route.title}
          badges={<Badge label={t(`rides.twistiness.${getTwistiness(route.curvatureScore)}`)} />}
        />
        <FigureColumns columns={[distance, climb, bends]} />
      </RouteViewer>
      <RouteActions route={route} />
    </>
  );
}
