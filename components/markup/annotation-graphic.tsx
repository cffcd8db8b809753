import { memo, type ReactElement } from 'react';
import {
  G,
  Path,
  Rect,
  Text,
  type ColumnMajorTransformMatrix,
  type PathProps,
  type TextProps,
} from 'react-native-svg';

import { FONT_FAMILY, PAGE_COLOR } from '@/constants/theme';
import type { Point } from '@/lib/geometry/types';
import type {
  Annotation,
  DeviceAnnotation,
  PinAnnotation,
  PolylineAnnotation,
  ShapeAnnotation,
  TextAnnotation,
} from '@/lib/markup/annotation';
import {
  DEVICE_LABEL_BASELINE,
  DEVICE_LABEL_FONT_SIZE,
  getStrokeWidth,
  getSymbolScale,
  isPinInverted,
  PIN_HEAD_OFFSET,
  RUN_LABEL_FONT_SIZE,
  RUN_LABEL_HEIGHT,
} from '@/lib/markup/annotation-metrics';
import { getAnnotationPath, PIN_PATH } from '@/lib/markup/annotation-paths';
import { SYMBOL_SIZE } from '@/lib/markup/device-symbols';
import { getTextColorOnInk, getTextColorOnPage } from '@/lib/markup/ink-colors';
import { isPaintedOnTop } from '@/lib/markup/paint-order';
import type { RunLabel } from '@/lib/markup/run-labels';
import {
  layOutText,
  measureText,
  TEXT_FONT_SIZE,
  TEXT_LINE_HEIGHT,
  TEXT_PADDING,
} from '@/lib/markup/text-layout';

import { DeviceSymbolPaths } from './device-symbol';

const HIGHLIGHTER_OPACITY = 0.38;
const PIN_FONT_SIZE = 14;
const MAX_PIN_TEXT_WIDTH = 20;
/** From the middle of Inter's capitals and digits to their baseline, in ems. */
const BASELINE_OFFSET = 0.36;
const FIRST_TEXT_BASELINE = TEXT_PADDING.vertical + TEXT_LINE_HEIGHT / 2 + BASELINE_OFFSET * TEXT_FONT_SIZE;

interface AnnotationGraphicsProps {
  annotations: readonly Annotation[];
  runLabels: readonly RunLabel[];
}

/** Lines, then the lengths of runs, then text, pins and devices. */
export function AnnotationGraphics({ annotations, runLabels }: AnnotationGraphicsProps): ReactElement {
  const renderAnnotation = (annotation: Annotation): ReactElement => (
    <AnnotationGraphic key={annotation.id} annotation={annotation} />
  );
  return (
    <>
      {annotations.filter((annotation) => !isPaintedOnTop(annotation)).map(renderAnnotation)}
      {runLabels.map((label) => (
        <RunLabelGraphic key={label.runId} {...label} />
      ))}
      {annotations.filter(isPaintedOnTop).map(renderAnnotation)}
    </>
  );
}

/** Annotations are immutable, so one renders again only after it is edited. */
const AnnotationGraphic = memo(function AnnotationGraphic({
  annotation,
}: {
  annotation: Annotation;
}): ReactElement {
  switch (annotation.type) {
    case 'text':
      return <TextGraphic annotation={annotation} />;
    case 'pin':
      return <PinGraphic annotation={annotation} />;
    case 'device':
      return <DeviceGraphic annotation={annotation} />;
    default:
      return <LineGraphic annotation={annotation} />;
  }
});

/** From a symbol's own units, with their origin at `x` and `y`, to page units. */
export function getLocalTransform({ x, y }: Point, scale: number): ColumnMajorTransformMatrix {
  return [scale, 0, 0, scale, x, y];
}

/** Everything about a line's look but its colour. */
export function getLineStyle(line: Pick<Annotation, 'type' | 'lineWidth' | 'scale'>): PathProps {
  const strokeWidth = getStrokeWidth(line);
  return {
    fill: 'none',
    strokeWidth,
    strokeOpacity: line.type === 'highlighter' ? HIGHLIGHTER_OPACITY : undefined,
    strokeDasharray: line.type === 'cable_run' ? [2.2 * strokeWidth, 2.2 * strokeWidth] : undefined,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

function LineGraphic({ annotation }: { annotation: PolylineAnnotation | ShapeAnnotation }): ReactElement {
  return <Path d={getAnnotationPath(annotation)} stroke={annotation.color} {...getLineStyle(annotation)} />;
}

const RunLabelGraphic = memo(function RunLabelGraphic({
  x,
  y,
  text,
  color,
  width,
  scale,
}: RunLabel): ReactElement {
  return (
    <G transform={getLocalTransform({ x, y }, scale)}>
      <Rect
        x={-width / 2}
        y={-RUN_LABEL_HEIGHT / 2}
        width={width}
        height={RUN_LABEL_HEIGHT}
        rx={RUN_LABEL_HEIGHT / 2}
        fill={color}
      />
      <CenteredText
        y={BASELINE_OFFSET * RUN_LABEL_FONT_SIZE}
        fontSize={RUN_LABEL_FONT_SIZE}
        fill={getTextColorOnInk(color)}
      >
        {text}
      </CenteredText>
    </G>
  );
});

/** Drawn in page units, which saves a group and a transform for each label. */
function TextGraphic({ annotation }: { annotation: TextAnnotation }): ReactElement {
  const { lines, width, height } = layOutText(annotation.text);
  const { x, y } = annotation.position;
  const scale = getSymbolScale(annotation);
  return (
    <>
      <Rect
        x={x}
        y={y}
        width={width * scale}
        height={height * scale}
        rx={6 * scale}
        fill={PAGE_COLOR}
        stroke={annotation.color}
        strokeWidth={1.5 * scale}
      />
      {lines.map((line, index) => (
        <Text
          key={index}
          x={x + TEXT_PADDING.horizontal * scale}
          y={y + (FIRST_TEXT_BASELINE + index * TEXT_LINE_HEIGHT) * scale}
          fontFamily={FONT_FAMILY.bold}
          fontSize={TEXT_FONT_SIZE * scale}
          fill={getTextColorOnPage(annotation.color)}
        >
          {line}
        </Text>
      ))}
    </>
  );
}

function PinGraphic({ annotation }: { annotation: PinAnnotation }): ReactElement {
  const label = String(annotation.number);
  const isInverted = isPinInverted(annotation);
  const fontSize = Math.min(PIN_FONT_SIZE, MAX_PIN_TEXT_WIDTH / measureText(label, 1));
  return (
    <G transform={getLocalTransform(annotation.position, getSymbolScale(annotation))}>
      <Path
        d={PIN_PATH}
        transform={isInverted ? 'rotate(180)' : undefined}
        fill={annotation.color}
        stroke={PAGE_COLOR}
        strokeWidth={1}
        strokeLinejoin="round"
      />
      <CenteredText
        y={BASELINE_OFFSET * fontSize + (isInverted ? PIN_HEAD_OFFSET : -PIN_HEAD_OFFSET)}
        fontSize={fontSize}
        fill={getTextColorOnInk(annotation.color)}
      >
        {label}
      </CenteredText>
    </G>
  );
}

function DeviceGraphic({ annotation }: { annotation: DeviceAnnotation }): ReactElement {
  const { position, deviceType, color, rotation, label } = annotation;
  const labelProps = { y: DEVICE_LABEL_BASELINE, fontSize: DEVICE_LABEL_FONT_SIZE };
  return (
    <G transform={getLocalTransform(position, getSymbolScale(annotation))}>
      <G transform={`rotate(${rotation}) translate(${-SYMBOL_SIZE / 2} ${-SYMBOL_SIZE / 2})`}>
        <DeviceSymbolPaths deviceType={deviceType} color={color} bodyColor={PAGE_COLOR} />
      </G>
      <CenteredText
        {...labelProps}
        fill={PAGE_COLOR}
        stroke={PAGE_COLOR}
        strokeWidth={4}
        strokeLinejoin="round"
      >
        {label}
      </CenteredText>
      <CenteredText {...labelProps} fill={getTextColorOnPage(color)}>
        {label}
      </CenteredText>
    </G>
  );
}

function CenteredText(props: TextProps): ReactElement {
  return <Text fontFamily={FONT_FAMILY.bold} textAnchor="middle" {...props} />;
}
