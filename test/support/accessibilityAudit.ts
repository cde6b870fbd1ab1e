import axe from 'axe-core';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_CONTRAST = 4.5;

/** Names, roles, values and target sizes, as "rule: element" lines. */
export async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (values) =>
      window.axe.run('#root', {
        runOnly: { type: 'tag', values },
        rules: {
          // axe cannot see the images behind text; `findLowContrastTexts` measures their pixels.
          'color-contrast': { enabled: false },
          // This experimental rule takes a control's displayed value or hint for its label.
          'label-content-name-mismatch': { enabled: false },
        },
      }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** Runs in the page. WCAG exempts the text of disabled controls. */
function listVisibleTexts(scopeSelector) {
  const walker = document.createTreeWalker(
    document.querySelector(scopeSelector),
    NodeFilter.SHOW_TEXT,
  );
  const texts = [];
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    const isVisible = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!isVisible || element.closest('[aria-disabled="true"]')) continue;
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    const { x, y, width, height } = range.getBoundingClientRect();
    const color = getComputedStyle(element)
      .color.match(/[\d.]+/g)
      .slice(0, 3)
      .map(Number);
    const text = walker.currentNode.textContent.trim();
    if (text && width > 0) texts.push({ text, color, x: x + width / 2, y: y + height / 2 });
  }
  return texts;
}

/** Runs in the page. The average color of a 5 × 5 pixel patch around each point. */
async function sampleColors({ pngBytes, points }) {
  const bitmap = await createImageBitmap(
    new Blob([Uint8Array.from(atob(pngBytes), (char) => char.charCodeAt(0))]),
  );
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  return points.map(({ x, y }) => {
    const { data } = context.getImageData(x - 2, y - 2, 5, 5);
    return [0, 1, 2].map(
      (channel) =>
        data.reduce((sum, value, index) => sum + (index % 4 === channel ? value : 0), 0) / 25,
    );
  });
}

function getLuminance(color) {
  const [red, green, blue] = color.map((value) =>
    value / 255 <= 0.04045 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

/** Compares each text's color with the pixels that are drawn behind it, as "text: ratio" lines. */
export async function findLowContrastTexts(page, scopeSelector = '#root') {
  const texts = await page.evaluate(listVisibleTexts, scopeSelector);
  if (texts.length === 0) throw new Error(`scopeSelector (${scopeSelector}) holds no visible text`);
  const screenshot = await page.screenshot({
    style:
      '* { color: transparent !important; text-shadow: none !important; } [data-sonner-toaster] { display: none; }',
  });
  const backgrounds = await page.evaluate(sampleColors, {
    pngBytes: screenshot.toString('base64'),
    points: texts,
  });
  return texts
    .map(({ text, color }, index) => ({ text, contrast: getContrast(color, backgrounds[index]) }))
    .filter(({ contrast }) => contrast < MIN_CONTRAST)
    .map(({ text, contrast }) => `${text}: ${contrast.toFixed(2)}`);
}
