import { darkColors, lightColors, radius, size, space, type Colors } from "@cubeslip/design-tokens";

/** Stands in for a provider's own page. It takes any email and posts back to its own address. */
export function loginPage(providerTitle: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Sign in with ${providerTitle}</title>
<style>
  :root { color-scheme: light dark; ${cssVariables(lightColors)} }
  @media (prefers-color-scheme: dark) { :root { ${cssVariables(darkColors)} } }
  * { box-sizing: border-box; margin: 0; }
  body { display: grid; place-items: center; min-height: 100dvh; padding: ${space.gutter}px;
    background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
  form { display: grid; gap: ${space.md}px; width: 100%; max-width: 25rem;
    padding: ${space.gutter}px; background: var(--card); border: 1px solid var(--hairline);
    border-radius: ${radius.card}px; }
  h1 { font-size: 1.375rem; }
  p { color: var(--muted); }
  input[type="email"], button { width: 100%; min-height: ${size.target}px;
    padding: 0 ${space.md}px; border: 1px solid var(--inputBorder);
    border-radius: ${radius.control}px; background: var(--card); color: inherit; font: inherit; }
  .choice { display: flex; align-items: center; gap: ${space.sm}px; min-height: ${size.target}px;
    accent-color: var(--accent); }
  button { font-weight: 600; cursor: pointer; }
  button:active { background: var(--pressed); }
  .main { border: 0; background: var(--action); color: var(--onAction); }
  .main:active { background: var(--actionPressed); }
</style>
<form method="post">
  <h1>Sign in with ${providerTitle}</h1>
  <p>This local provider stands in for ${providerTitle}. Any email works, with no password.</p>
  <label>Email <input name="email" type="email" value="dock@cubeslip.test" required></label>
  <label class="choice"><input name="verified" type="checkbox" checked> Address is verified</label>
  <button class="main">Continue</button>
  <button name="cancel" formnovalidate>Cancel</button>
</form>
</html>`;
}

function cssVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(" ");
}
