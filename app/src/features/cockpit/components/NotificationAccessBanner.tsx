import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '@/components/Banner';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { NotificationAccess } from '@/services/notificationScheduler';
import { logServiceFailure } from '@/utils/errors';
import { useAsyncAction } from '@/utils/useAsyncAction';

/** Shown while notifications are not allowed. */
export function NotificationAccessBanner(): ReactElement | null {
  const { notifications, appVisibility, linkOpener } = useRuntime().services;
  const [access, setAccess] = useState<NotificationAccess | null>(null);
  const [isDismissed, setIsDismissed] = useState(false);
  const canRequest = access === 'undetermined';
  const action = useAsyncAction(() =>
    canRequest ? notifications.requestAccess().then(setAccess) : linkOpener.openSystemSettings(),
  );

  useEffect(() => {
    const readAccess = (): void => {
      notifications
        .getAccess()
        .then(setAccess, (error: unknown) => logServiceFailure('NotificationScheduler.getAccess', error));
    };
    readAccess();
    return appVisibility.subscribe(readAccess);
  }, [notifications, appVisibility]);

  if (access === null || access === 'granted' || isDismissed) return null;
  return (
    <Banner
      icon={canRequest ? 'bell-ring-outline' : 'bell-off-outline'}
      title={canRequest ? 'Allow notifications' : 'Notifications are off'}
      message={action.errorMessage ?? 'They reach you in other apps.'}
      action={{ label: canRequest ? 'Allow' : 'Open settings', onPress: action.runAction }}
      onDismiss={canRequest ? undefined : () => setIsDismissed(true)}
    />
  );
}
