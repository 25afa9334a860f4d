import { MAX_EMERGENCY_CONTACT_COUNT } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Typography } from '@/components/ui/Typography';
import {
  useEmergencyContacts,
  useEmergencyContactSync,
} from '@/hooks/queries/useEmergencyContacts';
import { SPACE } from '@/theme/metrics';

import { EmergencyContactRow } from './EmergencyContactRow';

export function EmergencyContactsSection(): ReactNode {
  const { t } = useTranslation();
  const query = useEmergencyContactSync();
  const contacts = useEmergencyContacts();
  if (!contacts)
    return <QueryFallback query={query} skeleton={<SkeletonRows pictureSize={44} isRound />} />;

  return (
    <Section
      title={`${t('safety.contacts.title')} · ${contacts.length}/${MAX_EMERGENCY_CONTACT_COUNT}`}
    >
      {contacts.length === 0 && (
        <StatusMessage
          icon="users"
          title={t('safety.contacts.emptyTitle')}
          message={t('safety.contacts.emptyMessage')}
        />
      )}
      {contacts.map((contact) => (
        <EmergencyContactRow key={contact.id} contact={contact} />
      ))}
      {contacts.length < MAX_EMERGENCY_CONTACT_COUNT ? (
        <ActionButton
          label={t('safety.contacts.add')}
          icon="user-plus"
          onPress={() => router.push('/safety/contact')}
          style={styles.footer}
        />
      ) : (
        <Typography variant="caption" color="textSubtle" style={styles.footer}>
          {t('safety.errors.contact_limit_reached', { maximum: MAX_EMERGENCY_CONTACT_COUNT })}
        </Typography>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACE.x4 },
});
