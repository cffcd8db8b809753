import { useState, type PropsWithChildren, type ReactElement } from 'react';

import type { JobServices } from '@/lib/jobs/job-editor';
import { createJobsStore, type JobsStore } from '@/stores/jobs-store';
import { createPhotoImportStore, type PhotoImportStore } from '@/stores/photo-import-store';
import { createProfileStore, type ProfileStore } from '@/stores/profile-store';

import { createRequiredContext } from './create-required-context';
import { useServices } from './services-context';

interface Stores {
  jobsStore: JobsStore;
  photoImportStore: PhotoImportStore;
  profileStore: ProfileStore;
  /** The services and the job editor, as the operations in lib/ take them. */
  jobServices: JobServices;
}

const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');

export { useStores };

export function StoresProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [stores] = useState((): Stores => {
    const jobsStore = createJobsStore(services);
    const jobServices = { ...services, jobs: jobsStore };
    return {
      jobsStore,
      photoImportStore: createPhotoImportStore(jobServices),
      profileStore: createProfileStore(services),
      jobServices,
    };
  });
  return <StoresContext value={stores}>{children}</StoresContext>;
}
