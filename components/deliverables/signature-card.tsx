import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { LightThemeScope } from '@/components/ui/paper-theme';
import { Typography } from '@/components/ui/typography';
import { LIGHT_COLORS, MAX_FONT_SCALE, PAGE_COLOR, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { CONFIRMATION_STATEMENT, type SignOff } from '@/lib/deliverables/sign-off';
import type { Point } from '@/lib/geometry/types';
import { PAD_SIZE } from '@/lib/signature/signature-geometry';

import { SignaturePad } from './signature-pad';

interface SignatureCardProps {
  form: UseFormReturn<SignOff>;
  /** Takes its height from its parent, not from its width. */
  fillsParent?: boolean;
}

/** White in both themes, like the page that the signature is printed on. */
export function SignatureCard({ form, fillsParent = false }: SignatureCardProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'strokes' });
  const errorMessage = fieldState.error?.message;
  useAnnouncement(errorMessage);

  // Not `field.value`, which lacks the previous stroke when two end before the next render.
  const addStroke = (stroke: Point[]): void => field.onChange([...form.getValues('strokes'), stroke]);

  return (
    <LightThemeScope>
      <View
        style={[styles.card, fillsParent && styles.fill, errorMessage !== undefined && styles.invalidCard]}
      >
        <View style={styles.header}>
          <Typography
            role="heading"
            variant="sectionLabel"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            style={styles.fill}
          >
            Customer signature
          </Typography>
          <ActionButton
            label="Clear"
            variant="text"
            size="compact"
            isDisabled={field.value.length === 0}
            onPress={() => field.onChange([])}
          />
        </View>
        <View style={fillsParent ? styles.fill : styles.padFrame}>
          <SignaturePad strokes={field.value} onStrokeEnd={addStroke} />
        </View>
        <Typography
          role={errorMessage === undefined ? undefined : 'alert'}
          variant="secondary"
          weight={errorMessage === undefined ? 'regular' : 'medium'}
          color={errorMessage === undefined ? 'onSurfaceVariant' : 'error'}
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
          style={styles.footnote}
        >
          {errorMessage ?? CONFIRMATION_STATEMENT}
        </Typography>
      </View>
    </LightThemeScope>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, borderColor: PAGE_COLOR, borderRadius: RADIUS.card, backgroundColor: PAGE_COLOR },
  invalidCard: { borderColor: LIGHT_COLORS.error },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 14 },
  padFrame: { aspectRatio: PAD_SIZE.width / PAD_SIZE.height },
  footnote: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md, fontSize: 13 },
});
