import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { Banner } from '@/components/ui/banner';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useBottomPadding } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { StateMessage } from '@/components/ui/state-message';
import { SIZE, SPACING } from '@/constants/theme';
import { useCurrentTimestamp } from '@/hooks/use-current-timestamp';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useJobsState } from '@/hooks/use-jobs-state';
import { filterJobs, searchJobs, sortJobs, type StatusFilter } from '@/lib/jobs/job-list';
import type { JobSummary } from '@/lib/storage/schemas/job-summary';

import { JobCard } from './job-card';
import { STATUS_LABELS } from './status-badge';
import { UNREADABLE_JOB_TEXTS } from './unreadable-job-screen';

const STATUS_FILTERS: StatusFilter[] = ['all', 'in_progress', 'draft', 'delivered'];

/** Search, the status filter and the job cards. */
export function JobList(): ReactElement {
  const router = useRouter();
  const currentTimestamp = useCurrentTimestamp();
  const bottomPadding = useBottomPadding();
  const isShortWindow = useIsShortWindow();
  const listRef = useRef<FlashListRef<JobSummary>>(null);
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');

  const sortedJobs = sortJobs(Object.values(useJobsState((state) => state.summaries)));
  const matchingJobs = searchJobs(sortedJobs, query);
  const visibleJobs = filterJobs(matchingJobs, statusFilter);
  const unreadableJobs = Object.entries(useJobsState((state) => state.unreadableJobs));

  function changeCriteria(nextQuery: string, nextStatusFilter: StatusFilter): void {
    setQuery(nextQuery);
    setStatusFilter(nextStatusFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function openJob(jobId: string): void {
    router.navigate({ pathname: '/jobs/[jobId]', params: { jobId } });
  }

  return (
    <View style={styles.container}>
      <SearchField
        label="Search jobs or customers"
        style={styles.search}
        query={query}
        onChangeQuery={(nextQuery) => changeCriteria(nextQuery, statusFilter)}
      />
      <ChipRow>
        {STATUS_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={`${filter === 'all' ? 'All' : STATUS_LABELS[filter]} ${filterJobs(matchingJobs, filter).length}`}
            isSelected={filter === statusFilter}
            onPress={() => changeCriteria(query, filter)}
          />
        ))}
      </ChipRow>
      {visibleJobs.length === 0 && sortedJobs.length > 0 ? (
        <View style={[styles.noMatches, isShortWindow && { marginBottom: bottomPadding + SIZE.row }]}>
          <StateMessage
            icon={isShortWindow ? undefined : 'magnify'}
            tone="neutral"
            title="No matching jobs"
            message={
              query.trim() === ''
                ? 'No job has this status.'
                : 'Try another title, customer, site or work order number.'
            }
          >
            <ActionButton
              label="Show all jobs"
              variant="secondary"
              onPress={() => changeCriteria('', 'all')}
            />
          </StateMessage>
        </View>
      ) : (
        <FlashList
          ref={listRef}
          data={visibleJobs}
          keyExtractor={(summary) => summary.id}
          // An edited job moves to the top, where it has to be seen.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottomPadding + SIZE.row }}
          ListHeaderComponent={
            <>
              {unreadableJobs.map(([jobId, reason]) => (
                <Banner
                  key={jobId}
                  title={UNREADABLE_JOB_TEXTS[reason].listTitle}
                  message="Your other jobs aren’t affected."
                  onPress={() => openJob(jobId)}
                  style={styles.row}
                />
              ))}
            </>
          }
          renderItem={({ item: summary }) => (
            <View style={styles.row}>
              <JobCard
                summary={summary}
                currentTimestamp={currentTimestamp}
                onPress={() => openJob(summary.id)}
              />
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md },
  noMatches: { flex: 1 },
  search: { marginHorizontal: SPACING.lg },
  row: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
