import type { ReactElement } from 'react';

import { useEditorAction, useEditorState } from '@/components/markup/use-editor';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { useServices } from '@/context/services-context';
import { useSnackbar } from '@/context/snackbar-context';
import type { SheetState } from '@/hooks/use-sheet';
import { setCalibration } from '@/lib/markup/annotation-edits';
import { cancelTool } from '@/lib/markup/editor-actions';
import { getContent } from '@/lib/markup/editor-state';
import { formatLength, getDefaultUnitSystem } from '@/lib/markup/lengths';
import type { Calibration } from '@/lib/markup/markup-content';
import { parseLength } from '@/lib/markup/parse-length';

const MAX_LENGTH_TEXT_LENGTH = 40;
const EXAMPLES = `12'6", 12 ft 6 in, 3.8 m or 3800 mm`;

export type CalibrationLine = Pick<Calibration, 'start' | 'end'>;

export function CalibrationSheet({ sheet }: { sheet: SheetState<CalibrationLine> }): ReactElement {
  const { appInfo } = useServices();
  const { showSnackbar } = useSnackbar();
  const applyAction = useEditorAction();
  const unitSystem =
    useEditorState((state) => getContent(state).calibration?.unitSystem) ??
    getDefaultUnitSystem(appInfo.regionCode);

  function submitLength(text: string): boolean {
    const length = parseLength(text, unitSystem);
    const line = sheet.subject;
    if (!length || !line) return false;
    applyAction((state) => setCalibration(state, { start: line.start, end: line.end, ...length }));
    showSnackbar(`Scale set from ${formatLength(length.lengthMeters, length.unitSystem)}`);
    return true;
  }

  return (
    <TextPromptSheet
      isOpen={sheet.isOpen}
      onClose={() => {
        sheet.close();
        applyAction(cancelTool);
      }}
      title="How long is it?"
      label="Real length"
      placeholder={unitSystem === 'imperial' ? 'e.g. 12 ft 6 in' : 'e.g. 3.8 m'}
      hint={`Like ${EXAMPLES}. A number alone is in ${unitSystem === 'imperial' ? 'feet' : 'meters'}.`}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_LENGTH_TEXT_LENGTH}
      requiredMessage="Type the real length of the line you marked."
      validateText={(text) =>
        parseLength(text, unitSystem) ? undefined : `That isn’t a length. Try ${EXAMPLES}.`
      }
      submitLabel="Set scale"
      onSubmit={submitLength}
    />
  );
}
