import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisclosureRow } from '@/components/ui/DisclosureRow';
import type { IconName } from '@/components/ui/Icon';
import { OpenSettingsButton } from '@/components/ui/OpenSettingsButton';
import { Section } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';
import type { Translation } from '@/i18n/createTranslation';

interface AnswerProps {
  name: keyof Translation['support']['answers'];
  icon: IconName;
  children?: ReactNode;
}

function Answer({ name, icon, children }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const paragraphs = t(`support.answers.${name}.text`).split('\n');
  return (
    <DisclosureRow label={t(`support.answers.${name}.question`)} icon={icon}>
      {paragraphs.map((paragraph) => (
        <Typography key={paragraph} color="textSubtle">
          {paragraph}
        </Typography>
      ))}
      {children}
    </DisclosureRow>
  );
}

/** The answers are part of the app, so they are there with no signal. */
export function HelpAnswers(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('support.recording')}>
        <Answer name="battery" icon="battery">
          <OpenSettingsButton appearance="outlined" />
        </Answer>
        <Answer name="mounting" icon="smartphone" />
        <Answer name="noSignal" icon="wifi-off" />
      </Section>
      <Section title={t('support.safety')}>
        <Answer name="crashDetection" icon="shield" />
        <Answer name="crashLimits" icon="alert-triangle" />
        <Answer name="sos" icon="life-buoy" />
        <Answer name="checkIn" icon="clock" />
        <Answer name="home" icon="home" />
        <Answer name="report" icon="flag" />
      </Section>
    </>
  );
}
