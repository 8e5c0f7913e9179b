import type { settings as en } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof en> = {
  scanning: 'Scan',
  saveHistory: {
    label: 'Garder les scans dans l’historique',
    detail: 'Les secrets ne sont jamais gardés',
  },
  haptics: {
    label: 'Vibrer au scan',
    detail: 'Une brève vibration',
  },
  autoOpenSafe: {
    label: 'Ouvrir directement les liens sûrs',
    detail: 'Caméra seulement. Jamais en cas de prudence ou de danger',
  },
  language: 'Langue',
  systemLanguage: 'Langue du système',
  feedback: {
    label: 'Donner votre avis',
    subject: 'Avis sur Offline QR {{version}}',
    copied: 'L’adresse a été copiée, au cas où aucune app de mail ne s’ouvre.',
  },
  about: 'À propos d’Offline QR {{version}}',
  privacy: {
    label: 'Confidentialité',
    text: 'Cette app n’utilise jamais le réseau. Ni compte, ni publicité, ni statistiques. Les codes sont lus et vérifiés sur ce téléphone, aucune image n’est conservée et l’historique reste hors des sauvegardes.',
  },
  licences: 'Licences open source',
  saveFailed: 'Ce réglage n’a pas pu être enregistré. Il vaut jusqu’à la fermeture de l’app.',
};
