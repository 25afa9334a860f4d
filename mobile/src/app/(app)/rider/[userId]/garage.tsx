import type { Motorcycle } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MotorcyclePicture } from '@/components/garage/MotorcyclePicture';
import { ProfileSubpage } from '@/components/profile/ProfileSubpage';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Typography } from '@/components/ui/Typography';
import { formatMotorcycleName } from '@/lib/garage/garageChanges';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';

function MotorcycleFigure({ motorcycle }: { motorcycle: Motorcycle }): ReactNode {
  return (
    <View accessible>
      <MotorcyclePicture photo={motorcycle.photoUrl} style={styles.picture} />
      <Typography variant="eyebrow" color="accent">
        {motorcycle.year}
      </Typography>
      <Typography variant="heading">{formatMotorcycleName(motorcycle)}</Typography>
    </View>
  );
}

export default function RiderGarageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ProfileSubpage title={t('garage.title')}>
      {({ motorcycles, username }) => (
        <ScrollView contentContainerStyle={styles.content}>
          {motorcycles.map((motorcycle) => (
            <MotorcycleFigure key={motorcycle.id} motorcycle={motorcycle} />
          ))}
          {motorcycles.length === 0 && (
            <StatusMessage
              icon="tool"
              title={t('garage.emptyTitle')}
              message={t('garage.emptyOtherMessage', { username })}
            />
          )}
        </ScrollView>
      )}
    </ProfileSubpage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: GUTTER, gap: SPACE.x6 },
  picture: {
    width: '100%',
    aspectRatio: 16 / 10,
    marginBottom: SPACE.x3,
    overflow: 'hidden',
    borderRadius: CORNER.card,
  },
});
