/** The app's colors and typefaces, for the public pages. */
export const STYLESHEET = `
@font-face { font-family: Brand; font-weight: 600; font-display: swap; src: url(brand.ttf); }
@font-face { font-family: Text; font-display: swap; src: url(text.ttf); }

:root {
  color-scheme: light dark;
  --screen-background: #FFFFFF;
  --control-background: #F3F5F7;
  --separator: #DEE2E5;
  --text-primary: #0C1015;
  --text-secondary: #4E5969;
  --margin: max(24px, 50% - 320px);
}
@media (prefers-color-scheme: dark) {
  :root {
    --screen-background: #0C1015;
    --control-background: #1A2028;
    --separator: #2A323C;
    --text-primary: #F3F5F7;
    --text-secondary: #B4BDC8;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--screen-background);
  color: var(--text-secondary);
  font: 1.0625rem/1.53 Text, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
a { color: inherit; text-underline-offset: 3px; }
h1, h2, .brand, .button { font-family: Brand, system-ui, sans-serif; font-weight: 600; }

header {
  padding: 48px var(--margin) 32px;
  border-bottom: 1px solid var(--separator);
  background: #0C1015;
  color: #B4BDC8;
}
header img { display: block; margin: -12px 0 0 -12px; }
.brand { display: inline-block; color: #FFFFFF; font-size: 1.875rem; text-decoration: none; }

main { flex: 1; padding: 32px var(--margin) 40px; }
main a, h1, h2 { color: var(--text-primary); }
h1 { font-size: 1.5rem; line-height: 1.25; }
h2 { font-size: 1.0625rem; line-height: 1.35; }
main p { margin-top: 10px; }
section { margin-top: 24px; padding-top: 24px; border-top: 1px solid var(--separator); }

.actions { display: flex; flex-wrap: wrap; gap: 12px; margin-top: 24px; }
.button {
  flex: 1 1 auto;
  padding: 14px 24px;
  border-radius: 26px;
  background: var(--control-background);
  font-size: 0.9375rem;
  line-height: 1.6;
  text-align: center;
  text-decoration: none;
}
.button.primary { background: var(--text-primary); color: var(--screen-background); }
.button:hover, .button:active { opacity: 0.8; }

footer { padding: 12px var(--margin) 20px; background: var(--control-background); }
nav { display: grid; grid-template-columns: repeat(auto-fit, minmax(9em, 1fr)); font-size: 0.9375rem; }
nav a { padding: 11px 0; text-decoration: none; }
nav a:hover { text-decoration: underline; }
`;
