:root {
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
  --page: light-dark(#f1f2f4, #111316);
  --panel: light-dark(#fff, #1c1f24);
  --border: light-dark(#d3d7dd, #3a3f47);
  --muted: light-dark(#555d68, #a6aeb9);
  --danger: light-dark(#b3261e, #ff8a80);
  --running: light-dark(#176b37, #6fd695);
}

body {
  max-width: 1280px;
  margin: 0 auto;
  padding: 0 20px 20px;
  background: var(--page);
}

header {
  position: sticky;
  top: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 4px 20px;
  align-items: baseline;
  padding: 16px 0;
  background: var(--page);
}

h1,
h2,
p {
  margin: 0;
}

h2 {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  font-size: 18px;
}

p,
label,
summary {
  color: var(--muted);
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 520px), 1fr));
  gap: 16px;
  align-items: start;
}

section {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--panel);
}

#link {
  grid-column: 1 / -1;
}

form,
details {
  margin-top: 12px;
}

form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: end;
}

label {
  display: grid;
  font-size: 12px;
}

label.check {
  display: flex;
  gap: 4px;
  align-items: center;
  height: 32px;
}

button,
select,
input:not([type='checkbox']) {
  box-sizing: border-box;
  height: 32px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 6px;
  font:
    14px system-ui,
    sans-serif;
}

input:not([type='checkbox']) {
  width: 100px;
  min-width: 100%;
}

select {
  max-width: 200px;
}

button,
summary {
  cursor: pointer;
}

.readings {
  margin-top: 8px;
  color: inherit;
  font-size: 16px;
  font-variant-numeric: tabular-nums;
}

.badge {
  color: var(--muted);
  font-size: 14px;
}

[data-tone='danger'] {
  color: var(--danger);
}

[data-tone='running'] {
  color: var(--running);
}
