import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { SPACE } from '@/theme/metrics';

interface ExplanationRowProps {
  icon: IconName;
  title: string;
  description: string;
}

export function ExplanationRow({ icon, title, description }: ExplanationRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="caption" color="textSubtle">
          {description}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.x4, paddingVertical: SPACE.x2 },
  text: { flex: 1, gap: 2 },
});
