import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { DisclosureRow } from '@/components/ui/DisclosureRow';
import { Section } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import licenses from '../../../assets/licenses.json';

const SECTIONS = licenses.map(({ license, text, notices }) => ({
  key: license,
  text,
  data: notices,
}));

export function LicenseList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SectionList
      sections={SECTIONS}
      keyExtractor={({ packageNames }) => packageNames}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Typography color="textSubtle" style={styles.intro}>
          {t('settings.licenses.intro')}
        </Typography>
      }
      renderSectionHeader={({ section }) => (
        <Section title={section.key}>
          {section.text !== '' && (
            <DisclosureRow icon="file-text" label={t('settings.licenses.text')}>
              <Typography variant="caption" color="textSubtle">
                {section.text}
              </Typography>
            </DisclosureRow>
          )}
        </Section>
      )}
      renderItem={({ item: { packageNames, copyright } }) => (
        <View style={styles.item}>
          {copyright !== '' && <Typography variant="captionStrong">{copyright}</Typography>}
          <Typography variant="caption" color="textSubtle">
            {packageNames}
          </Typography>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingTop: SPACE.x1, paddingBottom: SPACE.x8 },
  intro: { paddingHorizontal: GUTTER, paddingTop: SPACE.x3 },
  item: {
    gap: SPACE.x1,
    marginHorizontal: GUTTER,
    paddingVertical: SPACE.x3,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
