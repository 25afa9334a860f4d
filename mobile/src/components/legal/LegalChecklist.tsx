import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { LEGAL_DOCUMENTS, type LegalDocument } from './legalDocuments';

interface LegalChecklistProps {
  acceptedDocuments: readonly LegalDocument[];
  onChange: (acceptedDocuments: LegalDocument[]) => void;
}

export function LegalChecklist({ acceptedDocuments, onChange }: LegalChecklistProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Typography variant="captionStrong">{t('auth.welcome.accept')}</Typography>
      {LEGAL_DOCUMENTS.map((document) => {
        const title = t(`legal.${document}.title`);
        const otherDocuments = acceptedDocuments.filter((accepted) => accepted !== document);
        return (
          <View key={document} style={styles.row}>
            <Checkbox
              label={title}
              isChecked={acceptedDocuments.includes(document)}
              onChange={(isChecked) =>
                onChange(isChecked ? [...otherDocuments, document] : otherDocuments)
              }
            />
            <Touchable
              role="link"
              label={`${t('auth.welcome.read')}: ${title}`}
              onPress={() => router.push(`/legal/${document}`)}
              style={styles.link}
            >
              <Typography variant="captionStrong" color="accent">
                {t('auth.welcome.read')}
              </Typography>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACE.x2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  link: { minWidth: TARGET_SIZE.finger, alignItems: 'flex-end', justifyContent: 'center' },
}));
