import type { FailureMode, MailboxResponse } from '@chockmark/dev/backend/controlApi';
import { type ReactElement, useEffect, useState } from 'react';

import { SelectField } from './SelectField';
import type { RunAction } from './useSimulator';

const POLL_INTERVAL_MS = 2000;
const MAX_PREVIEW_LENGTH = 5000;
const FAILURE_MODE_LABELS: Record<FailureMode, string> = {
  none: 'Accepts mail',
  outage: 'Is down',
  'recipient-rejected': 'Rejects the recipient',
};

export function MailSection({
  runAction,
  isPolling,
}: {
  runAction: RunAction;
  isPolling: boolean;
}): ReactElement {
  const [mailbox, setMailbox] = useState<MailboxResponse | null>(null);

  useEffect(() => {
    if (!isPolling) return;
    const refreshMailbox = (): void =>
      void window.simulator.getMailbox().then(setMailbox, () => setMailbox(null));
    refreshMailbox();
    const timer = setInterval(refreshMailbox, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling]);

  function setFailureMode(failureMode: FailureMode): void {
    setMailbox(mailbox && { ...mailbox, failureMode });
    void runAction((simulator) => simulator.setMailFailureMode(failureMode));
  }

  return (
    <section>
      <h2>Mail</h2>
      {mailbox ? (
        <SelectField
          label="Mail server"
          options={FAILURE_MODE_LABELS}
          value={mailbox.failureMode}
          onChange={setFailureMode}
        />
      ) : (
        <p>The fake backend is not reachable.</p>
      )}
      {mailbox?.messages.length === 0 && <p>Mail that the app sends appears here.</p>}
      {mailbox?.messages.map(({ id, to, subject, text, attachment }) => (
        <details key={id}>
          <summary>
            {to}: {subject}
          </summary>
          <pre>{text}</pre>
          <p>{attachment.filename}</p>
          <pre>{attachment.content.slice(0, MAX_PREVIEW_LENGTH)}</pre>
        </details>
      ))}
    </section>
  );
}
