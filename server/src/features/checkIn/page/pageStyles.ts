/** The app's colours. The fonts are the device's own, so that the page is a single request. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #FAFAF8; --divider: #E2E5E9; --control: #EFF1F4; --ink: #12202F;
  --text: #12202F; --subtle: #566170; --accent: #1456D0; --highlight: #FFB627;
  --ok: #0A7350; --ok-surface: #E2F4EC; --warning-surface: #FFF2D6;
  --error: #CE2B1F; --emergency: #B3221A;
  --condensed: Oswald, "Avenir Next Condensed", "Roboto Condensed", sans-serif-condensed,
    "Arial Narrow", sans-serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0C141D; --divider: #293849; --control: #1F2C3B; --ink: #1F2C3B;
    --text: #EAEFF5; --subtle: #A5B1C0; --accent: #83AEFF;
    --ok: #4ADBA2; --ok-surface: #11302A; --warning-surface: #362B13; --error: #FF8177;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; max-width: 32rem; min-height: 100vh; margin: auto;
  background: var(--background); color: var(--text);
  font: 0.9375rem/1.5 Archivo, -apple-system, Roboto, Arial, sans-serif;
}
main { flex: 1; }
a { color: inherit; text-decoration: none; }
a:active { opacity: 0.65; }

header { padding: 16px 20px; border-bottom: 2px solid var(--divider); }
header p { margin-top: 4px; color: var(--subtle); }
h1 {
  margin-top: 16px; font: 600 1.75rem/1.3 var(--condensed);
  overflow-wrap: anywhere; text-wrap: balance;
}
h1:lang(th) { text-wrap: wrap; }
h2 { font: 600 1.1875rem/1.4 var(--condensed); }
.masthead { display: flex; align-items: center; gap: 8px; }
.masthead b { flex: 1; font: 600 1.1875rem var(--condensed); }
.badge {
  padding: 4px 12px; border-radius: 999px; background: var(--control);
  font-size: 0.8125rem; font-weight: 600;
}
.badge::before {
  content: ""; display: inline-block; width: 8px; height: 8px; margin-right: 6px;
  border-radius: 50%; background: currentColor;
}
.success .badge { background: var(--ok-surface); color: var(--ok); }
.warning .badge { background: var(--warning-surface); }
.emergency header { border: 0; background: var(--emergency); color: #FFF; }
.emergency header p { color: inherit; }
.emergency .badge { background: #FFF; color: var(--emergency); }

dl { display: flex; flex-wrap: wrap; padding: 0 8px; border-bottom: 1px solid var(--divider); }
dl div { flex: auto; display: grid; align-content: space-between; padding: 12px; }
dl div + div { border-left: 1px solid var(--divider); }
dt { color: var(--subtle); font-size: 0.6875rem; letter-spacing: 0.08em; text-transform: uppercase; }
dt:lang(th) { font-size: 0.75rem; letter-spacing: 0; }
dd { font: 600 1.625rem/1.4 var(--condensed); white-space: nowrap; }
small { color: var(--subtle); font-size: 0.8125rem; font-weight: 400; }
dd small { margin-left: 3px; }
.low { color: var(--error); }

section { display: grid; gap: 12px; padding: 16px 20px; }
.picture { display: block; width: 100%; border-radius: 16px; background: var(--ink); }
.picture path, .picture line { fill: none; stroke-linecap: round; stroke-linejoin: round; }
.picture text { fill: #B9C3CF; font-size: 12px; }
.grid { stroke: #FFF; opacity: 0.07; }
.scale { stroke: #B9C3CF; stroke-width: 1.5; }
.trail { stroke: var(--highlight); stroke-width: 4; }
.gap { stroke-width: 3; stroke-dasharray: 0 8; }
.rider { fill: #FFF; stroke: #FFFFFF40; stroke-width: 18; }
.emergency .rider { stroke: #FF8177A0; paint-order: stroke; }
.note { padding: 12px 16px; border-radius: 12px; background: var(--control); }
.button {
  display: grid; place-content: center; min-height: 52px; padding: 8px 16px;
  border: 1px solid var(--text); border-radius: 12px; font-weight: 600; text-align: center;
}
.filled { background: var(--text); color: var(--background); }
.emergency .call { border: 0; background: var(--emergency); color: #FFF; }

footer { padding: 4px 12px; border-top: 1px solid var(--divider); font-size: 0.8125rem; }
nav { display: grid; grid-template-columns: repeat(3, auto); text-align: center; }
nav a { display: grid; place-content: center; min-height: 44px; color: var(--accent); }
nav a[aria-current="true"] { color: var(--text); font-weight: 600; }
@media (max-width: 359px) { h1 { font-size: 1.5rem; } dd { font-size: 1.3125rem; } }
`;
