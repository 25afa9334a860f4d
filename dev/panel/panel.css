.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  background: #d5d9e0;
  color: #12202f;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
.workbench iframe {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100%);
  border: 0;
  border-radius: 28px;
  background: #fafaf8;
  box-shadow: 0 12px 40px #12202f33;
}
.workbench aside {
  width: 320px;
  overflow-y: auto;
}
.workbench h1 {
  margin: 0 0 12px;
  font-size: 18px;
}
.workbench h2 {
  margin: 0;
  color: #1456d0;
  font-size: 11px;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.workbench section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 12px;
  background: white;
}
.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  white-space: nowrap;
}
.workbench input {
  min-width: 0;
}
.workbench button,
.workbench select {
  padding: 7px 10px;
  border: 1px solid #8591a0;
  border-radius: 8px;
  background: #eff1f4;
  color: inherit;
  font: inherit;
}
.workbench progress {
  width: 100%;
}
.workbench p {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.workbench [role='alert'] {
  color: #ce2b1f;
}

/* A phone sizes a multiline input to its text. */
textarea {
  field-sizing: content;
}
