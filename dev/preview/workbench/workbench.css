.workbench {
  flex: 1;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 24px;
  overflow: auto;
  color-scheme: dark;
  color: #f8fafc;
  background: #334155;
  font:
    14px/20px system-ui,
    sans-serif;
}
.workbench iframe {
  border: 10px solid #020617;
  border-radius: 32px;
}
.workbench aside {
  display: grid;
  gap: 14px;
  width: 300px;
}
.workbench h1,
.workbench p {
  margin: 8px 0 0;
}
.workbench label {
  display: grid;
  gap: 4px;
}
.workbench select,
.workbench input,
.workbench button {
  box-sizing: border-box;
  width: 100%;
  padding: 8px;
  font: inherit;
}
