import type { Size } from '@/lib/geometry/types';

import {
  drawAccessPoint,
  drawDomeCamera,
  drawFaceplate,
  drawOutdoorCamera,
  drawTesterScreen,
} from './device-pictures';
import { drawCableBundle, drawPatchPanel, drawWallRack } from './rack-pictures';
import { fillCircle, PICTURE_SIZE, pickVariant, type DrawingContext, type DrawPicture } from './shapes';

const PICTURE_SUBJECTS = [
  'patch_panel',
  'wall_rack',
  'faceplate',
  'tester',
  'access_point',
  'cable_bundle',
  'dome_camera',
  'outdoor_camera',
] as const;

export type PictureSubject = (typeof PICTURE_SUBJECTS)[number];

export interface SitePicture {
  /** Defaults to each subject in turn, by `variant`. */
  subject?: PictureSubject;
  variant?: number;
  /** In pixels. Defaults to PICTURE_SIZE. */
  size?: Size;
}

const DRAW_SUBJECT: Record<PictureSubject, DrawPicture> = {
  patch_panel: drawPatchPanel,
  wall_rack: drawWallRack,
  faceplate: drawFaceplate,
  tester: drawTesterScreen,
  access_point: drawAccessPoint,
  cable_bundle: drawCableBundle,
  dome_camera: drawDomeCamera,
  outdoor_camera: drawOutdoorCamera,
};

const MAX_TILT_RADIANS = 0.03;

/** Fills the canvas, tilted and lit as a photo taken by hand is. */
export function drawSitePicture(context: DrawingContext, picture: SitePicture): void {
  const { variant = 0, subject = pickVariant(PICTURE_SUBJECTS, variant), size = PICTURE_SIZE } = picture;
  const { width, height } = PICTURE_SIZE;
  const scale = Math.max(size.width / width, size.height / height);
  context.translate(size.width / 2, size.height / 2);
  context.scale(scale, scale);

  context.save();
  context.rotate(MAX_TILT_RADIANS * Math.sin(1 + variant * 2.3 + subject.length));
  context.translate(-width / 2, -height / 2);
  DRAW_SUBJECT[subject](context, variant);
  context.restore();

  fillCircle(context, [0, 0, 1050], '#FFF6E028', '#FFF6E000', '#00000008', '#00000050');
}
