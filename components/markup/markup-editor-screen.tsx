import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import type { PageViewportHandle } from '@/components/viewport/page-viewport';
import { MarkupEditorContext } from '@/context/markup-editor-context';
import { useStores } from '@/context/stores-context';
import { useDisabledSwipeBack } from '@/hooks/use-disabled-swipe-back';
import { useSheet } from '@/hooks/use-sheet';
import { getBoundingRect } from '@/lib/geometry/rects';
import type { Rect } from '@/lib/geometry/types';
import type { LoadedMarkup } from '@/lib/markup-storage/load-markup';
import type { Annotation, LocationAnnotation, TextAnnotation } from '@/lib/markup/annotation';
import { getAnnotationBounds, getFocusRect } from '@/lib/markup/annotation-bounds';
import { previewText, selectAnnotation } from '@/lib/markup/editor-actions';
import { createEditorState } from '@/lib/markup/editor-state';
import type { ToolRequest } from '@/lib/markup/tools/tool';
import { keepOnPage } from '@/lib/markup/transforms';
import { createMarkupEditorStore } from '@/stores/markup-editor-store';

import { EditorAppBar } from './editor-app-bar';
import { EditorCanvas } from './editor-canvas';
import { AnnotationListSheet } from './sheets/annotation-list-sheet';
import { CalibrationSheet, type CalibrationLine } from './sheets/calibration-sheet';
import { DevicePickerSheet } from './sheets/device-picker-sheet';
import { LocationSheet } from './sheets/location-sheet';
import { TextSheet } from './sheets/text-sheet';
import { UnsavedMarkupSheet } from './sheets/unsaved-markup-sheet';
import { EditorToolbar } from './toolbar/editor-toolbar';
import { useEditorAction } from './use-editor';
import { useEditorPersistence } from './use-editor-persistence';

/** How much of the drawing a sheet covers, as a fraction of the window's height. Typing adds the keyboard. */
const COVERED_FRACTIONS = { edit_text: 0.58, enter_length: 0.58, edit_location: 0.45 };

interface MarkupEditorScreenProps {
  markup: LoadedMarkup;
  /** The annotation to centre on and select. */
  annotationId: string | undefined;
}

export function MarkupEditorScreen({ markup, annotationId }: MarkupEditorScreenProps): ReactElement {
  const { profileStore } = useStores();
  const focusedAnnotation = markup.content.annotations.find(({ id }) => id === annotationId);
  const [editor] = useState(() => {
    const state = createEditorState(markup.content, profileStore.state.getState().markupToolStyles);
    return {
      markupId: markup.id,
      store: createMarkupEditorStore({ ...state, selectedId: focusedAnnotation?.id }),
    };
  });
  return (
    <MarkupEditorContext value={editor}>
      <EditorLayout markup={markup} focusedAnnotation={focusedAnnotation} />
    </MarkupEditorContext>
  );
}

interface EditorLayoutProps {
  markup: LoadedMarkup;
  focusedAnnotation: Annotation | undefined;
}

function EditorLayout({ markup, focusedAnnotation }: EditorLayoutProps): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const applyAction = useEditorAction();
  const { captureView, isSaving, flushDraft, leaveGuard, saveAndLeave, discardAndLeave } =
    useEditorPersistence(markup);
  const viewportRef = useRef<PageViewportHandle>(null);
  const textSheet = useSheet<TextAnnotation>();
  const locationSheet = useSheet<LocationAnnotation>();
  const calibrationSheet = useSheet<CalibrationLine>();
  const devicePicker = useSheet();
  const annotationList = useSheet();

  const restoreViewportRef = useRef<() => void>(undefined);
  const isSubjectRevealed = textSheet.isOpen || locationSheet.isOpen || calibrationSheet.isOpen;

  useDisabledSwipeBack();

  useEffect(() => {
    if (isSubjectRevealed) return;
    restoreViewportRef.current?.();
    restoreViewportRef.current = undefined;
  }, [isSubjectRevealed]);

  function handleRequest(request: ToolRequest): void {
    if (request.type === 'enter_length') {
      calibrationSheet.open(request);
    } else if (request.type === 'edit_location') {
      locationSheet.open(request.annotation);
    } else {
      textSheet.open(request.annotation);
      applyAction((state) => previewText(state, request.annotation, request.annotation.text));
    }
    const pageRect =
      request.type === 'enter_length'
        ? getBoundingRect([request.start, request.end])
        : getAnnotationBounds(request.annotation);
    restoreViewportRef.current = revealSubject(pageRect, request.type);
  }

  /** Pans what a sheet is about into the part of the view that the sheet leaves uncovered. */
  function revealSubject(pageRect: Rect, requestType: ToolRequest['type']): (() => void) | undefined {
    return viewportRef.current?.revealRect(pageRect, windowHeight * COVERED_FRACTIONS[requestType]);
  }

  function showTypedText(annotation: TextAnnotation, text: string): void {
    applyAction((state) => previewText(state, annotation, text));
    const preview = keepOnPage({ ...annotation, text }, markup.content.pageSize);
    revealSubject(getAnnotationBounds(preview), 'edit_text');
  }

  function showAnnotation(annotation: Annotation): void {
    applyAction((state) => selectAnnotation(state, annotation.id));
    viewportRef.current?.focusRect(getFocusRect(annotation));
  }

  return (
    <Screen
      isFullWidth
      footer={
        <View collapsable={false} style={isSaving && styles.locked}>
          <EditorToolbar onOpenAnnotationList={annotationList.open} onOpenDevicePicker={devicePicker.open} />
        </View>
      }
    >
      {captureView}
      <View collapsable={false} style={[styles.editor, isSaving && styles.locked]}>
        <EditorAppBar source={markup.source} isSaving={isSaving} onSave={saveAndLeave} />
        <EditorCanvas
          page={markup.page}
          initialFocusRect={focusedAnnotation && getFocusRect(focusedAnnotation)}
          onRequest={handleRequest}
          viewportRef={viewportRef}
        />
      </View>
      <TextSheet sheet={textSheet} onPreview={showTypedText} />
      <LocationSheet sheet={locationSheet} flushDraft={flushDraft} />
      <CalibrationSheet sheet={calibrationSheet} />
      <DevicePickerSheet isOpen={devicePicker.isOpen} onClose={devicePicker.close} />
      <AnnotationListSheet
        isOpen={annotationList.isOpen}
        onClose={annotationList.close}
        onSelect={showAnnotation}
      />
      <UnsavedMarkupSheet
        isOpen={leaveGuard.isAsking}
        onClose={leaveGuard.cancelLeave}
        isSaving={isSaving}
        onSave={saveAndLeave}
        onDiscard={discardAndLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  // An edit made while the markup is being flattened would not be in what is saved. A View that
  // toggles this is not collapsable, or Fabric would detach and reattach its images and Svgs.
  locked: { pointerEvents: 'none' },
});
