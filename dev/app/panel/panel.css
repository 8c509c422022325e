/* The colours are the app's own, set as variables by main.tsx. */
:root {
  color-scheme: light dark;
  accent-color: var(--accent);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--ground);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
main {
  display: flex;
  gap: 28px;
  justify-content: safe center;
  align-items: start;
  padding: 16px 24px;
}
header,
.line {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  align-items: center;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 15px;
}
.muted,
small {
  color: var(--muted);
  font-weight: 400;
}
small {
  display: block;
  font-size: 12px;
}
[role='alert'] {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--dangerSoft);
  color: var(--danger);
}

.phone {
  position: sticky;
  top: 16px;
  flex: none;
  overflow: hidden;
  border: 8px solid var(--inverse);
  border-radius: 28px;
  background: var(--surface);
  box-shadow: 0 12px 40px rgb(10 13 18 / 0.22);
  iframe {
    display: block;
    max-height: calc(100vh - 48px);
    border: 0;
  }
}
.panel {
  display: grid;
  flex: 0 1 780px;
  gap: 12px;
  min-width: 360px;
  > header {
    flex-wrap: wrap;
  }
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(360px, 1fr));
  gap: 12px;
  align-items: start;
  > div {
    display: grid;
    gap: 12px;
  }
}
.card {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}

button,
.button {
  padding: 8px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
  &:hover {
    filter: brightness(0.96);
  }
  &:active {
    opacity: 0.7;
  }
  &:disabled {
    opacity: 0.45;
    cursor: default;
  }
  &:has(:focus-visible) {
    outline: auto;
  }
  &.primary {
    background: var(--accent);
    color: var(--onAccent);
  }
  input {
    position: absolute;
    width: 1px;
    opacity: 0;
  }
}
a,
.link {
  padding: 0;
  background: none;
  color: var(--accent);
  font-weight: 500;
  text-decoration: none;
}
.buttons {
  display: flex;
  gap: 6px;
  white-space: nowrap;
  > * {
    flex: auto;
  }
  > input {
    flex: 8;
    min-width: 0;
    padding: 8px 10px;
    border: 1px solid var(--outline);
    border-radius: 10px;
    background: none;
    font: inherit;
  }
}
[type='range'] {
  flex: 1;
}
output {
  width: 5em;
  font-variant-numeric: tabular-nums;
  text-align: right;
}
[role='switch'] {
  width: 38px;
  height: 22px;
  border-radius: 11px;
  appearance: none;
  cursor: pointer;
  transition: 0.15s;
  background: radial-gradient(circle, white 8px, transparent 9px) left / 22px no-repeat
    var(--outline);
  &:checked {
    background-color: var(--accent);
    background-position: right;
  }
}
.choice {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--fill);
  button {
    min-width: 62px;
    padding: 4px 6px;
    border-radius: 8px;
    color: var(--muted);
    font-size: 13px;
    font-weight: 500;
  }
  [aria-pressed='true'] {
    background: var(--surface);
    color: var(--text);
    box-shadow: 0 1px 3px rgb(10 13 18 / 0.2);
  }
}

.people {
  display: grid;
  grid-auto-flow: column;
  grid-auto-columns: 1fr;
  button {
    padding: 8px 0;
    background: none;
  }
  .avatar {
    display: grid;
    place-items: center;
    width: 36px;
    height: 36px;
    margin: 0 auto 4px;
    border-radius: 50%;
    background: var(--accentSoft);
    color: var(--accent);
  }
  [aria-pressed='true'] {
    background: var(--accentSoft);
    .avatar {
      background: var(--accent);
      color: var(--onAccent);
    }
  }
}
.spoken {
  overflow-y: auto;
  height: 104px;
  padding: 6px 12px;
  border-radius: 10px;
  background: var(--ground);
  list-style: none;
  li {
    padding: 3px 0;
  }
  li + li {
    color: var(--muted);
  }
}
.live {
  color: var(--success);
  font-weight: 600;
}
.mail {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  align-items: start;
  summary {
    cursor: pointer;
  }
  code {
    font-size: 17px;
    font-weight: 700;
    letter-spacing: 0.08em;
    user-select: all;
  }
  p {
    padding-top: 8px;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }
  button {
    flex: none;
  }
}
.notification {
  text-align: left;
}
.lock-screen {
  position: absolute;
  inset: 0;
  border-radius: 0;
  background: var(--inverse);
  color: var(--mutedOnInverse);
}
