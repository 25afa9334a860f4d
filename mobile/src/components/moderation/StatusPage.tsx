import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SosButton } from '@/components/safety/SosButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { PageFooter } from '@/components/ui/PageFooter';
import { PageHeader } from '@/components/ui/PageHeader';
import { Typography } from '@/components/ui/Typography';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { SupportAddressRow } from './SupportAddressRow';

const ICONS = {
  active: 'check-circle',
  warned: 'alert-triangle',
  suspended: 'pause-circle',
  banned: 'slash',
} satisfies Record<string, IconName>;

interface StatusPageProps {
  status: keyof typeof ICONS;
  headline: string;
  action: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Explains an account's status, with the guidelines and a way to appeal. */
export function StatusPage({ status, headline, action, children }: StatusPageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Page>
      <PageHeader
        isRoot
        eyebrow={t('moderation.status.eyebrow')}
        title={t(`moderation.status.${status}.title`)}
        actions={status !== 'banned' && <SosButton />}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <Icon name={ICONS[status]} size={28} color="highlight" />
          <Typography variant="smallHeading" color="onInk">
            {headline}
          </Typography>
          <Typography color="onInkSubtle">{t(`moderation.status.${status}.message`)}</Typography>
        </View>
        {children}
        <View>
          <ListRow
            icon="book-open"
            label={t('moderation.status.guidelines')}
            onPress={() => router.push('/legal/guidelines')}
          />
          {status !== 'active' && <SupportAddressRow />}
        </View>
      </ScrollView>
      <PageFooter>
        <ActionButton {...action} />
      </PageFooter>
    </Page>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACE.x4, padding: GUTTER },
  summary: {
    gap: SPACE.x2,
    padding: GUTTER,
    borderRadius: CORNER.card,
    backgroundColor: colors.ink,
  },
}));
