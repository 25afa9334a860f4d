import './panel.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';

import type { PreviewPhone } from '../preview/startPreviewPhone';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { GroupRideSection } from './GroupRideSection';
import { LocalNotificationsSection } from './LocalNotificationsSection';
import { PhoneSection } from './PhoneSection';
import { PhotoSection } from './PhotoSection';
import { PlatformAccountSection } from './PlatformAccountSection';
import { PushSection } from './PushSection';
import { SafetySection } from './SafetySection';
import { renderTextMessage, SentMessagesSection } from './SentMessagesSection';
import { SharedItemsSection } from './SharedItemsSection';
import { SmsSection } from './SmsSection';
import { TrackSection } from './TrackSection';

const queryClient = new QueryClient();

export function Workbench(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PreviewPhone>();
  return (
    <div className="workbench">
      <iframe
        ref={frameRef}
        title="Kelok"
        src={window.location.href}
        onLoad={(event) => setPhone(event.currentTarget.contentWindow?.kelokPhone)}
      />
      <aside>
        <h1>Kelok dev panel</h1>
        <section>
          <h2>Test logins</h2>
          {TEST_LOGINS.map(({ email, description }) => (
            <p key={email}>
              <code>{email}</code> {description}
            </p>
          ))}
          <p>
            Password <code>{TEST_PASSWORD}</code>
          </p>
        </section>
        {phone && (
          <QueryClientProvider client={queryClient}>
            <TrackSection trackPlayer={phone.trackPlayer} />
            <PhoneSection
              state={phone.services.status}
              onKill={() => frameRef.current?.contentWindow?.location.replace('/')}
            />
            <SafetySection phone={phone} />
            <GroupRideSection phone={phone} />
            <LocalNotificationsSection notifier={phone.services.notifier} />
            <SmsSection apiUrl={phone.services.http.baseURL} />
            <SentMessagesSection
              title="Sent SMS"
              url={`${phone.services.http.baseURL}/dev/sms`}
              renderMessage={renderTextMessage}
            />
            <PhotoSection state={phone.services.status} />
            <SharedItemsSection
              shareSheet={phone.services.shareSheet}
              files={phone.services.files}
            />
            <PlatformAccountSection state={phone.services.status} />
            <PushSection services={phone.services} />
            <SentMessagesSection
              title="Sent e-mail"
              url={`${phone.services.http.baseURL}/dev/mail`}
              renderMessage={renderTextMessage}
            />
          </QueryClientProvider>
        )}
      </aside>
    </div>
  );
}
