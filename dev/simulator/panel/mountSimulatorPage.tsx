import './simulatorPage.css';

import { createRoot } from 'react-dom/client';

import type { PageLayout } from '../pageLayout';
import { SimulatorPage } from './SimulatorPage';

export function mountSimulatorPage(layout: Exclude<PageLayout, 'hidden'>): void {
  document.body.classList.add(`layout-${layout}`);
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(
    <SimulatorPage frameUrl={layout === 'framed' ? window.location.href : null} />,
  );
}
