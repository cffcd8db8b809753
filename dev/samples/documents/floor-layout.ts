import type { Point, Rect } from '@/lib/geometry/types';

import type { PageDrawer } from './page-drawer';

/** 1/8 inch to the foot. */
export const POINTS_PER_FOOT = 9;
export const BUILDING_FEET: Rect = { x: 0, y: 0, width: 96, height: 60 };

const BUILDING_ORIGIN: Point = { x: 116, y: 132 };
const DOOR_WIDTH = 3 * POINTS_PER_FOOT;
const FURNITURE_STYLE = { lineWidth: 0.5, lineGray: 0.6 };

/** In feet from the building's top-left corner. */
interface Room extends Rect {
  name: string;
  doorWall: 'top' | 'bottom';
  furniture: 'desks' | 'table' | 'shelves';
}

const ROOMS: Room[] = [
  { name: 'IDF', x: 0, y: 0, width: 14, height: 20, doorWall: 'bottom', furniture: 'shelves' },
  { name: 'OFFICE', x: 14, y: 0, width: 16, height: 20, doorWall: 'bottom', furniture: 'desks' },
  { name: 'OFFICE', x: 30, y: 0, width: 16, height: 20, doorWall: 'bottom', furniture: 'desks' },
  { name: 'CONFERENCE', x: 46, y: 0, width: 28, height: 20, doorWall: 'bottom', furniture: 'table' },
  { name: 'BREAK ROOM', x: 74, y: 0, width: 22, height: 20, doorWall: 'bottom', furniture: 'table' },
  { name: 'STORAGE', x: 0, y: 28, width: 18, height: 14, doorWall: 'top', furniture: 'shelves' },
  { name: 'RECEPTION', x: 0, y: 42, width: 18, height: 18, doorWall: 'bottom', furniture: 'desks' },
  { name: 'OPEN OFFICE', x: 18, y: 28, width: 56, height: 32, doorWall: 'top', furniture: 'desks' },
  { name: 'RECORDS', x: 74, y: 28, width: 22, height: 14, doorWall: 'top', furniture: 'shelves' },
  { name: 'TRAINING', x: 74, y: 42, width: 22, height: 18, doorWall: 'top', furniture: 'table' },
];
const FIRST_ROOM_NUMBER = 3;

/** From feet in the building to points on the page. */
export function getPagePoint(xFeet: number, yFeet: number): Point {
  return { x: BUILDING_ORIGIN.x + xFeet * POINTS_PER_FOOT, y: BUILDING_ORIGIN.y + yFeet * POINTS_PER_FOOT };
}

export function getPageRect({ x, y, width, height }: Rect): Rect {
  return { ...getPagePoint(x, y), width: width * POINTS_PER_FOOT, height: height * POINTS_PER_FOOT };
}

function drawChair(page: PageDrawer, xFeet: number, yFeet: number): void {
  const { x, y } = getPagePoint(xFeet, yFeet);
  page.drawCircle(x, y, 7.5, FURNITURE_STYLE);
}

function drawFurniture(page: PageDrawer, { x, y, width, height, furniture }: Room): void {
  if (furniture === 'shelves') {
    for (let top = y + 1; top < y + 9; top += 4) {
      page.drawRect(getPageRect({ x: x + 1, y: top, width: 2.5, height: 4 }), FURNITURE_STYLE);
    }
  } else if (furniture === 'table') {
    page.drawRect(getPageRect({ x: x + 6, y: y + 6, width: width - 12, height: 4 }), FURNITURE_STYLE);
    for (let left = x + 7.2; left < x + width - 6; left += 2.7) {
      for (const top of [y + 4.8, y + 11.2]) drawChair(page, left, top);
    }
  } else {
    const rowTops = height > 20 ? [y + 7, y + 18] : [y + 2];
    for (let left = x + 5; left + 9 < x + width; left += 10) {
      for (const top of rowTops) {
        page.drawRect(getPageRect({ x: left, y: top, width: 6.5, height: 2.6 }), FURNITURE_STYLE);
        drawChair(page, left + 3.25, top + 3.8);
      }
    }
  }
}

function drawDoor(page: PageDrawer, room: Room): void {
  const isTop = room.doorWall === 'top';
  const { x, y } = getPagePoint(room.x + room.width - 4.5, isTop ? room.y : room.y + room.height);
  const leafY = isTop ? y + DOOR_WIDTH : y - DOOR_WIDTH;
  page.drawPath(`M${x} ${y}h${DOOR_WIDTH}`, { lineWidth: 7, lineGray: 1 });
  page.drawPath(
    `M${x} ${y}A${DOOR_WIDTH} ${DOOR_WIDTH} 0 0 ${isTop ? 0 : 1} ${x + DOOR_WIDTH} ${leafY}V${y}`,
    { lineGray: 0.4 },
  );
}

function drawRoomLabel(page: PageDrawer, room: Room, roomNumber: number, level: number): void {
  const { x, y } = getPagePoint(room.x + room.width / 2 - 1, room.y + room.height - 4.2);
  const name = room.name === 'IDF' ? `IDF-${level}` : `${room.name} ${roomNumber}`;
  page.drawText(name, x, y, { size: 8, isBold: true, isCentered: true, gray: 0.35 });
  page.drawText(`${room.width * room.height} SF`, x, y + 9, { size: 6, isCentered: true, gray: 0.5 });
}

function drawWindows(page: PageDrawer): void {
  for (let xFeet = 19; xFeet < 92; xFeet += 14) {
    for (const yFeet of [0, BUILDING_FEET.height]) {
      const { x, y } = getPagePoint(xFeet, yFeet);
      page.drawPath(`M${x} ${y - 3}h54v6h-54Zm0 3h54`, { fillGray: 1 });
    }
  }
}

export function drawFloor(page: PageDrawer, level: number): void {
  ROOMS.forEach((room, index) => {
    page.drawRect(getPageRect(room), { lineWidth: 2.6 });
    drawFurniture(page, room);
    drawRoomLabel(page, room, level * 100 + FIRST_ROOM_NUMBER + index, level);
  });
  page.drawRect(getPageRect(BUILDING_FEET), { lineWidth: 5.5 });
  for (const room of ROOMS) drawDoor(page, room);
  drawWindows(page);
  const { x, y } = getPagePoint(62, 24.4);
  page.drawText(`CORRIDOR ${level}00`, x, y, { size: 8, isBold: true, gray: 0.35 });
}
