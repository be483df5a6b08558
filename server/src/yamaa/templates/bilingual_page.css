header strong { flex: 1; }

main { margin-top: 16px; padding: 20px; overflow: clip; }

hr { width: 100%; border: 0; border-top: 1px solid var(--border); }

h1 { font-size: 21px; }

h1 span { display: block; }

h1 span + span { margin-top: 4px; }

.cover { width: calc(100% + 40px); margin: -20px -20px 2px; aspect-ratio: 8 / 5; object-fit: cover; }

.fact { display: grid; grid-template-columns: auto auto; gap: 16px; padding-block: 10px; border-top: 1px solid var(--border); font-size: 14px; }

.fact.price { color: var(--brand); font-size: 16px; font-weight: 700; }

.fact.rule { color: var(--accent); font-weight: 600; }

.button { position: sticky; bottom: 16px; display: flex; justify-content: space-between; gap: 12px; padding: 14px 18px; border-radius: 28px; background: #bcdc64; color: #16181b; font-size: min(16px, 4vw); }

.button:active { opacity: 0.8; }

.description { font-size: 15px; white-space: pre-line; }
