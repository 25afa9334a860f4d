import { findPlaceName, type PrivacyZone } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useDeleteZoneMutation } from '@/hooks/queries/usePrivacyZones';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useErrorToast } from '@/hooks/useErrorText';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { requestConfirmation } from '@/store/confirmationStore';
import { useLanguage } from '@/store/settingsStore';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface PrivacyZoneRowProps {
  zone: PrivacyZone;
  isFocused: boolean;
  onPress: () => void;
}

export function PrivacyZoneRow({ zone, isFocused, onPress }: PrivacyZoneRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showError = useErrorToast();
  const language = useLanguage();
  const entry = useFirstOutboxEntry(zone.id);
  const deletion = useDeleteZoneMutation();
  const dayLabel = useDayLabel(zone.createdAt);
  const name = zone.name ?? t('rides.zones.automatic');
  const description = [findPlaceName(zone, language), entry ? t('rides.zones.pending') : dayLabel]
    .filter(Boolean)
    .join(' · ');

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rides.zones.removeTitle', { name }),
      message: t('rides.zones.removeMessage'),
      confirmLabel: t('rides.zones.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.mutateAsync(zone.id).catch(showError);
  }

  return (
    <View style={[styles.container, isFocused && styles.focused]}>
      <View style={styles.row}>
        <Touchable label={`${name}, ${description}`} onPress={onPress} style={styles.zone}>
          <Icon
            name={zone.name === null ? 'shield' : 'map-pin'}
            size={20}
            color={isFocused ? 'accent' : 'text'}
          />
          <View style={styles.text}>
            <Typography variant="bodyStrong">{name}</Typography>
            <Typography variant="caption" color="textSubtle">
              {description}
            </Typography>
          </View>
        </Touchable>
        {zone.name !== null && (
          <IconButton
            icon="trash-2"
            label={`${t('rides.zones.remove')}: ${name}`}
            onPress={confirmRemoval}
          />
        )}
      </View>
      {entry?.failure && (
        <View style={styles.failure}>
          <OutboxFailureNotice entry={entry} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  focused: { backgroundColor: colors.accentSurface },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.x2 },
  zone: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x4,
    paddingLeft: GUTTER,
    paddingVertical: SPACE.x3,
  },
  text: { flex: 1 },
  failure: { paddingHorizontal: GUTTER, paddingBottom: SPACE.x3 },
}));
