import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
import { CORNER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

/** The bar at the foot of a route: keep it on the phone, or follow it in the recorder. */
export function RouteActions({ route }: { route: SavedRoute }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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
        <View style={styles.outline}>
          <IconButton {...saveProps} />
        </View>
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

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: SPACE.x2, paddingVertical: SPACE.x2 },
  outline: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.x1,
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: CORNER.control,
  },
  follow: { flex: 1, paddingHorizontal: SPACE.x2 },
}));
