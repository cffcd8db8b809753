import { PAGE_COLOR } from '@/constants/theme';
import type { Size } from '@/lib/geometry/types';
import type { ViewCapture } from '@/lib/services/images';

import { createCanvasContext, writeCanvasToFile } from './canvas';

const CSS_URL_PATTERN = /url\("([^"#][^"]*)"\)/g;

async function fetchDataUrl(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function inlineCssUrls(css: string): Promise<string> {
  let inlinedCss = css;
  for (const [match, url = ''] of css.matchAll(CSS_URL_PATTERN)) {
    const dataUrl = await fetchDataUrl(url);
    inlinedCss = inlinedCss.replace(match, () => `url("${dataUrl}")`);
  }
  return inlinedCss;
}

function getDocumentCss(): string {
  const rules = [...document.styleSheets].flatMap((styleSheet) => [...styleSheet.cssRules]);
  return rules.map((rule) => rule.cssText).join('\n');
}

/** An SVG image loads nothing itself, so the clone carries its images and fonts as data URLs. */
async function createSelfContainedClone(view: HTMLElement): Promise<HTMLElement> {
  // A document without a window loads no image, so the data URLs are decoded only once.
  const inertDocument = document.implementation.createHTMLDocument();
  const clone = inertDocument.importNode(view, true);
  for (const image of clone.querySelectorAll('img[src]')) {
    image.setAttribute('src', await fetchDataUrl(image.getAttribute('src') ?? ''));
    image.removeAttribute('loading');
  }
  for (const image of clone.querySelectorAll('image[href]')) {
    image.setAttribute('href', await fetchDataUrl(image.getAttribute('href') ?? ''));
  }
  for (const element of clone.querySelectorAll('[style*="url("]')) {
    element.setAttribute('style', await inlineCssUrls(element.getAttribute('style') ?? ''));
  }
  const style = inertDocument.createElement('style');
  style.textContent = await inlineCssUrls(getDocumentCss());
  clone.append(style);
  return clone;
}

async function drawView(view: HTMLElement): Promise<HTMLCanvasElement> {
  const { width, height } = getComputedStyle(view);
  const pixelSize: Size = {
    width: Math.round(parseFloat(width) * devicePixelRatio),
    height: Math.round(parseFloat(height) * devicePixelRatio),
  };
  const clone = await createSelfContainedClone(view);
  // `zoom` lays the clone out in device pixels, where a scale transform would round to CSS pixels first.
  Object.assign(clone.style, { position: 'relative', inset: 0, margin: 0, width, height });
  clone.style.zoom = String(devicePixelRatio);

  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize.width}" height="${pixelSize.height}">` +
    `<foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(clone)}</foreignObject>` +
    '</svg>';
  const image = new Image();
  image.src = `data:image/svg+xml;charset=utf-8,${svg.replace(/[%#\n]/g, encodeURIComponent)}`;
  await image.decode();

  const context = createCanvasContext(pixelSize);
  context.fillStyle = PAGE_COLOR;
  context.fillRect(0, 0, pixelSize.width, pixelSize.height);
  context.drawImage(image, 0, 0);
  return context.canvas;
}

/** Lets the browser draw the view's own markup, as the `foreignObject` of an SVG image. */
export function createBrowserViewCapture(): ViewCapture {
  return {
    async captureView(view, { quality }) {
      if (!(view instanceof HTMLElement) || !view.isConnected)
        throw new TypeError('view is not a mounted View');
      return (await writeCanvasToFile(await drawView(view), 'jpeg', quality)).uri;
    },
  };
}
