/**
 * Makes the page independent of the machine's speed: long timeouts advance per action, and each action
 * waits for short ones and for I/O. A paused `page.clock` would also stop the app's zero-delay timeouts.
 */
import type { Page } from '@playwright/test';

const TIMER_OPTIONS = { maxRealDelayMs: 100, actionDurationMs: 1000 };

/** Runs in the page before the app, and defines `window.settlePage`. */
function instrumentPage({ maxRealDelayMs, actionDurationMs }) {
  const pendingWork = new Set();
  const trackCalls = (target, methodName: string, waitForResult = (result) => result) => {
    const method = target[methodName];
    target[methodName] = function (...methodArguments) {
      const result = method.apply(this, methodArguments);
      pendingWork.add(result);
      void Promise.allSettled([waitForResult(result)]).then(() => pendingWork.delete(result));
      return result;
    };
  };
  trackCalls(window, 'fetch');
  trackCalls(Response.prototype, 'text');
  trackCalls(Response.prototype, 'json');
  trackCalls(
    IDBDatabase.prototype,
    'transaction',
    (transaction) =>
      new Promise((resolve) => {
        for (const type of ['complete', 'abort']) transaction.addEventListener(type, resolve);
      }),
  );

  const { setTimeout: setRealTimeout, clearTimeout: clearRealTimeout } = window;
  const longTimeouts = new Map();
  window.setTimeout = (callback, delayMs = 0, ...callbackArguments) => {
    const runCallback = () => callback(...callbackArguments);
    const id = setRealTimeout(() => pendingWork.delete(id) && runCallback(), delayMs);
    if (delayMs > maxRealDelayMs) longTimeouts.set(id, { runCallback, remainingMs: delayMs });
    else pendingWork.add(id);
    return id;
  };
  window.clearTimeout = (id) => {
    clearRealTimeout(id);
    pendingWork.delete(id);
    longTimeouts.delete(id);
  };

  let hasMutated = false;
  new MutationObserver(() => (hasMutated = true)).observe(document, { childList: true, subtree: true });
  const waitUntilIdle = async () => {
    do {
      hasMutated = false;
      // Layout callbacks run in a frame, and a background task runs after React's pending renders.
      await new Promise(requestAnimationFrame);
      await scheduler.postTask(() => null, { priority: 'background' });
    } while (hasMutated || pendingWork.size > 0);
  };
  window.settlePage = async () => {
    await waitUntilIdle();
    for (const [id, timeout] of [...longTimeouts]) {
      timeout.remainingMs -= actionDurationMs;
      if (timeout.remainingMs <= 0 && longTimeouts.delete(id)) timeout.runCallback();
    }
    await waitUntilIdle();
  };
}

export async function installTimerControl(page: Page) {
  await page.addInitScript(instrumentPage, TIMER_OPTIONS);
}

export async function settlePage(page: Page) {
  await page.evaluate('window.settlePage()');
}
