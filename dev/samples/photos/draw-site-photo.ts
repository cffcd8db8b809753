import type { Size } from '@/lib/geometry/types';

import {
  drawAccessPoint,
  drawDomeCamera,
  drawFaceplate,
  drawOutdoorCamera,
  drawTesterScreen,
} from './device-subjects';
import { drawCableBundle, drawPatchPanel, drawWallRack } from './rack-subjects';
import { fillCircle, PHOTO_SIZE, selectVariant, type DrawingContext, type SubjectDrawer } from './shapes';

const PHOTO_SUBJECTS = [
  'patch_panel',
  'wall_rack',
  'faceplate',
  'tester',
  'access_point',
  'cable_bundle',
  'dome_camera',
  'outdoor_camera',
] as const;

export type PhotoSubject = (typeof PHOTO_SUBJECTS)[number];

export interface SitePhotoOptions {
  /** Defaults to each subject in turn, by `variant`. */
  subject?: PhotoSubject;
  variant?: number;
  /** In pixels. Defaults to PHOTO_SIZE. */
  size?: Size;
}

const SUBJECT_DRAWERS: Record<PhotoSubject, SubjectDrawer> = {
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

/** Fills the canvas, with the tilt and vignette of a handheld photo. */
export function drawSitePhoto(context: DrawingContext, options: SitePhotoOptions): void {
  const { variant = 0, subject = selectVariant(PHOTO_SUBJECTS, variant), size = PHOTO_SIZE } = options;
  const { width, height } = PHOTO_SIZE;
  const scale = Math.max(size.width / width, size.height / height);
  context.translate(size.width / 2, size.height / 2);
  context.scale(scale, scale);

  context.save();
  context.rotate(MAX_TILT_RADIANS * Math.sin(1 + variant * 2.3 + subject.length));
  context.translate(-width / 2, -height / 2);
  SUBJECT_DRAWERS[subject](context, variant);
  context.restore();

  fillCircle(context, [0, 0, 1050], '#FFF6E028', '#FFF6E000', '#00000008', '#00000050');
}
