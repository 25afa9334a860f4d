import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationRow } from '@/components/settings/ExplanationRow';
import { Section } from '@/components/ui/Section';

const EFFECTS = [
  { name: 'content', icon: 'eye-off' },
  { name: 'safety', icon: 'shield-off' },
  { name: 'groups', icon: 'users' },
  { name: 'phone', icon: 'smartphone' },
] as const;

export function DeletionEffects(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.deletion.effectsTitle')}>
      {EFFECTS.map(({ name, icon }) => (
        <ExplanationRow
          key={name}
          icon={icon}
          title={t(`settings.deletion.effects.${name}.title`)}
          description={t(`settings.deletion.effects.${name}.description`)}
        />
      ))}
    </Section>
  );
}
