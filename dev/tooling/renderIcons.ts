import { chromium } from '@playwright/test';
import { findChromium } from './prerequisites';
import { runScript } from './processes';

const ORANGE = '#FF5722';

/** The mark, a speech bubble with a hash cut out of it, centred in a 100 by 100 view box. */
function drawMark(color: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <mask id="hash">
      <rect width="100" height="100" fill="#fff"/>
      <path d="M45 28 39 72M62 28 56 72M30 41h43M28 59h43" stroke="#000" stroke-width="7.5" stroke-linecap="round"/>
    </mask>
    <path d="M42 4h16a38 38 0 0 1 38 38v16a38 38 0 0 1-38 38H12a8 8 0 0 1-8-8V42A38 38 0 0 1 42 4Z" fill="${color}" mask="url(#hash)"/>
  </g>`;
}

const ICONS = [
  { name: 'logo', size: 512, content: drawMark(ORANGE, 1) },
  {
    name: 'icon',
    size: 1024,
    content: `<rect width="100" height="100" fill="${ORANGE}"/>${drawMark('#fff', 0.66)}`,
  },
  // Android masks an adaptive icon to a circle of 66/108 of its width.
  { name: 'adaptive-icon', size: 1024, content: drawMark('#fff', 0.46) },
  { name: 'notification-icon', size: 96, content: drawMark('#fff', 0.92) },
];

runScript(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
  return 0;
});
