import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER, SPACE } from '@/theme/metrics';

import { Page } from './Page';
import { PageHeader, type PageHeaderProps } from './PageHeader';

/** Leaves room for a field's error and the button below it. */
const KEYBOARD_CLEARANCE = 120;

export function FormPage({
  children,
  ...headerProps
}: PageHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Page>
      <PageHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, gap: SPACE.x4 },
});
