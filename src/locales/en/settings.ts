export const settings = {
  scanning: 'Scanning',
  saveHistory: {
    label: 'Save scans to history',
    detail: 'Secrets are never saved',
  },
  haptics: {
    label: 'Vibrate on scan',
    detail: 'One light pulse',
  },
  autoOpenSafe: {
    label: 'Open safe links without the sheet',
    detail: 'Camera only. Never for caution or danger',
  },
  language: 'Language',
  systemLanguage: 'System default',
  feedback: {
    label: 'Send feedback',
    subject: 'Offline QR {{version}} feedback',
    copied: 'The address was copied, in case no mail app opens.',
  },
  about: 'About Offline QR {{version}}',
  privacy: {
    label: 'Privacy',
    text: 'This app never uses the network. It has no account, ads or analytics. Codes are read and checked on this phone, no picture is kept, and history stays out of backups.',
  },
  licences: 'Open-source licences',
  saveFailed: 'This setting could not be saved. It lasts until the app closes.',
} as const;
