import type { PageLayout } from '@chockmark/dev/simulator/pageLayout';
import { createRoot } from 'react-dom/client';

import { SimulatorPage } from './SimulatorPage';
import './simulatorPage.css';

export function mountSimulatorPage(layout: Exclude<PageLayout, 'hidden'>): void {
  document.body.classList.add(`layout-${layout}`);
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(
    <SimulatorPage frameUrl={layout === 'framed' ? window.location.href : null} />,
  );
}
