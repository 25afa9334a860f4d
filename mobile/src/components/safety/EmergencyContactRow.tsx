import { formatPhoneNumber, type EmergencyContact } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutboxFailureNotice } from '@/components/outbox/OutboxFailureNotice';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function EmergencyContactRow({ contact }: { contact: EmergencyContact }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const entry = useFirstOutboxEntry(contact.id);
  const details = [formatPhoneNumber(contact.phoneE164), LANGUAGE_NAMES[contact.language]];
  return (
    <View style={styles.container}>
      <Touchable
        label={`${contact.name}, ${details.join(' · ')}`}
        onPress={() =>
          router.push({ pathname: '/safety/contact', params: { contactId: contact.id } })
        }
        style={styles.row}
      >
        <Avatar username={contact.name} size={44} />
        <View style={styles.text}>
          <Typography variant="subheading" numberOfLines={2}>
            {contact.name}
          </Typography>
          <View style={styles.details}>
            {details.map((detail) => (
              <Typography key={detail} variant="caption" color="textSubtle">
                {detail}
              </Typography>
            ))}
          </View>
          {entry && !entry.failure && (
            <Typography variant="captionStrong" color="accent">
              {t('safety.contacts.waiting')}
            </Typography>
          )}
        </View>
        <Icon name="chevron-right" size={20} color="textSubtle" />
      </Touchable>
      {entry && <OutboxFailureNotice entry={entry} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    gap: SPACE.x2,
    paddingVertical: SPACE.x3,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x3 },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.x3 },
}));
