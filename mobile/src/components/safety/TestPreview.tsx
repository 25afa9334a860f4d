import { createAlertText } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useEmergencyContacts } from '@/hooks/queries/useEmergencyContacts';
import { useAccount } from '@/hooks/useAccount';
import { createAlertFacts, type LocalAlert } from '@/lib/safety/localAlert';
import { useLanguage } from '@/store/settingsStore';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** The text that each contact would get, in that contact's language. */
export function TestPreview({ alert }: { alert: LocalAlert }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const username = useAccount().username ?? '';
  const ownLanguage = useLanguage();
  const contacts = useEmergencyContacts();
  const recipients = contacts?.length
    ? contacts
    : [{ id: 'example', name: t('safety.test.example'), language: ownLanguage }];
  const facts = { ...createAlertFacts(alert, username), test: true };
  return (
    <View style={styles.list}>
      <Notice tone="info" icon="eye" message={t('safety.test.nothingSent')} />
      {recipients.map(({ id, name, language }) => (
        <View key={id} style={styles.message}>
          <Typography variant="captionStrong" color="textSubtle">
            {name}
          </Typography>
          <View style={styles.bubble}>
            <Typography>{createAlertText(facts, { language, hasLink: true })}</Typography>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACE.x4 },
  message: { gap: SPACE.x1 },
  bubble: {
    padding: SPACE.x3,
    borderRadius: CORNER.card,
    borderTopLeftRadius: SPACE.x1,
    backgroundColor: colors.control,
  },
}));
