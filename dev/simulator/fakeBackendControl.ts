import {
  FAILURE_MODE_PATH,
  type FailureMode,
  type FailureModeRequest,
  MAILBOX_PATH,
  type MailboxResponse,
} from '@chockmark/dev/backend/controlApi';

async function sendControlRequest(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
  return response;
}

export async function fetchMailbox(backendUrl: string): Promise<MailboxResponse> {
  return (await sendControlRequest(backendUrl + MAILBOX_PATH)).json();
}

export async function postFailureMode(backendUrl: string, failureMode: FailureMode): Promise<void> {
  await sendControlRequest(backendUrl + FAILURE_MODE_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ failureMode } satisfies FailureModeRequest),
  });
}
