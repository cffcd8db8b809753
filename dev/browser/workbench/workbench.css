.workbench {
  --surface: light-dark(#ffffff, #232327);
  --fill: light-dark(#f0f0f4, #303036);
  --muted: light-dark(#5c6168, #a4a6ad);
  --accent: light-dark(#b23c09, #ff8f5e);
  --accent-fill: light-dark(#fce9df, #4a2413);
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: light-dark(#dcdde3, #141417);
  color: light-dark(#11181c, #f5f5f7);
  font:
    14px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}

.device-frame {
  position: relative;
  flex: none;
  overflow: clip;
  background: light-dark(#f2f2f7, #000000);
  box-shadow:
    0 0 0 10px #0b0b0d,
    0 0 0 12px #55575e,
    0 24px 60px 12px #00000045;
}
.device-screen {
  position: relative;
  transform-origin: 0 0;
}
.device-screen iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.status-bar,
.home-indicator {
  position: absolute;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
}
.battery {
  width: 20px;
  height: 8px;
  padding: 1px;
  border: 1px solid;
  border-radius: 4px;
  background: currentColor content-box;
}
.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: #8a8a8e;
}

.control-panel {
  display: grid;
  flex: none;
  gap: 10px;
  box-sizing: border-box;
  width: 340px;
  max-height: calc(100% - 48px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 22px;
  background: var(--surface);
  scrollbar-width: thin;
}
.control-panel :is(h1, h2, p, fieldset) {
  margin: 0;
  padding: 0;
  border: 0;
}
.control-panel h1 {
  font:
    20px/28px Inter_600SemiBold,
    system-ui,
    sans-serif;
}
.control-panel h2 {
  margin-top: 8px;
  color: var(--muted);
  font:
    12px/16px Inter_600SemiBold,
    system-ui,
    sans-serif;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}
.control-panel p {
  color: var(--muted);
}
.control-panel :is(button, select) {
  border: 0;
  border-radius: 9px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.control-panel :is(button, select):hover {
  filter: brightness(0.95);
}

.option-group {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--fill);
}
.option-group button {
  flex: 1;
  height: 30px;
}
.option-group [aria-checked='true'] {
  background: light-dark(#ffffff, #4a4a52);
  box-shadow: 0 1px 3px #00000024;
}

.actions {
  display: grid;
  grid-template-columns: 3fr 2fr;
  gap: 8px;
}
.actions:disabled {
  opacity: 0.6;
}
.actions button {
  height: 38px;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
}
.actions .primary {
  background: #c8440c;
  color: #ffffff;
}

.settings label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 33px;
}
.settings select {
  width: 146px;
  height: 28px;
  padding-inline: 6px;
}
.settings [data-changed='true'] select {
  background: var(--accent-fill);
  color: var(--accent);
}
