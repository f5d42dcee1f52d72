import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createSimulator } from './simulator/createSimulator';
import { isAppFrame, selectPageLayout } from './simulator/pageLayout';
import { mountSimulatorPage } from './simulator/panel/mountSimulatorPage';

const pageLayout = selectPageLayout();

// The `framed` page runs no app itself: its frame loads this entry again with the `hidden` layout.
if (pageLayout !== 'framed') {
  const { api, services } = createSimulator();
  window.simulator = api;
  if (isAppFrame()) window.parent.simulator = api;
  registerRootComponent(createApp(services));
}
if (pageLayout !== 'hidden') mountSimulatorPage(pageLayout);
