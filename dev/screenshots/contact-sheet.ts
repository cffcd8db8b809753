import { createCanvas, loadImage } from '@napi-rs/canvas';

const GAP_PX = 16;
const BACKGROUND_COLOR = '#8E9299';

/** Tiles the PNGs from left to right, each scaled by `scale`, wrapping at `maxWidthPx`. */
export async function createContactSheet(
  pngs: readonly Uint8Array[],
  scale: number,
  maxWidthPx: number,
): Promise<Uint8Array> {
  const tiles = [];
  let x = GAP_PX;
  let y = GAP_PX;
  let bottom = 0;
  for (const png of pngs) {
    const image = await loadImage(png);
    const width = image.width * scale;
    const height = image.height * scale;
    if (x > GAP_PX && x + width + GAP_PX > maxWidthPx) [x, y] = [GAP_PX, bottom + GAP_PX];
    tiles.push({ image, x, y, width, height });
    x += width + GAP_PX;
    bottom = Math.max(bottom, y + height);
  }

  const right = Math.max(...tiles.map((tile) => tile.x + tile.width));
  const canvas = createCanvas(Math.ceil(right + GAP_PX), Math.ceil(bottom + GAP_PX));
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (const tile of tiles) context.drawImage(tile.image, tile.x, tile.y, tile.width, tile.height);
  return canvas.encode('png');
}
