const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; }
  main { box-sizing: border-box; width: min(100%, 400px); padding: 24px; text-align: center; }
  header { font-size: 20px; font-weight: 800; letter-spacing: -0.6px; }
  header span { color: #ff5722; }
  h1 { font-size: 24px; line-height: 32px; }
  code, input { display: block; box-sizing: border-box; width: 100%; padding: 14px; border: 1px solid #8a8a8a; border-radius: 12px; font-size: 16px; }
  code { font-size: 24px; letter-spacing: 2px; user-select: all; }
  label { display: block; margin-bottom: 8px; font-weight: 700; text-align: left; }
  .action { display: block; box-sizing: border-box; width: 100%; margin: 20px 0; padding: 14px; border: 0; border-radius: 16px; background: #cc3d10; color: #fff; font: inherit; font-weight: 600; text-decoration: none; }
`;

/** `title` and `bodyHtml` are inserted unescaped. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${title} · Tagora</title>
    <style>${STYLES}</style>
  </head>
  <body><main><header>Tag<span>ora</span></header><h1>${title}</h1>${bodyHtml}</main></body>
</html>`;
}
