import type { settings as en } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof en> = {
  scanning: 'Scannen',
  saveHistory: {
    label: 'Scans im Verlauf speichern',
    detail: 'Geheimnisse werden nie gespeichert',
  },
  haptics: {
    label: 'Beim Scan vibrieren',
    detail: 'Ein leichter Impuls',
  },
  autoOpenSafe: {
    label: 'Sichere Links direkt öffnen',
    detail: 'Nur per Kamera. Nie bei Vorsicht oder Gefahr',
  },
  language: 'Sprache',
  systemLanguage: 'Wie das System',
  feedback: {
    label: 'Feedback senden',
    subject: 'Feedback zu Offline QR {{version}}',
    copied: 'Die Adresse wurde kopiert, falls sich keine Mail-App öffnet.',
  },
  about: 'Über Offline QR {{version}}',
  privacy: {
    label: 'Datenschutz',
    text: 'Diese App nutzt nie das Netz. Sie hat kein Konto, keine Werbung und keine Analyse. Codes werden auf diesem Telefon gelesen und geprüft, kein Bild wird behalten, und der Verlauf kommt in kein Backup.',
  },
  licences: 'Open-Source-Lizenzen',
  saveFailed: 'Die Einstellung ließ sich nicht speichern. Sie gilt bis zum Beenden der App.',
};
