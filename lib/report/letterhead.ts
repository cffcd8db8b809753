import type { Profile } from '@/lib/storage/schemas/profile';

export interface Letterhead {
  title: string;
  subtitle: string | undefined;
}

/** The two lines beside the logo. Undefined when the profile has neither a company nor a technician name. */
export function getLetterhead({
  company,
  techName,
}: Pick<Profile, 'company' | 'techName'>): Letterhead | undefined {
  if (company) return { title: company, subtitle: techName ? `Technician: ${techName}` : undefined };
  return techName ? { title: techName, subtitle: 'Technician' } : undefined;
}
