body {
  --handle-height: 32px;
}
body.layout-inline #root {
  height: calc(100% - var(--handle-height));
}
body.layout-framed #root {
  display: none;
}

.simulator {
  color: #e5e7eb;
  font:
    14px/1.4 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
.simulator-device {
  position: fixed;
  inset: 0 0 var(--handle-height);
}
.simulator-device iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  background: #faf8f5;
}

.simulator-handle {
  position: fixed;
  inset: auto 0 0;
  width: 100%;
  height: var(--handle-height);
  border: 0;
  background: #0f172a;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.simulator-panel {
  position: fixed;
  inset: auto 0 var(--handle-height);
  box-sizing: border-box;
  max-height: 60%;
  padding: 12px;
  overflow-y: auto;
  background: #0f172a;
  color-scheme: dark;
  accent-color: #60a5fa;
}
.simulator-panel[data-expanded='false'] {
  display: none;
}

.simulator-panel header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding: 0 4px;
}
.simulator-panel h1 {
  margin: 0;
  font-size: 18px;
}
.simulator-panel h2 {
  margin: 0;
  color: #94a3b8;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.simulator-panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-top: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  background: #1e293b;
}
.simulator-panel p,
.simulator-panel time {
  margin: 0;
  color: #b6c2d2;
}
.simulator-panel [role='alert'] {
  position: sticky;
  top: 0;
  margin-top: 10px;
  padding: 10px 14px;
  border-radius: 12px;
  background: #7f1d1d;
  color: #fff;
}
.simulator-panel button,
.simulator-panel select,
.simulator-panel ::file-selector-button {
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: #334155;
  color: #e5e7eb;
  font: inherit;
  cursor: pointer;
}
.simulator-panel button:hover {
  filter: brightness(1.15);
}
.simulator-panel button[aria-pressed='true'] {
  box-shadow: inset 0 0 0 2px #60a5fa;
}
.simulator-panel .simulator-primary {
  flex-grow: 6;
  min-height: 38px;
  background: #0077cc;
  color: #fff;
  font-weight: 600;
}
.simulator-panel progress {
  width: 100%;
}
.simulator-panel summary {
  cursor: pointer;
  overflow-wrap: anywhere;
}
.simulator-panel ol,
.simulator-panel pre {
  max-height: 160px;
  margin: 6px 0;
  overflow: auto;
  font-size: 12px;
}

.simulator-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.simulator-row > :last-child {
  width: 52%;
  margin: 0;
}
/* The input is cleared after each file, so its own "No file chosen" would mislead. */
.simulator-row ::file-selector-button {
  width: 100%;
}
.simulator-buttons {
  display: flex;
  gap: 8px;
}
.simulator-buttons > * {
  flex: auto;
}
.simulator-checkboxes {
  display: grid;
  grid-template-columns: auto auto;
  gap: 6px;
}
.simulator-checkboxes label {
  display: flex;
  align-items: center;
  gap: 4px;
}

@media (min-width: 900px) {
  .layout-framed .simulator {
    position: fixed;
    inset: 0;
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 28px;
    padding: 0 12px;
    background: #0f172a;
  }
  .layout-framed .simulator-device {
    position: static;
    width: var(--screen-width);
    height: var(--screen-height);
    max-height: calc(100% - 56px);
    overflow: hidden;
    /* The wider borders stand for the status bar and the home indicator. */
    border: solid #334155;
    border-width: 28px 8px 16px;
    border-radius: 28px;
  }
  .layout-framed .simulator-panel {
    position: static;
    display: block;
    flex: 0 0 420px;
    max-height: 100%;
  }
  .layout-framed .simulator-handle {
    display: none;
  }
}

.simulator-notification {
  padding: 10px 12px;
  border: 1px solid #9ca3af;
  border-radius: 12px;
  white-space: pre-line;
}

.simulator-notification button {
  margin: 8px 8px 0 0;
}
