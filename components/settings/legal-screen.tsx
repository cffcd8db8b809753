import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppBar } from '@/components/ui/app-bar';
import { Card } from '@/components/ui/card';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { RowIconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/screen';
import { Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';

import type { LegalPage } from './legal-pages';

export function LegalScreen({ page }: { page: LegalPage }): ReactElement {
  return (
    <Screen>
      <AppBar title={page.title} />
      <FormScrollView>
        <Typography role="heading" variant="heading">
          {page.summary}
        </Typography>
        {page.sections.map(({ icon, heading, text }) => (
          <Card key={heading} style={styles.section}>
            <View style={styles.headingRow}>
              <RowIconTile icon={icon} size={36} />
              <Typography role="heading" variant="cardTitle" style={styles.heading}>
                {heading}
              </Typography>
            </View>
            <Typography color="onSurfaceVariant">{text}</Typography>
          </Card>
        ))}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
});
