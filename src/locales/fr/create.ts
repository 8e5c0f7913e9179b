import type { create as en } from '../en/create';
import type { Translation } from '../translation';

export const create: Translation<typeof en> = {
  template: 'Type de code',
  preview: 'Aperçu de votre code',
  waiting: 'Votre code apparaîtra ici',
  tooLong: 'Trop long pour un code QR, limité à {{limit}} octets.',
  saveToPhotos: 'Dans Photos',
  saveToHistory: 'Dans l’historique',
  savedToPhotos: 'Enregistré dans Photos',
  savedToHistory: 'Enregistré dans l’historique',
  photosDenied: 'L’app ne peut pas ajouter de photos. Le partage reste possible.',
  failed: 'L’image n’a pas pu être enregistrée ou partagée.',
  unreadable: 'Ce code ne se relit pas à l’identique et n’a pas été utilisé. Modifiez un peu le texte.',
  error: {
    required: 'Ce champ est requis.',
    text: '2 000 caractères au plus.',
    ssid: 'Un nom de réseau compte 32 octets au plus.',
    wpa: 'De 8 à 63 caractères, ou 64 chiffres hexadécimaux.',
    sae: 'De 8 à 63 caractères.',
    wep: '5, 13 ou 26 caractères, ou 10 chiffres hexadécimaux.',
    email: 'Saisissez une adresse comme nom@example.com.',
    phone: 'De 3 à 20 caractères : chiffres, +, espaces, tirets, points ou parenthèses.',
  },
};
