import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { LightThemeScope } from '@/components/ui/paper-theme';
import { Typography } from '@/components/ui/typography';
import { LIGHT_COLORS, MAX_FONT_SCALE, PAGE_COLOR, RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { getLetterhead, type Letterhead } from '@/lib/report/letterhead';
import type { Profile } from '@/lib/storage/schemas/profile';

const MAX_LOGO_SIZE = { width: 104, height: 44 };
const EMPTY_LETTERHEAD: Letterhead = { title: 'Closeout report', subtitle: 'Your name and company go here' };

/** The top of the report's first page. */
export function HeaderPreview({
  techName,
  company,
  logoUri,
}: Pick<Profile, 'techName' | 'company' | 'logoUri'>): ReactElement {
  const { title, subtitle } =
    getLetterhead({ techName: techName?.trim(), company: company?.trim() }) ?? EMPTY_LETTERHEAD;
  return (
    <LightThemeScope>
      <View style={styles.page}>
        <View style={styles.header}>
          {logoUri !== undefined && <LogoImage key={logoUri} path={logoUri} />}
          <View style={styles.lines}>
            <Typography
              variant="cardTitle"
              weight="bold"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            >
              {title}
            </Typography>
            {subtitle !== undefined && (
              <Typography
                variant="secondary"
                color="onSurfaceVariant"
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              >
                {subtitle}
              </Typography>
            )}
          </View>
        </View>
        <View style={styles.rule} />
      </View>
    </LightThemeScope>
  );
}

/** Its width follows its aspect ratio, as in the report. */
function LogoImage({ path }: { path: string }): ReactElement {
  const { files } = useServices();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <Badge label="Logo missing" tone="error" />;
  const width = Math.min(MAX_LOGO_SIZE.width, MAX_LOGO_SIZE.height * aspectRatio);
  return (
    <Image
      accessible
      accessibilityLabel="Your logo"
      source={{ uri: files.getUri(path) }}
      cachePolicy="memory"
      contentFit="contain"
      // A decode at the first, square layout would be too small for a wide logo.
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setHasFailed(true)}
      style={[styles.logo, { width }]}
    />
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: PAGE_COLOR },
  header: { minHeight: MAX_LOGO_SIZE.height, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  logo: { maxWidth: '30%', height: MAX_LOGO_SIZE.height },
  lines: { flex: 1 },
  rule: { height: 3, backgroundColor: LIGHT_COLORS.primary },
});
