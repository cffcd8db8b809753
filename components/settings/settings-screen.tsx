import { useRouter } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppBar } from '@/components/ui/app-bar';
import { Banner } from '@/components/ui/banner';
import { RowCard } from '@/components/ui/card';
import { DiscardChangesSheet } from '@/components/ui/confirmation-sheet';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { MenuRow } from '@/components/ui/menu-row';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { SectionLabel, Typography } from '@/components/ui/typography';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useProfile } from '@/hooks/use-profile';
import { getPlanName } from '@/lib/billing/plan-catalog';

import { DataUsageCard } from './data-usage-card';
import { HeaderPreview } from './header-preview';
import { LogoRow } from './logo-row';
import { useProfileText } from './use-profile-text';

const FAILED_WRITE_TITLE = 'What you typed isn’t saved';

export function SettingsScreen(): ReactElement {
  const { appInfo } = useServices();
  return (
    <Screen>
      <AppBar title="Settings" />
      <FormScrollView>
        <SectionLabel>On your reports</SectionLabel>
        <HeaderFields />
        <LogoRow />
        <SectionLabel style={styles.laterSection}>This phone</SectionLabel>
        <LinkRows />
        <DataUsageCard />
        <Banner
          tone="neutral"
          icon="cellphone-lock"
          title="Jobs live only on this phone"
          message="They aren’t backed up, so share each PDF that you need to keep."
        />
        <Typography variant="caption" color="onSurfaceVariant" isCentered>
          Demarc {appInfo.version}
        </Typography>
      </FormScrollView>
    </Screen>
  );
}

function HeaderFields(): ReactElement {
  const { logoUri } = useProfile();
  const techName = useProfileText('techName');
  const company = useProfileText('company');
  const companyInputRef = useRef<TextInput>(null);
  const fields = [techName, company];
  const hasFailedWrite = fields.some((field) => field.hasFailedWrite);
  const leaveGuard = useLeaveGuard(
    hasFailedWrite || fields.some((field) => field.errorMessage !== undefined),
  );
  useAnnouncement(hasFailedWrite ? FAILED_WRITE_TITLE : undefined);

  return (
    <>
      <HeaderPreview techName={techName.text} company={company.text} logoUri={logoUri} />
      <TextField
        label="Technician name"
        placeholder="Your name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={techName.text}
        errorMessage={techName.errorMessage}
        onChangeText={techName.changeText}
        onSubmitEditing={() => companyInputRef.current?.focus()}
      />
      <TextField
        ref={companyInputRef}
        label="Company"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={company.text}
        errorMessage={company.errorMessage}
        onChangeText={company.changeText}
      />
      {hasFailedWrite && (
        <Banner
          tone="error"
          title={FAILED_WRITE_TITLE}
          message="Free up space, then tap to try again."
          onPress={() => fields.forEach((field) => field.changeText(field.text))}
        />
      )}
      <DiscardChangesSheet
        guard={leaveGuard}
        message="Your latest change to the report header isn’t saved."
      />
    </>
  );
}

function LinkRows(): ReactElement {
  const router = useRouter();
  const { planId } = useProfile();
  return (
    <RowCard>
      <MenuRow
        label="Plans"
        icon="star-outline"
        value={getPlanName(planId)}
        trailingIcon="chevron-right"
        onPress={() => router.navigate('/plans')}
      />
      <MenuRow
        label="Privacy"
        icon="lock-outline"
        trailingIcon="chevron-right"
        onPress={() => router.navigate('/privacy')}
      />
      <MenuRow
        label="Terms"
        icon="file-document-outline"
        trailingIcon="chevron-right"
        onPress={() => router.navigate('/terms')}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  laterSection: { paddingTop: SPACING.md },
});
