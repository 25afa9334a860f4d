import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationProblemNotice } from '@/components/location/LocationProblemNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useOpenAlerts } from '@/hooks/queries/useAlerts';
import { useEmergencyContacts } from '@/hooks/queries/useEmergencyContacts';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';
import { useLocationAccess } from '@/hooks/useLocation';
import { findUnfinishedAlert } from '@/lib/safety/localAlert';

/** Who an SOS would reach, and what stands in its way. None of it disables the button. */
export function SosNotices(): ReactNode {
  const { t } = useTranslation();
  const { alerts } = useAccountRuntime().safety;
  const contacts = useEmergencyContacts();
  const openAlert = findUnfinishedAlert(useOpenAlerts());
  const { access, problem, requestAccess } = useLocationAccess();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const linkProps = { appearance: 'link', size: 'compact' } as const;
  return (
    <>
      {openAlert && (
        <Notice tone="error" icon="radio" message={t('safety.sos.openAlert')}>
          <ActionButton
            {...linkProps}
            label={t('safety.sos.viewAlert')}
            onPress={() => alerts.setHidden(openAlert.id, false)}
          />
        </Notice>
      )}
      {contacts?.length === 0 && (
        <Notice tone="warning" icon="user-plus" message={t('safety.sos.noContacts')}>
          <ActionButton
            {...linkProps}
            label={t('safety.contacts.add')}
            onPress={() => router.push('/safety/contact')}
          />
        </Notice>
      )}
      {problem && (
        <LocationProblemNotice problem={problem} reason={t('safety.sos.locationReason')} />
      )}
      {access === 'undetermined' && (
        <Notice tone="warning" icon="map-pin" message={t('safety.sos.locationReason')}>
          <ActionButton
            {...linkProps}
            label={t('safety.sos.allowLocation')}
            onPress={() => requestAccess().catch(showError)}
          />
        </Notice>
      )}
      {!isOnline && <Notice tone="warning" icon="wifi-off" message={t('safety.sos.offline')} />}
      {!!contacts?.length && (
        <Notice
          tone="neutral"
          icon="users"
          title={t('safety.sos.recipients')}
          message={contacts.map(({ name }) => name).join(', ')}
        />
      )}
    </>
  );
}
