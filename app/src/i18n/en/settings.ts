import type { settings as spanish } from '../es/settings';

export const settings: typeof spanish = {
  sections: {
    subscription: 'Subscription',
    health: 'Your health',
    preferences: 'Preferences',
    data: 'Your data',
    information: 'Information',
  },
  subscription: {
    active: {
      title: 'Subscription active',
      message: 'You have unlimited scans, alerts, search and the assistant.',
    },
    unconfirmed: {
      title: 'Subscription unconfirmed',
      message: "Go online, check your phone's date and tap “Restore purchases”.",
    },
    freeScanLeft: {
      title: 'Free plan',
      message: 'You have one scan left. Subscribe to scan without limits.',
    },
    freeScanUsed: {
      title: 'Free plan',
      message: 'You have used your scan. Subscribe to scan without limits.',
    },
  },
  manageSubscription: 'Manage or cancel',
  linkFailed: 'We could not open the link.',
  profile: {
    empty: 'Allergies, diets and health',
    active_one: '{{count}} active alert',
    active_other: '{{count}} active alerts',
  },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  sound: 'Scan sound',
  language: 'Language',
  languages: { system: 'Same as the phone', es: 'Español', en: 'English' },
  shareProfile: {
    title: 'Share my profile with the assistant',
    description: 'Sends your health data to the AI service with each question. This is optional.',
  },
  deletion: {
    action: 'Delete all local data',
    title: 'Delete all your data?',
    message:
      'Your history, favorites, health profile, chats, drafts and images will be deleted from this phone. This cannot be undone.\n\nYour subscription and the products you published are kept. The free scan is not renewed.',
    confirm: 'Delete everything',
    done: 'Your data has been deleted from this phone.',
    filesRemain: 'Your data was deleted, but some images remain.',
  },
};
