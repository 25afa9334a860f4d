import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { PageFooter } from '@/components/ui/PageFooter';
import {
  useDeleteRouteMutation,
  useFollowRouteMutation,
  useSavedRoutesQuery,
  useSaveRouteMutation,
} from '@/hooks/queries/useSavedRoutes';
import { useErrorToast } from '@/hooks/useErrorText';
import type { SavedRoute } from '@/lib/rides/savedRoute';
import { SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

/** The bar at the foot of a route: keep it on the phone, or follow it in the recorder. */
export function RouteActions({ route }: { route: SavedRoute }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const onError = useErrorToast();
  const { data: savedRoutes = [] } = useSavedRoutesQuery();
  const saving = useSaveRouteMutation();
  const deletion = useDeleteRouteMutation();
  const following = useFollowRouteMutation();
  const isSaved = savedRoutes.some(({ id }) => id === route.id);

  function toggleSaved(): void {
    if (isSaved) deletion.mutate(route.id, { onError });
    else saving.mutate(route, { onError });
  }

  const saveProps = {
    label: t(isSaved ? 'rides.saved.saved' : 'common.save'),
    icon: isSaved ? 'check' : 'bookmark',
    onPress: toggleSaved,
  } as const;
  return (
    <PageFooter style={styles.bar}>
      {isNarrow ? (
        <IconButton {...saveProps} appearance="floating" />
      ) : (
        <ActionButton {...saveProps} appearance="outlined" />
      )}
      <ActionButton
        label={t('rides.saved.follow')}
        icon="navigation"
        isBusy={following.isPending}
        onPress={() =>
          following.mutate(route, { onSuccess: () => router.push('/recorder'), onError })
        }
        style={styles.follow}
      />
    </PageFooter>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2, paddingVertical: SPACE.x2 },
  follow: { flex: 1 },
});
