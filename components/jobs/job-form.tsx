import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';

import { ActionButton } from '@/components/ui/action-button';
import { AppBar } from '@/components/ui/app-bar';
import { DiscardChangesSheet } from '@/components/ui/confirmation-sheet';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSheet } from '@/hooks/use-sheet';
import { getJobFormValues, jobFormSchema, type JobFormValues } from '@/lib/jobs/job-details';
import type { Job } from '@/lib/storage/schemas/job';

import { DeleteJobSheet } from './delete-job-sheet';

const FIELDS: (TextFieldProps & { name: keyof JobFormValues })[] = [
  { name: 'title', label: 'Title', placeholder: 'What’s the job?' },
  { name: 'customerName', label: 'Customer name', placeholder: 'Optional', autoCapitalize: 'words' },
  { name: 'siteAddress', label: 'Site address', placeholder: 'Optional', autoCapitalize: 'words' },
  {
    name: 'workOrderNo',
    label: 'Work order number',
    placeholder: 'Optional',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
  {
    name: 'notes',
    label: 'Notes',
    placeholder: 'Gate code, site contact, parking',
    hint: 'Only for you. This is never printed in the PDF.',
    multiline: true,
  },
];

interface JobFormProps {
  /** Absent for a new job. */
  job?: Job;
  /** Stores the values, and resolves to the job's id. */
  saveJob: (values: JobFormValues) => Promise<string>;
  onSaved: (jobId: string) => void;
}

export function JobForm({ job, saveJob, onSaved }: JobFormProps): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: getJobFormValues(job),
    resolver: zodResolver(jobFormSchema),
  });
  const leaveGuard = useLeaveGuard(useFormState({ control }).isDirty);
  const deleteSheet = useSheet();

  const submission = useAsyncAction(
    handleSubmit(async (values) => {
      const jobId = await saveJob(values);
      leaveGuard.allowLeave();
      onSaved(jobId);
    }),
    'That job wasn’t saved. Free up some space and try again.',
  );

  return (
    <Screen
      footer={
        <ScreenFooter>
          <ActionButton label="Save" isBusy={submission.isRunning} onPress={submission.run} />
        </ScreenFooter>
      }
    >
      <AppBar title={job ? 'Edit job' : 'New job'} navigationType="close" />
      <FormScrollView>
        {FIELDS.map(({ name, ...fieldProps }, index) => {
          const nextField = FIELDS[index + 1];
          return (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field, fieldState }) => (
                <TextField
                  {...fieldProps}
                  ref={field.ref}
                  value={field.value}
                  onChangeText={field.onChange}
                  onBlur={field.onBlur}
                  errorMessage={fieldState.error?.message}
                  autoFocus={index === 0 && !job}
                  returnKeyType={nextField && 'next'}
                  submitBehavior={nextField && 'submit'}
                  onSubmitEditing={nextField && (() => setFocus(nextField.name))}
                />
              )}
            />
          );
        })}
        {job && (
          <ActionButton
            label="Delete job"
            icon="trash-can-outline"
            variant="danger"
            onPress={deleteSheet.open}
          />
        )}
      </FormScrollView>
      <DiscardChangesSheet guard={leaveGuard} message="What you typed hasn’t been saved." />
      {job && (
        <DeleteJobSheet
          jobId={job.id}
          isOpen={deleteSheet.isOpen}
          onClose={deleteSheet.close}
          onDeleted={leaveGuard.allowLeave}
        />
      )}
    </Screen>
  );
}
