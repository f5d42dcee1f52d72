import type { ReactElement } from 'react';

import { NOTIFICATION_ACTION_LABELS, NOTIFICATION_CATEGORIES } from '@/services/notificationScheduler';
import type { SectionProps } from './useSimulator';

/** The displayed notifications, with their buttons. */
export function NotificationSection({ state, runAction }: SectionProps): ReactElement {
  const { displayed } = state.notifications;
  return (
    <section>
      <h2>Notifications</h2>
      {displayed.length === 0 && <p>None. They appear while “App in front” is off.</p>}
      {displayed.map(({ id, title, body, category }) => (
        <article key={id} aria-label={title} className="simulator-notification">
          <strong>{title}</strong>
          <p>{body}</p>
          {category &&
            NOTIFICATION_CATEGORIES[category].map((action) => (
              <button
                key={action}
                onClick={() => runAction((simulator) => simulator.pressNotificationAction(id, action))}
              >
                {NOTIFICATION_ACTION_LABELS[action]}
              </button>
            ))}
        </article>
      ))}
    </section>
  );
}
