import { lightColors as color, radius, space, typeScale } from "@cubeslip/design-tokens";

const FONTS = "Pretendard, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

/** The sign-in email. The code leads the subject, where phones find it for autofill. */
export function codeEmail(code: string, lifetimeMinutes: number) {
  const subject = `${code} is your Cubeslip sign-in code`;
  const instruction = `Enter it in the app within ${lifetimeMinutes} minutes. It works once.`;
  const reassurance = "If you did not ask for it, ignore this email. Never share the code.";

  // Mail programs drop style sheets, so the layout is a table with inline styles.
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${subject}</title>
</head>
<body style="margin:0;padding:${space.gutter}px;background:${color.page};color:${color.text}">
<table role="presentation" align="center" width="100%" style="max-width:440px;font-family:${FONTS}">
<tr><td style="padding:${space.md}px 0;${textStyle("title")};font-weight:700">Cubeslip</td></tr>
<tr><td style="padding:${space.xl}px;background:${color.card};border:1px solid ${color.hairline};
  border-radius:${radius.card}px">
<h1 style="margin:0;${textStyle("heading")}">Your sign-in code</h1>
<p style="margin:${space.lg}px 0;padding:${space.gutter}px 0;
  background:${color.summary};color:${color.summaryFigure};
  border-radius:${radius.control}px;${textStyle("figure")};font-weight:700;
  letter-spacing:${space.xs}px;text-align:center">${code}</p>
<p style="margin:0;color:${color.secondary};${textStyle("body")}">${instruction}</p>
</td></tr>
<tr><td style="padding:${space.lg}px 0;color:${color.muted};${textStyle("detail")}">
${reassurance}
</td></tr>
</table>
</body>
</html>`;

  const text = `Your Cubeslip sign-in code is ${code}.\n\n${instruction}\n\n${reassurance}\n`;
  return { subject, text, html };
}

function textStyle(step: keyof typeof typeScale): string {
  return `font-size:${typeScale[step].fontSize}px;line-height:${typeScale[step].lineHeight}px`;
}
