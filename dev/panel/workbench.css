.workbench {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  height: 100vh;
  background: #08090c;
  color: #fff;
  color-scheme: dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #23262f;
  border-radius: 32px;
}
.workbench aside {
  display: grid;
  gap: 12px;
  width: 360px;
  max-height: calc(100vh - 28px);
  overflow-y: auto;
}
.workbench section {
  padding: 12px 16px;
  border: 1px solid #23262f;
  border-radius: 16px;
  background: #1a1c22;
}
.workbench .welcome {
  grid-column: 1 / -1;
  color: #a8a8b3;
}
.workbench h1 {
  margin: 0;
  font-size: 22px;
}
.workbench h2 {
  margin: 4px 0;
  font-size: 16px;
}
.workbench :is(header, label, p) {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: 40px;
  margin: 0;
  font-variant-numeric: tabular-nums;
}
.workbench :is(button, select),
.workbench ::file-selector-button {
  padding: 7px 12px;
  border: 0;
  border-radius: 8px;
  background: #0b2640;
  color: #60a5fa;
  font: inherit;
  cursor: pointer;
}
.workbench input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #2563eb;
}
@media (width >= 1240px) {
  .workbench aside {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    width: 732px;
  }
}
