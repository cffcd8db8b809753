/** Draws the icons and splash images in assets/. Run `npm run icons` after changing the mark. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Canvas, createCanvas, Path2D } from '@napi-rs/canvas';

const IMAGE_SIDE_PX = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

const ORANGE = '#C8440C';
const LIGHT_ORANGE = '#FF8F5E';
const WHITE = '#FFFFFF';

/** The mark is the opening of an RJ45 jack with a tick cut out of it, in a square of this side. */
const MARK_SIDE = 100;
const JACK_PATH =
  'M11 2H89Q100 2 100 13V66Q100 75 91 75H84Q81 75 81 78V82Q81 87 76 87H70Q67 87 67 90V93Q67 98 62 98' +
  'H38Q33 98 33 93V90Q33 87 30 87H24Q19 87 19 82V78Q19 75 16 75H9Q0 75 0 66V13Q0 2 11 2Z';
const CONTACTS_PATH = Array.from({ length: 8 }, (_, index) => `M${18.5 + index * 9} 11.5V22`).join('');
const CONTACT_WIDTH = 4.4;
const TICK_PATH = 'M31 53L44.5 66.5L70 40';
const TICK_WIDTH = 11;

interface IconImage {
  fileName: string;
  markColor: string;
  /** The mark's side as a fraction of the image's. */
  markScale: number;
  /** The top and bottom of a gradient. Without it the image is transparent. */
  backgroundColors?: [string, string];
}

const ICON_IMAGES: IconImage[] = [
  { fileName: 'icon.png', markColor: WHITE, markScale: 0.6, backgroundColors: ['#E85F1C', '#B93C08'] },
  // iOS supplies the background of the dark icon, and colours the tinted one by its luminance.
  { fileName: 'icon-dark.png', markColor: LIGHT_ORANGE, markScale: 0.6 },
  { fileName: 'icon-tinted.png', markColor: WHITE, markScale: 0.6, backgroundColors: ['#000000', '#000000'] },
  // Android's masks keep only a central circle of 61% of the side. Themed icons use this image's alpha.
  { fileName: 'adaptive-icon.png', markColor: WHITE, markScale: 0.37 },
  { fileName: 'splash.png', markColor: ORANGE, markScale: 1 },
  { fileName: 'splash-dark.png', markColor: LIGHT_ORANGE, markScale: 1 },
];

function drawIcon({ markColor, markScale, backgroundColors }: IconImage): Canvas {
  const canvas = createCanvas(IMAGE_SIDE_PX, IMAGE_SIDE_PX);
  const context = canvas.getContext('2d');

  context.save();
  const scale = (IMAGE_SIDE_PX * markScale) / MARK_SIDE;
  const margin = (IMAGE_SIDE_PX * (1 - markScale)) / 2;
  // The jack is top-heavy, so it sits slightly below the centre.
  context.setTransform(scale, 0, 0, scale, margin, margin + 2 * scale);
  context.fillStyle = markColor;
  context.fill(new Path2D(JACK_PATH));
  context.globalCompositeOperation = 'destination-out';
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.lineWidth = CONTACT_WIDTH;
  context.stroke(new Path2D(CONTACTS_PATH));
  context.lineWidth = TICK_WIDTH;
  context.stroke(new Path2D(TICK_PATH));
  context.restore();

  if (backgroundColors) {
    const gradient = context.createLinearGradient(0, 0, 0, IMAGE_SIDE_PX);
    backgroundColors.forEach((color, offset) => gradient.addColorStop(offset, color));
    context.globalCompositeOperation = 'destination-over';
    context.fillStyle = gradient;
    context.fillRect(0, 0, IMAGE_SIDE_PX, IMAGE_SIDE_PX);
  }
  return canvas;
}

for (const image of ICON_IMAGES) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, image.fileName), drawIcon(image).toBuffer('image/png'));
}
