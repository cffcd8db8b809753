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
  type Circle,
  type DrawingContext,
} from './shapes';

const WALL_COLORS = ['#C9D6D3', '#E3D9C8', '#C6D0DE'] as const;

function drawLabelTape(context: DrawingContext, text: string, x: number, y: number): void {
  const width = 40 + text.length * 30;
  fillBox(context, [x - width / 2, y - 34, width, 68], 5, '#FFFFFF', '#ECECE8');
  fillLabel(context, text, [x, y + 17], 48, '#15181B');
}

function drawCeiling(context: DrawingContext): void {
  fillBox(context, BACKGROUND_BOX, 0, '#DAD8D1', '#BDBBB4');
  forEachIndex(1400, (index) => {
    fillBox(
      context,
      [(index * 733.7) % 1600, (index * index * 12.31) % 1200, 3 + (index % 7), 3],
      2,
      '#00000022',
    );
  });
  drawWithShadow(context, 8, () => {
    for (const x of [230, 1330]) fillBox(context, [x, -200, 40, 1600], 0, '#F1F0EC');
    for (const y of [70, 1090]) fillBox(context, [-200, y, 2000, 40], 0, '#F1F0EC');
  });
}

function drawLens(context: DrawingContext, [x, y, radius]: Circle): void {
  fillCircle(context, [x, y, radius], '#4A5058', '#0B0C0E');
  fillCircle(context, [x, y, radius * 0.74], '#15181D', '#000000');
  fillCircle(context, [x, y, radius * 0.46], '#6F8BEA', '#27205E', '#05060C');
  fillCircle(context, [x - radius * 0.2, y - radius * 0.2, radius * 0.09], '#FFFFFF');
}

export function drawFaceplate(context: DrawingContext, variant: number): void {
  fillBox(context, BACKGROUND_BOX, 0, selectVariant(WALL_COLORS, variant));
  drawWithShadow(context, 20, () => fillBox(context, [-200, 1080, 2000, 300], 0, '#5C5F63', '#34373A'));
  drawWithShadow(context, 36, () => fillBox(context, [550, 150, 500, 820], 30, '#FFFFFF', '#E4E3DD'));
  for (const y of [205, 915]) drawScrew(context, [800, y, 19]);
  forEachIndex(2, (portIndex) => {
    const y = 440 + portIndex * 310;
    drawLabelTape(context, `D-${formatTwoDigits(1 + ((variant * 2 + portIndex) % 48))}`, 800, y - 135);
    drawJack(context, 800, y, 160, portIndex === 0 ? '#2478F0' : '#F08A24');
  });
}

export function drawAccessPoint(context: DrawingContext, variant: number): void {
  drawCeiling(context);
  drawWithShadow(context, 80, () => fillCircle(context, [800, 590, 370], '#FFFFFF', '#F2F3F4', '#C9CDD2'));
  fillCircle(context, [800, 590, 150], '#3F9BFF00', '#3F9BFF90', '#3F9BFF00');
  fillCircle(context, [800, 590, 112], '#7DBCFF', '#2D86F5');
  fillCircle(context, [800, 590, 98], '#FFFFFF', '#EDEFF1');
  drawLabelTape(context, `AP-${formatTwoDigits(variant + 1)}`, 800, 830);
}

export function drawDomeCamera(context: DrawingContext, variant: number): void {
  drawCeiling(context);
  drawWithShadow(context, 80, () => fillCircle(context, [800, 570, 380], '#FFFFFF', '#EEEFF0', '#BFC4C9'));
  drawWithShadow(context, 30, () => fillCircle(context, [800, 550, 260], '#6A727C', '#1B1E23', '#050607'));
  drawLens(context, [830 - (variant % 3) * 40, 590, 120]);
  fillCircle(context, [700, 430, 80], '#FFFFFF70', '#FFFFFF00');
  drawLabelTape(context, `CAM-${formatTwoDigits(variant + 1)}`, 800, 875);
}

export function drawOutdoorCamera(context: DrawingContext, variant: number): void {
  fillBox(context, BACKGROUND_BOX, 0, '#CDBFAE');
  forEachIndex(14 * 8, (brickIndex) => {
    const rowIndex = Math.floor(brickIndex / 8);
    const color = selectVariant(
      ['#A2523A', '#B26144', '#8F4733', '#AB5A3F', '#99503C'],
      brickIndex * 7 + rowIndex * 3 + variant,
    );
    fillBox(
      context,
      [(brickIndex % 8) * 270 - (rowIndex % 2) * 135 - 100, rowIndex * 100 - 100, 256, 86],
      5,
      color,
    );
  });
  strokeCable(context, [1130, -100, 1130, 100, 1130, 200, 1130, 330], 46, '#AEB4BA');
  drawWithShadow(context, 40, () => fillBox(context, [970, 290, 320, 320], 36, '#F7F8F9', '#C9CDD2'));
  drawLabelTape(context, `CAM-${formatTwoDigits(variant + 1)}`, 1130, 355);
  strokeCable(context, [1130, 500, 1130, 620, 1050, 660, 950, 670], 96, '#E4E7EA');
  drawWithShadow(context, 80, () =>
    fillBox(context, [330, 520, 720, 340], 150, '#FFFFFF', '#E9EBED', '#A9AFB6'),
  );
  fillCircle(context, [500, 695, 150], '#30353C', '#08090B');
  forEachIndex(10, (ledIndex) => {
    const angle = (ledIndex * Math.PI) / 5;
    drawIndicatorLight(context, [500 + 120 * Math.cos(angle), 695 + 120 * Math.sin(angle), 5], '#C2343C');
  });
  drawLens(context, [500, 695, 92]);
  drawWithShadow(context, 16, () => fillBox(context, [300, 496, 640, 56], 28, '#FFFFFF', '#D9DDE1'));
}

export function drawTesterScreen(context: DrawingContext, variant: number): void {
  fillBox(context, BACKGROUND_BOX, 0, '#69717A', '#3A4047');
  strokeCable(context, [800, 120, 800, -120, 1400, -20, 1700, 420], 34, '#2478F0');
  drawWithShadow(context, 70, () => fillBox(context, [380, 70, 840, 1300], 90, '#FFD23F', '#E0A010'));
  fillBox(context, [430, 120, 740, 1200], 56, '#30343A', '#1B1D21');
  fillBox(context, [480, 180, 640, 820], 10, '#FBFCFD', '#E3E9EF');
  fillBox(context, [480, 180, 640, 150], 10, '#1BB065', '#0E8A4D');
  fillLabel(context, 'PASS', [800, 290], 96, '#FFFFFF');
  fillLabel(
    context,
    `D-${formatTwoDigits(1 + (variant % 48))}  Cat 6A Perm. Link`,
    [800, 395],
    42,
    '#15181B',
  );
  ['#F08A24', '#22A56B', '#2478F0', '#8A5A34'].forEach((color, pairIndex) => {
    forEachIndex(2, (wireIndex) => {
      const y = 450 + pairIndex * 92 + wireIndex * 38;
      fillBox(context, [580, y, 440, 12], 6, wireIndex === 0 ? `${color}80` : color);
      const pinNumber = '12365478'.charAt(pairIndex * 2 + wireIndex);
      for (const x of [545, 1055]) fillLabel(context, pinNumber, [x, y + 17], 30, '#3A4047');
    });
  });
  fillLabel(context, `Length ${62 + ((variant * 17) % 120)} ft`, [800, 880], 46, '#15181B');
  fillLabel(context, `Headroom ${(4.2 + (variant % 9) * 0.3).toFixed(1)} dB`, [800, 945], 40, '#4A5159');
  fillCircle(context, [800, 1110, 70], '#FFFFFF', '#C9CDD2');
  fillLabel(context, 'TEST', [800, 1122], 34, '#15181B');
}
