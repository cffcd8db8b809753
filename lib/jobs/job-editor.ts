import type { Services } from '@/lib/services/services';
import type { JobRecord } from '@/lib/storage/schemas/job-record';

/** A pure function from the latest record to the next. It leaves `status` and `updatedAt` alone. */
export type JobEdit = (record: JobRecord) => JobRecord;

/** A new, unique location in the job's directory: `path` goes in the record, and `uri` to FileStorage. */
interface AllocatedFile {
  path: string;
  uri: string;
}

/** `extension` has no dot, and never comes from a user's file name. */
export type AllocateFile = (extension: string) => AllocatedFile;

/** The only way to change a job. Each method rejects, with nothing changed, when it cannot finish. */
export interface JobEditor {
  /** The latest record, after every edit queued so far. */
  loadJob(jobId: string): Promise<JobRecord>;
  /** Stores and commits the edit, then deletes the files that the record no longer refers to. */
  editJob(jobId: string, edit: JobEdit): Promise<JobRecord>;
  /**
   * Runs `writeFiles` outside the queue, then applies the edit that it returns. Every allocated file that the
   * record does not refer to afterwards is deleted, so a failure at any step leaves nothing behind.
   */
  editJobWithFiles(
    jobId: string,
    writeFiles: (allocateFile: AllocateFile) => Promise<JobEdit>,
  ): Promise<JobRecord>;
}

/** The dependencies of an operation that changes a job. */
export interface JobServices extends Services {
  jobs: JobEditor;
}
