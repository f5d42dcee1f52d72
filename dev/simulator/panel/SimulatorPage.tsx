import { APP_FRAME_NAME } from '@chockmark/dev/simulator/pageLayout';
import { type CSSProperties, type ReactElement, useState } from 'react';

import { MailSection } from './MailSection';
import { NotificationSection } from './NotificationSection';
import { OutputSection } from './OutputSection';
import { PlaybackSection } from './PlaybackSection';
import { SelectField } from './SelectField';
import { SwitchesSection } from './SwitchesSection';
import { useSimulator } from './useSimulator';

const SCREEN_LABELS = {
  '390x844': 'Phone',
  '320x568': 'Small phone',
  '844x390': 'Phone, landscape',
  '390x420': 'Split screen',
  '744x1133': 'Kneeboard tablet',
};

export function SimulatorPage({ frameUrl }: { frameUrl: string | null }): ReactElement {
  const { state, errorMessage, runAction } = useSimulator();
  const [isExpanded, setExpanded] = useState(false);
  const [screenSize, setScreenSize] = useState<keyof typeof SCREEN_LABELS>('390x844');
  const [width, height] = screenSize.split('x');
  const screenStyle = { '--screen-width': `${width}px`, '--screen-height': `${height}px` } as CSSProperties;

  return (
    <div className="simulator">
      {frameUrl !== null && (
        <div className="simulator-device" style={screenStyle}>
          <iframe name={APP_FRAME_NAME} title="Chockmark" src={frameUrl} />
        </div>
      )}
      <aside className="simulator-panel" aria-label="Simulator" data-expanded={isExpanded}>
        <header>
          <h1>Simulator</h1>
          {state && <time>{new Date(state.nowMs).toISOString().slice(0, 19).replace('T', ' ')} UTC</time>}
        </header>
        {errorMessage && <p role="alert">{errorMessage}</p>}
        {state && (
          <>
            <PlaybackSection state={state} runAction={runAction} />
            <NotificationSection state={state} runAction={runAction} />
            <SwitchesSection state={state} runAction={runAction}>
              {frameUrl !== null && (
                <SelectField
                  label="Screen"
                  options={SCREEN_LABELS}
                  value={screenSize}
                  onChange={setScreenSize}
                />
              )}
            </SwitchesSection>
            <OutputSection state={state} />
            <MailSection runAction={runAction} isPolling={isExpanded || frameUrl !== null} />
          </>
        )}
      </aside>
      <button
        className="simulator-handle"
        aria-expanded={isExpanded}
        onClick={() => setExpanded(!isExpanded)}
      >
        {isExpanded ? 'Hide simulator' : 'Show simulator'}
      </button>
    </div>
  );
}
