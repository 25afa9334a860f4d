import { rideFieldsSchema, VISIBILITIES, type RideSummary, type Visibility } from '@kelok/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VISIBILITY_ICONS } from '@/components/rides/visibilityIcons';
import { ActionButton } from '@/components/ui/ActionButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Notice } from '@/components/ui/Notice';
import { useUpdateRideMutation } from '@/hooks/queries/useRides';
import { useAccount } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';

/** Says who will see an attached ride, which a post never widens, and offers to change that. */
export function RideAudienceNotice({ ride }: { ride: RideSummary }): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { ridesVisibility } = useAccount().privacy;
  const update = useUpdateRideMutation(ride.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isLimitedByProfile =
    VISIBILITIES.indexOf(ridesVisibility) < VISIBILITIES.indexOf(ride.visibility);
  const audience = isLimitedByProfile ? ridesVisibility : ride.visibility;

  function changeVisibility(visibility: Visibility): void {
    update.mutate({ ...rideFieldsSchema.parse(ride), visibility }, { onError: showError });
  }

  return (
    <>
      <Notice
        tone={audience === 'public' ? 'neutral' : 'warning'}
        icon={VISIBILITY_ICONS[audience]}
        title={t(`feed.ride.audience.${audience}`)}
        message={t(isLimitedByProfile ? 'feed.ride.limitedByProfile' : 'feed.ride.notWidened')}
      >
        <ActionButton
          label={t(isLimitedByProfile ? 'feed.ride.openPrivacy' : 'feed.ride.changeAudience')}
          appearance="link"
          size="compact"
          onPress={() =>
            isLimitedByProfile ? router.push('/settings/privacy') : setIsMenuOpen(true)
          }
        />
      </Notice>
      {isMenuOpen && (
        <MenuSheet
          title={t('rides.form.visibility')}
          onClose={() => setIsMenuOpen(false)}
          items={VISIBILITIES.map((visibility) => ({
            icon: VISIBILITY_ICONS[visibility],
            label: t(`rides.visibility.${visibility}`),
            description: t(`rides.visibilityHint.${visibility}`),
            isSelected: visibility === ride.visibility,
            onPress: () => changeVisibility(visibility),
          }))}
        />
      )}
    </>
  );
}
