import { defineConfig } from '@playwright/test';

import browserTestConfig from '../../playwright.config';

export default defineConfig(browserTestConfig, { testDir: '.', use: { deviceScaleFactor: 1.5 } });
