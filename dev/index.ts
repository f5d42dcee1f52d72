import { createApp } from '@chockmark/app/src/createApp';
import { registerRootComponent } from 'expo';

import { createBrowserServices } from './browser/browserServices';
import { createSimulator } from './simulator/createSimulator';
import { isAppFrame, selectPageLayout } from './simulator/pageLayout';
import { mountSimulatorPage } from './simulator/panel/mountSimulatorPage';

const pageLayout = selectPageLayout();

// The `framed` page runs no app itself: its frame loads this entry again with the `hidden` layout.
if (pageLayout !== 'framed') {
  const { api, device } = createSimulator();
  window.simulator = api;
  if (isAppFrame()) window.parent.simulator = api;
  registerRootComponent(createApp(createBrowserServices(device)));
}
if (pageLayout !== 'hidden') mountSimulatorPage(pageLayout);
