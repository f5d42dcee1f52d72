import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Presses `button` and answers the file picker that it opens. */
export async function chooseFile(
  button: Locator,
  name: string,
  content: string | Uint8Array,
  mimeType = 'application/octet-stream',
) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

/** Presses `button` and returns the file that it passes to the share sheet, which is a download in a browser. */
export async function receiveSharedFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Passes files to the app as "Open in Chockmark" does, which is a drop on the page in a browser. */
export async function openFilesInApp(page: Page, contentsByName: Record<string, string | Uint8Array>) {
  const files = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    bytes: [...Buffer.from(content)],
  }));
  await page.evaluate((droppedFiles) => {
    const dataTransfer = new DataTransfer();
    for (const { name, bytes } of droppedFiles)
      dataTransfer.items.add(new File([Uint8Array.from(bytes)], name));
    document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, files);
}
