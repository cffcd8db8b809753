import {
  BACKGROUND_BOX,
  drawIndicatorLight,
  drawJack,
  drawScrew,
  drawWithShadow,
  fillBox,
  fillCircle,
  fillLabel,
  forEachIndex,
  formatTwoDigits,
  selectVariant,
  strokeCable,
  type DrawingContext,
} from './shapes';

const CORD_COLORS = ['#2478F0', '#E9ECEF', '#22A56B'] as const;
const CAMERA_CORD_COLOR = '#F6C331';
const PORT_COUNT = 12;
const PORT_PITCH = 104;
const FIRST_PORT_X = 228;

function drawRackUnit(context: DrawingContext, y: number, ...colors: string[]): void {
  fillBox(context, [60, y, 1480, 170], 8, ...colors);
  fillBox(context, [60, y, 1480, 4], 2, '#FFFFFF30');
  for (const x of [100, 1500])
    forEachIndex(2, (rowIndex) => drawScrew(context, [x, y + 40 + rowIndex * 90, 16]));
}

/** A patch panel above a switch, joined port to port. */
function drawPatchedPair(
  context: DrawingContext,
  y: number,
  firstPortNumber: number,
  cordColor: string,
): void {
  drawRackUnit(context, y, '#2C3036', '#17191D');
  drawRackUnit(context, y + 290, '#A9B0B8', '#747C86');
  forEachIndex(PORT_COUNT, (portIndex) => {
    const x = FIRST_PORT_X + portIndex * PORT_PITCH;
    fillBox(context, [x - 46, y + 22, 92, 36], 3, '#F4F4EF');
    fillLabel(context, `D-${formatTwoDigits(firstPortNumber + portIndex)}`, [x, y + 50], 27, '#15181B');
    drawJack(context, x, y + 112, 76, '#0D0F11');
    drawJack(context, x, y + 362, 76, '#3B4047');
    drawIndicatorLight(context, [x - 24, y + 428, 6], portIndex % 5 === 3 ? '#FFB020' : '#35F07A');
  });
  forEachIndex(PORT_COUNT, (portIndex) => {
    const x = FIRST_PORT_X + portIndex * PORT_PITCH;
    const color = portIndex >= PORT_COUNT - 3 ? CAMERA_CORD_COLOR : cordColor;
    const bendOffset = 34 + 12 * Math.sin(portIndex * 2.4 + y);
    for (const plugY of [y + 88, y + 336]) fillBox(context, [x - 24, plugY, 48, 48], 10, color);
    strokeCable(
      context,
      [x, y + 112, x + bendOffset, y + 190, x + bendOffset, y + 290, x, y + 360],
      27,
      color,
    );
  });
}

function drawRackFront(context: DrawingContext, variant: number, pairCount: number): void {
  const height = pairCount * 520 + 100;
  fillBox(context, [40, -40, 1520, height], 10, '#0C0D10');
  for (const x of [60, 1460]) {
    fillBox(context, [x, -40, 80, height], 0, '#24272C');
    forEachIndex(pairCount * 9, (holeIndex) =>
      fillBox(context, [x + 27, holeIndex * 58, 26, 26], 2, '#050506'),
    );
  }
  forEachIndex(pairCount, (pairIndex) => {
    const firstPortNumber = 1 + ((variant + pairIndex) % 4) * PORT_COUNT;
    drawPatchedPair(
      context,
      50 + pairIndex * 520,
      firstPortNumber,
      selectVariant(CORD_COLORS, variant + pairIndex),
    );
  });
}

export function drawPatchPanel(context: DrawingContext, variant: number): void {
  fillBox(context, BACKGROUND_BOX, 0, '#15171A');
  drawRackFront(context, variant, 3);
}

export function drawWallRack(context: DrawingContext, variant: number): void {
  fillBox(context, BACKGROUND_BOX, 0, '#DDC191', '#BE9D68');
  forEachIndex(46, (grainIndex) => {
    fillBox(
      context,
      [grainIndex * 38 + 14 * Math.sin(grainIndex * 3), -200, 3 + (grainIndex % 4) * 2, 1600],
      0,
      '#8A653022',
    );
  });
  forEachIndex(14, (cableIndex) => {
    const x = 560 + cableIndex * 15;
    strokeCable(context, [x - 260, -100, x - 240, 120, x, 20, x, 240], 15, CORD_COLORS[0]);
  });
  fillBox(context, [545, 150, 230, 26], 8, '#15171A');
  strokeCable(context, [1180, 900, 1300, 980, 1400, 900, 1400, 560], 14, '#1F9D55');
  drawWithShadow(context, 14, () => fillBox(context, [1290, 500, 230, 70], 6, '#E9A06A', '#A85D2A'));
  forEachIndex(5, (lugIndex) => drawScrew(context, [1320 + lugIndex * 43, 535, 11]));
  drawWithShadow(context, 70, () => fillBox(context, [390, 200, 820, 900], 14, '#2A2D32', '#121417'));
  fillBox(context, [720, 214, 160, 42], 4, '#F4F4EF');
  fillLabel(context, 'IDF-2', [800, 247], 32, '#15181B');
  context.translate(416, 290);
  context.scale(0.48, 0.48);
  drawRackFront(context, variant, 3);
}

export function drawCableBundle(context: DrawingContext, variant: number): void {
  fillBox(context, BACKGROUND_BOX, 0, '#8E9296', '#B9BBBA');
  forEachIndex(12, (ribIndex) =>
    fillBox(context, [ribIndex * 160 - 120, -200, 70, 560], 0, '#4A4E53', '#7A7F85'),
  );
  drawWithShadow(context, 40, () => fillBox(context, [-200, 340, 2000, 70], 0, '#9A4A36', '#6B2F22'));
  fillBox(context, [1270, 410, 600, 1000], 0, '#D9D6CE', '#BDB9AF');
  fillCircle(context, [1400, 690, 170], '#D8452F', '#A92C1C');
  fillCircle(context, [1400, 690, 128], '#E6E8EA', '#7D8389');
  fillCircle(context, [1400, 690, 110], '#B23220', '#57160D');
  forEachIndex(9, (cableIndex) => {
    const y = 620 + cableIndex * 19;
    const color = cableIndex > 6 ? CAMERA_CORD_COLOR : selectVariant(CORD_COLORS, variant);
    strokeCable(context, [-100, y - 40, 100, y + 60, 300, y + 10, 480, y], 22, color);
    strokeCable(context, [480, y, 800, y + 110, 1100, y + 70, 1400, 630 + cableIndex * 15], 22, color);
  });
  fillBox(context, [472, 400, 16, 220], 4, '#D5D9DD', '#8B9096');
  drawWithShadow(context, 20, () => fillBox(context, [435, 590, 90, 225], 26, '#EEF0F2', '#8B9096'));
  for (const x of [140, 900]) fillBox(context, [x, x > 480 ? 668 : 620, 42, 196], 12, '#24272C', '#0E0F12');
}
