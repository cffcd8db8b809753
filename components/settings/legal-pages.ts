import type { IconName } from '@/components/ui/icon';
import { MAX_FREE_OPEN_JOB_COUNT } from '@/constants/limits';

export interface LegalPage {
  title: string;
  summary: string;
  sections: { icon: IconName; heading: string; text: string }[];
}

export const PRIVACY_PAGE: LegalPage = {
  title: 'Privacy',
  summary: 'Your work stays on this phone',
  sections: [
    {
      icon: 'account-off-outline',
      heading: 'Nothing is collected',
      text: 'Demarc has no account, no server, no ads and no analytics. Its developer never receives your jobs, photos, notes or signatures.',
    },
    {
      icon: 'cellphone-lock',
      heading: 'Stored here only',
      text: 'Jobs are kept in Demarc’s private storage and left out of this phone’s backups. Deleting a job deletes its files. Removing the app deletes everything.',
    },
    {
      icon: 'microphone-outline',
      heading: 'Camera, microphone and speech',
      text: 'These are used only when you take a photo or record a note. Notes are transcribed on this phone. If it can’t do that, the audio isn’t sent anywhere else.',
    },
    {
      icon: 'file-export-outline',
      heading: 'What you share',
      text: 'A PDF leaves this phone only when you share it. Its photos carry no location data, and your private job notes and audio aren’t in it.',
    },
    {
      icon: 'store-outline',
      heading: 'When Demarc goes online',
      text: 'It contacts the app store for prices, purchases, your plan and ratings. The store handles payment under its own privacy policy, and Demarc never sees your card. If you choose to download a speech language, your phone fetches it.',
    },
  ],
};

export const TERMS_PAGE: LegalPage = {
  title: 'Terms',
  summary: 'Using Demarc and its plans',
  sections: [
    {
      icon: 'star-outline',
      heading: 'Free and Pro',
      text: `The free plan holds ${MAX_FREE_OPEN_JOB_COUNT} jobs that aren’t delivered. Pro removes that limit. Every tool is included on every plan.`,
    },
    {
      icon: 'autorenew',
      heading: 'Payment and renewal',
      text: 'Your store account is charged when you confirm a purchase. The plan renews each month or year, at the store’s price, unless you cancel at least 24 hours before the period ends.',
    },
    {
      icon: 'calendar-remove-outline',
      heading: 'Canceling and refunds',
      text: 'Cancel in your store account; removing the app doesn’t cancel. Pro lasts until the paid period ends, and you keep every job after that. The store handles refunds.',
    },
    {
      icon: 'folder-outline',
      heading: 'Your work is yours',
      text: 'You own what you capture. It exists only on this phone and can’t be recovered if the phone is lost or the app is removed, so keep a copy of each PDF.',
    },
    {
      icon: 'file-sign',
      heading: 'Check before signing',
      text: 'Transcripts can be wrong, and lengths measured on a plan are estimates. You’re responsible for what a report says, and for permission to take photos and record on site.',
    },
    {
      icon: 'scale-balance',
      heading: 'The store’s terms',
      text: 'Demarc is licensed under the standard terms of the store you got it from.',
    },
  ],
};
