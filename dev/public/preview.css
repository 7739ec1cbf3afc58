:root {
  color-scheme: light dark;
  --text: light-dark(#1c2217, #eceae1);
  --secondary: light-dark(#5d5a4b, #aba897);
  --surface: light-dark(#fcfaf5, #1c2118);
  --border: light-dark(#d3cbb8, #39412f);
}

body {
  display: flex;
  justify-content: center;
  gap: 40px;
  height: 100vh;
  margin: 0 32px;
  background: light-dark(#dad7cb, #30352a);
  color: var(--text);
  font:
    13px/1.4 system-ui,
    sans-serif;
}

#phone {
  --status-bar-height: 47px;
  position: relative;
  flex: none;
  width: 390px;
  height: 844px;
  max-height: calc(100vh - 40px);
  margin-top: 20px;
  overflow: hidden;
  border-radius: 44px;
  box-shadow: 0 0 0 7px #0b0e09;
}

#phone[data-size='320x568'] {
  --status-bar-height: 20px;
  width: 320px;
  height: 568px;
  border-radius: 4px;

  .home-indicator {
    display: none;
  }
}

#phone[data-size='430x932'] {
  --status-bar-height: 59px;
  width: 430px;
  height: 932px;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar,
.home-indicator {
  position: absolute;
  color: light-dark(#1c2217, #eceae1);
  color-scheme: var(--app-color-scheme, light dark);
  pointer-events: none;
}

.status-bar {
  inset: 0 calc(var(--status-bar-height) * 0.8) auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--status-bar-height);
  font:
    600 14px Helvetica,
    sans-serif;
}

.battery {
  width: 18px;
  height: 7px;
  padding: 1px;
  border: 1px solid;
  border-radius: 3px;
  background: currentColor content-box;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

#panel {
  flex: 0 1 720px;
  min-width: 280px;
  padding: 13px 0;
  overflow-y: auto;

  > div {
    columns: 320px;
    column-gap: 12px;
  }
}

section {
  margin-bottom: 12px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: var(--surface);
  break-inside: avoid;
}

h2 {
  margin: 0 0 8px;
  font-size: 11px;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}

.controls,
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

fieldset,
p,
ol,
ul {
  width: 100%;
  margin: 0;
  padding: 0;
  border: 0;
  list-style: none;
  overflow-wrap: anywhere;
}

li + li {
  margin-top: 6px;
}

legend,
p {
  padding: 2px 0;
  color: var(--secondary);
}

button,
input:not([type='range']),
select {
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 4px;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;

  &:hover {
    border-color: var(--secondary);
  }

  &[aria-checked='true'] {
    background: light-dark(#42591f, #a3bd5e);
    color: var(--surface);
  }
}
