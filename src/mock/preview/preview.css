/* Sizes are in px, so that large text changes the app and not the panel. */
.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  overflow: auto;
  background: #e5e7eb;
  color: #111827;
  font:
    14px/1.4 Inter_400Regular,
    system-ui,
    sans-serif;
}
.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 360px;
  height: min(780px, 100vh - 40px);
  overflow: hidden;
  border-radius: 24px;
  background: #111827;
  box-shadow: 0 0 0 8px #111827;
}
.panel {
  width: 360px;
}
.panel h1 {
  margin: 0;
  font-size: 18px;
}
.panel p {
  width: 100%;
  margin: 4px 0;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
  margin: 12px 0;
  border: 1px solid #d1d5db;
  border-radius: 12px;
  background: #fff;
}
.panel legend {
  padding: 0 6px;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
}
.panel label,
.panel form {
  display: flex;
  align-items: center;
  gap: 6px;
}
.panel .half {
  width: calc(50% - 4px);
  font-size: 13px;
}
.panel output {
  width: 100%;
  min-height: 40px;
  padding: 8px;
  border-radius: 8px;
  background: #f3f4f6;
}
.panel :is(button, select, input:not([type="checkbox"])),
.system button {
  box-sizing: border-box;
  max-width: 220px;
  min-height: 36px;
  padding: 0 10px;
  border: 1px solid #9ca3af;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}
.panel input[placeholder] {
  width: 140px;
}
.preview button {
  cursor: pointer;
}
.system {
  position: absolute;
  inset: 0;
  z-index: 1;
  display: grid;
  align-items: center;
  padding: 28px;
  background: rgb(0 0 0 / 50%);
}
.system > div {
  display: grid;
  gap: 8px;
  padding: 20px;
  border-radius: 24px;
  background: #e8eef9;
}
.system p {
  margin: 0 0 8px;
  font-size: 16px;
}
.system button {
  max-width: none;
  min-height: 48px;
}
@media (max-width: 440px) {
  .phone {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
    box-shadow: none;
  }
}
