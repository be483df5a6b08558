:root {
  color-scheme: light dark;
  --background: #f4f4f5;
  --surface: #ffffff;
  --text: #1b1d21;
  --muted: #5b5e66;
  --border: #e2e2e6;
  --brand: #4c6410;
  --accent: #5454a9;
  --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #16181b;
    --surface: #232529;
    --text: #f4f4f5;
    --muted: #aeb1b8;
    --border: #36393f;
    --brand: #bcdc64;
    --accent: #a3a3f4;
    --danger: #ff9d94;
  }
}

* { box-sizing: border-box; margin: 0; }

body {
  min-height: 100vh;
  padding: 16px 20px 40px;
  background:
    radial-gradient(70% 320px at 0 0, #5bc8f533, transparent),
    radial-gradient(70% 320px at 100% 0, #7676ee33, transparent), var(--background);
  color: var(--text);
  font: 16px/1.6 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header, main { max-width: 440px; margin-inline: auto; }

header, .row { display: flex; align-items: center; justify-content: space-between; gap: 16px; }

header strong { color: var(--brand); font-size: 26px; }

main { margin-top: 24px; padding: 24px; border: 1px solid var(--border); border-radius: 24px; background: var(--surface); }

main, form { display: grid; gap: 14px; }

h1 { font-size: 24px; line-height: 1.3; }

h2, label { font-size: 14px; font-weight: 600; }

p, small { display: block; color: var(--muted); }

a { padding-block: 10px; color: var(--accent); font-weight: 600; text-align: center; text-decoration: none; }

input, button { width: 100%; min-height: 52px; font: inherit; font-size: 16px; }

input { margin-top: 6px; padding-inline: 16px; border: 1px solid var(--muted); border-radius: 16px; background: none; }

button { border: 0; border-radius: 26px; background: var(--text); color: var(--surface); font-weight: 600; cursor: pointer; }

button:active { opacity: 0.8; }

button.danger { background: var(--danger); }

:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

.row { padding-block: 10px; border-bottom: 1px solid var(--border); }

.amount { flex: none; font-weight: 600; }

.refund { color: var(--brand); }

.loss, [role='alert'] { color: var(--danger); }
