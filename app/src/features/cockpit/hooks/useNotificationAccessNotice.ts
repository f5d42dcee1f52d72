import { useEffect, useState } from 'react';

import type { BannerProps } from '@/components/Banner';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { NotificationAccess } from '@/services/notificationScheduler';
import { logServiceFailure } from '@/utils/errors';
import { useAsyncAction } from '@/utils/useAsyncAction';

/** Returns a notice while `isEnabled` and notifications are not allowed. */
export function useNotificationAccessNotice(isEnabled: boolean): BannerProps | null {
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

  if (!isEnabled || access === null || access === 'granted' || isDismissed) return null;
  return {
    icon: canRequest ? 'bell-ring-outline' : 'bell-off-outline',
    title: canRequest ? 'Allow notifications' : 'Notifications are off',
    message: action.errorMessage ?? 'They reach you in other apps.',
    action: { label: canRequest ? 'Allow' : 'Open settings', onPress: action.runAction },
    onDismiss: canRequest ? undefined : () => setIsDismissed(true),
  };
}
